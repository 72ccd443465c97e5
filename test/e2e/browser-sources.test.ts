import { mapValues } from 'es-toolkit';
import { identifyCamera, isCloseColor } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { fillNewSource, GREEN_BOX_HTML, hasGreenBox } from './support/sources';

const YELLOW = { red: 255, green: 221, blue: 0 };
const MAX_STREAM_DELAY_MS = 4000;

async function addSource(app, content, roleLabel?) {
  await fillNewSource(app, { 'URL or HTML': content });
  if (roleLabel) await app.getByRole('radio', { name: roleLabel }).click();
  await tapButtons(app, 'Save');
}

test('check 11: a browser source is drawn on the output with its transparency', async ({
  app,
  phone,
  backend,
  received,
}) => {
  await addSource(app, backend.sampleSourceUrl);

  await phone.goLive();

  const frame = await received.waitForFrame((candidate) =>
    isCloseColor(candidate.getColor(0.32, 0.24), YELLOW),
  );
  const skyColor = frame.getColor(0.8, 0.32);
  expect(identifyCamera(skyColor)).toBe('back');
  const halfWhiteOverSky = mapValues(skyColor, (channel) => (channel + 255) / 2);
  expect(isCloseColor(frame.getColor(0.32, 0.32), halfWhiteOverSky)).toBe(true);
});

test('a source is in every frame through a screen lock, a crash and a reload', async ({
  app,
  phone,
  backend,
  received,
  environment,
}) => {
  const getSourceStatus = () =>
    phone.evaluate(
      ({ browserSources, webLayers }) => webLayers.getState()[browserSources.getState()[0].id].status,
    );
  await addSource(app, GREEN_BOX_HTML);
  await phone.goLive();
  const firstFrame = await received.waitForFrame(hasGreenBox);
  const startedAtMs = performance.now();
  const uncoveredTimesMs = [];
  received.onFrame((frame) => hasGreenBox(frame) || uncoveredTimesMs.push(frame.timeMs));

  await environment.update({ isScreenLocked: true });
  backend.crashWebLayers();
  await expect.poll(getSourceStatus).toBe('failed');
  await environment.update({ isScreenLocked: false });
  await expect.poll(getSourceStatus).toBe('loaded');

  const endTimeMs = firstFrame.timeMs + performance.now() - startedAtMs + MAX_STREAM_DELAY_MS;
  await received.waitForFrame(({ timeMs }) => timeMs > endTimeMs);
  expect(uncoveredTimesMs).toEqual([]);
});

test('an alert source leaves the output when its page crashes, and then returns', async ({
  app,
  phone,
  backend,
  received,
}) => {
  await addSource(app, GREEN_BOX_HTML, 'Alert');
  await phone.goLive();
  await received.waitForFrame(hasGreenBox);
  const getStates = await phone.recordStates();

  backend.crashWebLayers();

  await received.waitForFrame((frame) => !hasGreenBox(frame));
  await received.waitForFrame(hasGreenBox);
  expect(await getStates()).toEqual(['live']);
});

test('a page that fails to load shows a warning until it loads', async ({ app, backend, environment }) => {
  await environment.update({ isAirplaneMode: true });
  await addSource(app, backend.sampleSourceUrl);
  await expect(app.getByText('This page did not load')).toBeVisible();

  await environment.update({ isAirplaneMode: false });
  await expect(app.getByText('This page did not load')).toBeHidden();
});
