import { delay } from 'es-toolkit';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/ui/double-tap';
import { PANEL_PIN } from '../integration/support/panel';
import { identifyCamera, isCloseColor } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { enablePanel, openPanel } from './support/panel';
import { SILENCE_DBFS } from './support/received-stream';

const WHITE = { red: 255, green: 255, blue: 255 };
const QR_CODE_TOP_BORDER = { x: 0.35, y: 0.15, width: 0.3, height: 0 };
const showsCamera = (frame) => identifyCamera(frame.getColor(0.5, 0.05)) !== undefined;
const showsQrCode = (frame) =>
  frame.countPixels((color) => !isCloseColor(color, WHITE), QR_CODE_TOP_BORDER) === 0;

/** Makes any two taps a double tap, however busy the machine is. */
function freezeClock(frame) {
  return frame.evaluate(() => {
    const nowMs = performance.now();
    performance.now = () => nowMs;
  });
}

test('Privacy and Mute hold from the first frame after a restart', async ({ app, phone, received }) => {
  await tapButtons(app, 'Privacy', 'Mute');
  await phone.restart();
  let cameraFrameCount = 0;
  received.onFrame((frame) => {
    cameraFrameCount += Number(showsCamera(frame));
  });

  await phone.goLive();

  const { timeMs } = await received.waitForFrame();
  await received.waitForAudio((frame) => frame.timeMs > timeMs + 500);
  expect(cameraFrameCount).toBe(0);
  expect(received.audioFrames.filter(({ peakDbfs }) => peakDbfs !== SILENCE_DBFS)).toEqual([]);
  await expect(app.getByRole('button', { name: 'Unmute' })).toBeVisible();
});

test('a delayed camera sends no frame that it captured behind the card', async ({
  phone,
  environment,
  received,
}) => {
  await environment.update({ areCamerasDelayed: true, qrCodeText: 'secret' });
  await phone.goLive();
  await received.waitForFrame(showsQrCode);
  await phone.evaluate(({ privacy }) => privacy.setEnabled(true));
  await received.waitForFrame((frame) => !showsCamera(frame));
  let leakedFrameCount = 0;
  received.onFrame((frame) => {
    leakedFrameCount += Number(showsQrCode(frame));
  });

  await environment.update({ qrCodeText: '' });
  await phone.evaluate(({ privacy }) => privacy.setEnabled(false));

  await received.waitForFrame((frame) => showsCamera(frame) && !showsQrCode(frame));
  expect(leakedFrameCount).toBe(0);
});

test('the second tap on Privacy, Mute and Go Live does nothing', async ({ app, phone }) => {
  await phone.addLocalReceiver();
  await freezeClock(phone.getFrame());

  await tapButtons(app, 'Privacy', 'End privacy', 'Mute', 'Unmute', 'Go Live', 'Stop');
  await expect(app.locator('[aria-busy=true]')).toHaveCount(0);

  expect(await phone.evaluate(({ privacy }) => privacy.getState())).toMatchObject({
    isEnabled: true,
    isMuted: true,
  });
  await expect(app.getByText('Stop the stream?')).toHaveCount(0);
});

test('remote panel: the second click on Privacy, Mute and Start does nothing', async ({ context, phone }) => {
  await phone.addLocalReceiver();
  const panel = await context.newPage();
  await panel.goto((await enablePanel(phone)).href);
  await panel.getByLabel('PIN').fill(PANEL_PIN);
  await freezeClock(panel);

  await tapButtons(panel, 'Connect', 'Privacy', 'End privacy', 'Mute', 'Unmute', 'Start', 'Stop');
  await expect(panel.locator('[aria-busy=true]')).toHaveCount(0);

  expect(await phone.evaluate(({ privacy }) => privacy.getState())).toMatchObject({
    isEnabled: true,
    isMuted: true,
  });
  await expect(panel.getByRole('dialog')).toBeHidden();
});

test('a double tap on a cover’s switch reveals nothing, on the phone or the panel', async ({
  app,
  context,
  phone,
}) => {
  await phone.evaluate(({ browserSources }) =>
    browserSources.saveSource({ name: 'Break', role: 'cover', content: { html: '<p></p>' } }),
  );
  const panel = await openPanel(context, await enablePanel(phone), PANEL_PIN);
  await tapButtons(app, 'Overlays');
  const states = await phone.getFrame().evaluateHandle(() => {
    const values = [];
    window.phone.runtime.browserSources.subscribe(([source]) => values.push(source.enabled));
    return values;
  });

  for (const screen of [app, panel]) {
    await screen.getByRole('switch', { name: 'Break', exact: true }).evaluate((element: HTMLElement) => {
      element.click();
      element.click();
    });
  }
  await delay(2 * DOUBLE_TAP_INTERVAL_MS);

  expect(await states.jsonValue()).not.toContain(false);
});
