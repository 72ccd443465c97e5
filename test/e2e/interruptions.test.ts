import { hasMoved, identifyCamera, isCloseColor } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { getLongestGapMs, SILENCE_DBFS } from './support/received-stream';

const CARD_TEXT_COLOR = { red: 244, green: 238, blue: 227 };
const isSilent = ({ peakDbfs }) => peakDbfs === SILENCE_DBFS;
const showsCamera = (frame) => identifyCamera(frame.getColor(0.5, 0.1)) !== undefined;

test('a call sends a still frame and silence with unbroken timestamps, then resumes', async ({
  phone,
  environment,
  received,
}) => {
  await phone.goLive();
  await received.waitForAudio((frame) => !isSilent(frame));

  await environment.update({ isCallActive: true });

  const { timeMs } = await received.waitForAudio(isSilent);
  const stillFrame = await received.waitForFrame((frame) => frame.timeMs > timeMs + 500);
  const laterFrame = await received.waitForFrame((frame) => frame.timeMs > stillFrame.timeMs + 1500);
  expect(showsCamera(stillFrame)).toBe(true);
  expect(hasMoved(stillFrame, laterFrame)).toBe(false);

  await environment.update({ isCallActive: false });

  await received.waitForFrame((frame) => hasMoved(stillFrame, frame));
  await received.waitForAudio((frame) => !isSilent(frame));
  expect(getLongestGapMs(received.audioFrames.map((frame) => frame.timeMs))).toBeLessThan(25);
});

test('a camera that stops silently is reported, and its still frame goes out until it returns', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await phone.goLive();
  await received.waitForFrame(showsCamera);

  await environment.update({ stalledCameras: ['back', 'front'] });
  await expect(app.getByText('The camera stopped')).toBeVisible();
  const stillFrame = await received.waitForFrame(showsCamera);

  await environment.update({ stalledCameras: [] });
  await received.waitForFrame((frame) => hasMoved(stillFrame, frame));
  await expect(app.getByText('The camera stopped')).toBeHidden();
});

test('privacy: one tap sends the card and silence, through a swap and a reconnect, until the next tap', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await phone.goLive();
  await received.waitForFrame(showsCamera);

  await tapButtons(app, 'Privacy');

  const card = await received.waitForFrame((frame) => !showsCamera(frame));
  expect(card.countPixels((color) => isCloseColor(color, CARD_TEXT_COLOR))).toBeGreaterThan(500);
  await received.waitForAudio(isSilent);
  const firstSilentIndex = received.audioFrames.length;
  let cameraFrameCount = 0;
  received.onFrame((frame) => {
    cameraFrameCount += Number(showsCamera(frame));
  });

  await tapButtons(app, 'Swap cameras');
  await environment.update({ isAirplaneMode: true });
  await phone.waitForState('reconnecting');
  await environment.update({ isAirplaneMode: false });
  await phone.waitForState('live');
  const frameAtReturn = await received.waitForFrame();
  await received.waitForFrame((frame) => frame.timeMs > frameAtReturn.timeMs + 1500);
  expect(cameraFrameCount).toBe(0);
  expect(received.audioFrames.slice(firstSilentIndex).every(isSilent)).toBe(true);

  await tapButtons(app, 'End privacy');
  await received.waitForFrame(showsCamera);
  await received.waitForAudio((frame) => !isSilent(frame));
});

test('a screen that fails to render leaves the stream running, and can be left', async ({ app, phone }) => {
  await phone.goLive();
  await phone.evaluate(({ device }) => {
    device.isHevcSupported = () => {
      throw new Error('Codec query failed');
    };
  });

  await tapButtons(app, 'Settings', 'Video and sound', 'Try again');

  await expect(app.getByLabel('State: Live')).toBeVisible();
});
