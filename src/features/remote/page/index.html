<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>Remote panel</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="style.css">
  </head>
  <body>
    <form id="sign-in" class="card" hidden novalidate>
      <h2>IRL Streaming</h2>
      <h1>Remote panel</h1>
      <p class="muted">The PIN is on the phone, under Settings.</p>
      <label for="pin">PIN</label>
      <input id="pin" type="password" inputmode="numeric" autocomplete="off" aria-describedby="sign-in-error">
      <p id="sign-in-error" role="alert" data-tone="danger"></p>
      <p id="lock-countdown" role="timer"></p>
      <button id="connect" type="submit" class="button primary">Connect</button>
    </form>

    <main id="dashboard" hidden>
      <p id="stale-banner" role="alert" hidden>
        No contact with the phone. Reconnecting… <span id="stale-age" aria-live="off"></span>
      </p>
      <fieldset id="console">
        <header>
          <output id="state" aria-label="State"></output>
          <h1 id="destination">No destination</h1>
        </header>
        <dl id="readings" class="card">
          <div><dt>Elapsed</dt><dd id="elapsed"></dd></div>
          <div><dt>Bitrate</dt><dd id="bitrate"></dd></div>
          <div><dt>Temperature</dt><dd id="temperature"></dd></div>
          <div><dt>Battery</dt><dd id="battery"></dd></div>
        </dl>
        <div class="column">
          <div id="controls">
            <section id="buttons" aria-label="Controls">
              <button id="start" type="button" class="button primary"></button>
              <button id="stop" type="button" class="button danger" hidden></button>
              <button id="swap" type="button" class="button"></button>
              <button id="pip" type="button" class="button"></button>
              <button id="mute" type="button" class="button"></button>
              <button id="privacy" type="button" class="button"></button>
            </section>
            <p id="main-camera" class="muted"></p>
            <div id="notices" aria-live="polite"></div>
            <p id="command-error" role="alert" data-tone="danger"></p>
          </div>
          <form id="message-form" class="card field" novalidate>
            <label for="message">Message to the streamer</label>
            <input id="message" autocomplete="off" enterkeyhint="send" aria-describedby="message-result">
            <button type="submit" class="button">Send</button>
            <p id="message-result" role="status"></p>
          </form>
          <section id="obs" class="card" aria-label="OBS" hidden>
            <h2>OBS</h2>
            <p id="obs-status"></p>
            <div id="obs-scenes" class="choices"></div>
          </section>
          <section class="card" aria-label="Overlays">
            <h2>Overlays</h2>
            <div id="overlays"></div>
            <p id="no-overlays" class="muted">Add chat or a browser source on the phone to switch it here.</p>
          </section>
          <section class="card" aria-label="Settings">
            <h2>Settings</h2>
            <button id="record" type="button" class="switch" role="switch" aria-checked="false">Record on the phone</button>
            <form id="max-bitrate-form" class="field" novalidate>
              <label for="max-bitrate">Maximum bitrate, kbps</label>
              <input id="max-bitrate" inputmode="numeric" autocomplete="off" aria-describedby="max-bitrate-result">
              <button type="submit" class="button">Set</button>
              <p id="max-bitrate-result" role="status"></p>
            </form>
          </section>
        </div>
        <div class="column">
          <section id="monitor" class="card" aria-label="Picture and sound">
            <header>
              <button id="video-button" type="button" class="button"></button>
              <div id="level">
                <h2>Sound</h2>
                <strong id="level-text"></strong>
                <div id="level-meter" role="progressbar" aria-label="Microphone level" aria-valuenow="0"></div>
              </div>
            </header>
            <div id="video-frame" hidden>
              <video id="video" aria-label="Outgoing picture" muted playsinline disableremoteplayback></video>
              <p id="video-status" role="status"></p>
              <p id="off-air">Not on air</p>
            </div>
          </section>
          <div id="links"></div>
        </div>
      </fieldset>
    </main>

    <dialog id="stop-dialog" aria-labelledby="stop-title">
      <form method="dialog" class="card">
        <h1 id="stop-title">Stop the stream?</h1>
        <p class="muted">Your viewers will lose the picture.</p>
        <button type="submit" class="button">Keep streaming</button>
        <button id="confirm-stop" type="submit" class="button danger">Stop stream</button>
      </form>
    </dialog>

    <template id="link-card">
      <section class="card link">
        <header><h2>Link</h2><strong class="status"></strong></header>
        <dl>
          <div><dt>Sending</dt><dd class="send"></dd></div>
          <div><dt>Round trip</dt><dd class="rtt"></dd></div>
          <div><dt>Loss</dt><dd class="loss"></dd></div>
        </dl>
        <div>
          <p class="axis axis-max"></p>
          <svg class="graph" role="img" aria-label="Bitrate over the last two minutes" preserveAspectRatio="none">
            <path></path>
          </svg>
          <p class="axis"><span>2 min ago</span><span>Now</span></p>
        </div>
        <div class="choices"></div>
        <p class="error" role="alert" data-tone="danger"></p>
      </section>
    </template>
    <template id="overlay-row">
      <div class="overlay">
        <button type="button" class="switch" role="switch" aria-checked="false"></button>
        <button type="button" class="button reload" title="Reload"></button>
        <p class="status"></p>
      </div>
    </template>
    <template id="choice"><button type="button" class="button"></button></template>
    <script src="main.ts"></script>
  </body>
</html>
