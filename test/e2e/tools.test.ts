import { delay } from 'es-toolkit';
import { TEST_MICROPHONES } from '../../dev/device/audio/inputs';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/double-tap';
import { hasMoved, isCloseColor } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { dragBy, getBox, pinchElement, tapButtons } from './support/gestures';
import { SILENCE_DBFS } from './support/received-stream';

const { builtIn, headset } = TEST_MICROPHONES;
const WHITE = { red: 255, green: 255, blue: 255 };
/** The test camera marks its focus point in this color. */
const GREEN = { red: 0, green: 255, blue: 0 };

const waitForLevel = (received, expectedDbfs) =>
  received.waitForAudio(({ peakDbfs }) => Math.abs(peakDbfs - expectedDbfs) < 1);

test('microphone: the chosen input is metered and streamed, and is used again after it was unplugged', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await phone.goLive();
  await tapButtons(app, 'Tools');
  await app.getByRole('tab', { name: 'Sound' }).click();
  await app.getByRole('radio', { name: headset.name }).click();
  await expect(app.getByText(`${headset.peakDbfs} dB`)).toBeVisible();
  await tapButtons(app, 'Close');
  await waitForLevel(received, headset.peakDbfs);

  await environment.update({ isHeadsetConnected: false });
  await expect(app.getByRole('alert')).toContainText(`${headset.name} is disconnected`);
  await waitForLevel(received, builtIn.peakDbfs);

  await environment.update({ isHeadsetConnected: true });
  await waitForLevel(received, headset.peakDbfs);
});

test('microphone: a silent input is reported', async ({ app, environment }) => {
  await environment.update({ isMicrophoneSilent: true });

  await expect(app.getByRole('alert')).toContainText('The microphone is silent');
});

test('Mute sends silence until Unmute', async ({ app, phone, received }) => {
  await phone.goLive();
  await waitForLevel(received, builtIn.peakDbfs);

  await tapButtons(app, 'Mute');
  await waitForLevel(received, SILENCE_DBFS);

  await delay(DOUBLE_TAP_INTERVAL_MS);
  await tapButtons(app, 'Unmute');
  await waitForLevel(received, builtIn.peakDbfs);
});

test.describe('camera controls', () => {
  const showsSunAt = (frame, x, y) => isCloseColor(frame.getColor(x, y), WHITE);
  const showsDefaultFraming = (frame) => showsSunAt(frame, 0.25, 0.28);

  test.beforeEach(async ({ phone, received }) => {
    await phone.goLive();
    await received.waitForFrame(showsDefaultFraming);
  });

  test('a tap sets the focus point', async ({ app, page, received }) => {
    const { x, y, width, height } = await getBox(app.getByTestId('preview'));

    await page.mouse.click(x + 0.4 * width, y + 0.6 * height);

    await received.waitForFrame((frame) => isCloseColor(frame.getColor(0.4, 0.6), GREEN, 60));
  });

  test('a pinch zooms the output', async ({ app, received }) => {
    await pinchElement(app.getByTestId('preview'), 80, 240);

    await received.waitForFrame((frame) => !showsDefaultFraming(frame));
  });

  test('the ultra wide lens replaces a zoomed view with its full view', async ({ app, received }) => {
    await pinchElement(app.getByTestId('preview'), 80, 240);
    await received.waitForFrame((frame) => !showsDefaultFraming(frame));

    await tapButtons(app, 'Tools');
    await app.getByRole('tab', { name: 'Camera' }).click();
    await app.getByRole('radio', { name: 'Ultra wide' }).click();

    await received.waitForFrame((frame) => showsSunAt(frame, 0.375, 0.39));
  });

  test('the torch brightens the output', async ({ app, received }) => {
    const { red: skyRed } = (await received.waitForFrame()).getColor(0.5, 0.3);

    await tapButtons(app, 'Tools');
    await app.getByRole('tab', { name: 'Camera' }).click();
    await app.getByRole('switch', { name: 'Torch' }).click();

    await received.waitForFrame((frame) => frame.getColor(0.5, 0.3).red > skyRed + 40);
  });
});

test('pocket mode: the stream goes on behind a locked screen with no preview', async ({
  app,
  phone,
  received,
}) => {
  await phone.goLive();
  await tapButtons(app, 'Tools', 'Pocket mode', 'Unlock');

  await expect(app.getByRole('button')).toHaveCount(1);
  await expect(app.getByTestId('preview')).toHaveCount(0);
  expect(await phone.getActivity()).toMatchObject({ brightnessLimit: 0, isKeptAwake: true });
  const firstFrame = await received.waitForFrame();
  const pocketFrame = await received.waitForFrame((frame) => frame.timeMs > firstFrame.timeMs + 1500);
  await received.waitForFrame((frame) => hasMoved(pocketFrame, frame));

  await dragBy(app.getByRole('button', { name: 'Unlock' }), 280, 0);
  await expect(app.getByTestId('preview')).toBeVisible();
});
