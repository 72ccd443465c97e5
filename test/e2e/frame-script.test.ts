import { createTileSource } from '../../src/phone/views/tile-page';
import { createFrameScript, createMuteScript } from '../../src/stream/web/web-page';
import { expect } from './support/fixtures';
import { GREEN_BOX_HTML, test } from './support/sources';

/** The channel of a layer on iOS. */
const CHANNEL_SCRIPT = `window.webkit = { messageHandlers: { webLayer: { postMessage: (text) => {
  window.reportedState = JSON.parse(text).state;
} } } };`;
const GREEN_VIDEO_HTML = `<video style="margin: 20px; width: 160px" autoplay></video><script>
  const source = document.createElement('canvas');
  setInterval(() => Object.assign(source.getContext('2d'), { fillStyle: '#0f0' }).fillRect(0, 0, 300, 150), 50);
  document.querySelector('video').srcObject = source.captureStream();
</script>`;

test.use({ needsOwnContext: true, permissions: ['local-network-access'] });

async function openPage(page, html, waitUntil = 'load') {
  await page.addInitScript(
    CHANNEL_SCRIPT + createFrameScript({ id: 'source', widthPx: 1920, heightPx: 1080 }),
  );
  await page.route('http://localhost/', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto('http://localhost/', { waitUntil });
}

/** Returns a frame whose origin differs from the main frame's. */
async function openEmbeddedFrame(page, widgetServer, html) {
  widgetServer.html = html;
  await openPage(page, `<iframe src="${widgetServer.url}"></iframe>`);
  return page.frames()[1];
}

const pollState = (page) => expect.poll(() => page.evaluate(() => window.reportedState));

test('a video in an embedded frame plays inline, and is drawn on a canvas in its place', async ({
  page,
  widgetServer,
}) => {
  const frame = await openEmbeddedFrame(page, widgetServer, GREEN_VIDEO_HTML);
  const [video, canvas] = [frame.locator('video'), frame.locator('canvas')];

  await expect
    .poll(() => canvas.evaluate((element) => element.getContext('2d').getImageData(5, 5, 1, 1).data[1]))
    .toBeGreaterThan(230);
  expect(await canvas.boundingBox()).toEqual(await video.boundingBox());
  await expect(video).toHaveAttribute('playsinline');

  await video.evaluate((element) => element.remove());
  await expect(canvas).toHaveCount(0);
});

test('muting reaches the media elements and audio contexts of an embedded frame', async ({
  page,
  widgetServer,
}) => {
  await page.addInitScript(() => {
    window.getNativeMuted = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'muted').get;
  });
  const frame = await openEmbeddedFrame(
    page,
    widgetServer,
    '<script>var audio = new Audio(), context = new AudioContext(); audio.muted = false; audio.play()</script>',
  );
  const pollSound = () =>
    expect.poll(() =>
      frame.evaluate(() => ({ isMuted: getNativeMuted.call(audio), gain: context.destination.gain.value })),
    );
  await pollSound().toEqual({ isMuted: true, gain: 0 });

  await page.evaluate(createMuteScript(false));
  await pollSound().toEqual({ isMuted: false, gain: 1 });

  await page.evaluate(createMuteScript(true));
  await pollSound().toEqual({ isMuted: true, gain: 0 });
});

const FULL_SIZE = 'position: fixed; inset: 0; width: 100%; height: 100%';

for (const [description, html, isOpaque] of [
  ['a body background', '<body style="background: black">', true],
  ['an opaque embedded frame', `<iframe style="${FULL_SIZE}" srcdoc="<body bgcolor=black>"></iframe>`, true],
  ['a small box and an empty canvas', `${GREEN_BOX_HTML}<canvas style="${FULL_SIZE}"></canvas>`, false],
]) {
  test(`a page with ${description} reports isOpaque: ${isOpaque}`, async ({ page }) => {
    await openPage(page, html);
    await pollState(page).toMatchObject({ status: 'ready', isOpaque });
  });
}

test('a page is idle until an animation starts', async ({ page }) => {
  await openPage(page, GREEN_BOX_HTML);
  await pollState(page).toMatchObject({ isAnimating: false });
  await page.evaluate(() => void document.body.animate({ opacity: 0 }, 60_000));
  await pollState(page).toMatchObject({ isAnimating: true });
});

test('pasted HTML in a tile on Android cannot navigate the tile or use the camera', async ({
  page,
  widgetServer,
}) => {
  const html = `<script>try { top.location = '${widgetServer.url}' } catch {} location = '${widgetServer.url}'</script>`;

  await page.setContent(createTileSource({ html }, 'android').html);

  const frame = page.frames()[1];
  await frame.waitForURL(widgetServer.url);
  expect(page.url()).toBe('about:blank');
  expect(await frame.evaluate(() => document.featurePolicy.allowsFeature('camera'))).toBe(false);
});

test('a tile on Android shows its frame, although the script runs only in the main frame', async ({
  page,
  widgetServer,
}) => {
  await page.setContent(createTileSource({ url: widgetServer.url }, 'android').html);
  await page.evaluate(createFrameScript({ id: 'source', widthPx: 1920, heightPx: 1080 }));
  await expect(page.locator('iframe')).toHaveCSS('opacity', '1');
});

for (const [httpStatus, expectedState] of [
  [200, { status: 'ready' }],
  [502, { status: 'failed', httpStatus: 502 }],
]) {
  test(`a same-origin frame is loading until its server answers ${httpStatus}`, async ({ page }) => {
    const frameRoute = new Promise((resolve) => page.route('**/frame', resolve));
    // Reading a property creates the frame's initial window, which its document then reuses.
    await openPage(page, '<iframe src="/frame"></iframe><script>frames[0].name</script>', 'commit');
    await pollState(page).toMatchObject({ status: 'loading', isAnimating: false });
    await expect(page.locator('iframe')).toHaveCSS('opacity', '0');

    await (await frameRoute).fulfill({ status: httpStatus, contentType: 'text/html', body: '<p>Text' });

    await pollState(page).toMatchObject({ ...expectedState, isAnimating: false });
  });
}
