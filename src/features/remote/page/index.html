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
          <section class="card" aria-label="Overlays">
            <h2>Overlays</h2>
            <div id="overlays"></div>
            <p id="no-overlays" class="muted">Add chat or a browser source on the phone to switch it here.</p>
          </section>
        </div>
        <div id="links"></div>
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
      </section>
    </template>
    <script src="main.ts"></script>
  </body>
</html>
