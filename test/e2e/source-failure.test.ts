import { identifyCamera } from './support/bitmap';
import { expect } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { fillNewSource, GREEN_BOX_HTML, hasGreenBox, test } from './support/sources';

const RELOAD_ON_ERROR_SCRIPT = `<script>
  const timer = setInterval(async () => {
    if ((await fetch(location.href)).ok) return;
    clearInterval(timer);
    location.reload();
  }, 200);
</script>`;

const embedUrl = (url) => `<iframe src="${url}" style="width: 100vw; height: 100vh; border: 0"></iframe>`;

async function addSource(app, content) {
  await fillNewSource(app, { 'URL or HTML': content });
  await tapButtons(app, 'Save');
}

/** Lists the frames whose sky is hidden, as it would be by any error page. The list grows as frames arrive. */
function recordCoveredFrames(received) {
  const timesMs = [];
  const hasSky = (frame) =>
    [0.1, 0.3, 0.7, 0.9].some((x) => identifyCamera(frame.getColor(x, 0.1)) === 'back');
  received.onFrame((frame) => hasSky(frame) || timesMs.push(frame.timeMs));
  return timesMs;
}

test('source failure: an embedded frame shows neither the offline page nor a 502 page, and then recovers', async ({
  app,
  phone,
  received,
  environment,
  widgetServer,
}) => {
  await environment.update({ isAirplaneMode: true });
  await addSource(app, embedUrl(widgetServer.url));
  await expect(app.getByText('A page embedded in it cannot be reached')).toBeVisible();

  widgetServer.status = 502;
  await environment.update({ isAirplaneMode: false });
  const coveredTimesMs = recordCoveredFrames(received);
  await expect(app.getByText('Its server has a problem (502)')).toBeVisible();
  await phone.goLive();
  await received.waitForFrame();

  widgetServer.status = 200;
  await received.waitForFrame(hasGreenBox);
  expect(coveredTimesMs).toEqual([]);
});

for (const [subject, createContent] of [
  ['a page', String],
  ['an embedded frame', embedUrl],
]) {
  test(`source failure: ${subject} that reloads itself into a 404 shows no error page`, async ({
    app,
    phone,
    received,
    widgetServer,
  }) => {
    widgetServer.html = GREEN_BOX_HTML + RELOAD_ON_ERROR_SCRIPT;
    await addSource(app, createContent(widgetServer.url));
    await phone.goLive();
    await received.waitForFrame(hasGreenBox);
    const coveredTimesMs = recordCoveredFrames(received);

    widgetServer.status = 404;
    await expect(app.getByText('The link has expired')).toBeVisible();
    Object.assign(widgetServer, { status: 200, html: '<p>' });

    await received.waitForFrame((frame) => !hasGreenBox(frame));
    expect(coveredTimesMs).toEqual([]);
  });
}

test('source failure: a hanging image and a hanging hidden frame do not keep a page off the stream', async ({
  app,
  phone,
  received,
  widgetServer,
}) => {
  widgetServer.html = `${GREEN_BOX_HTML}<img src="/hanging"><iframe hidden src="/hanging"></iframe>`;
  await addSource(app, widgetServer.url);
  await expect(app.getByText('Loading', { exact: true })).toBeVisible();

  await phone.goLive();

  await received.waitForFrame(hasGreenBox);
  await expect(app.getByText('Loading', { exact: true })).toBeHidden();
});
