import { clamp } from 'es-toolkit';
import { TEST_MICROPHONES } from '../../dev/device/audio/inputs';
import { hasMoved, isCloseColor } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';
import { getLongestGapMs, SILENCE_DBFS } from './support/received-stream';

const { builtIn, headset } = TEST_MICROPHONES;
const WHITE = { red: 255, green: 255, blue: 255 };
/** The stand-in camera and microphone see a change on separate ticks. */
const SYNC_TOLERANCE_MS = 350;

const isSilent = ({ peakDbfs }) => peakDbfs === SILENCE_DBFS;
const showsQrCode = (frame) => isCloseColor(frame.getColor(0.5, 0.14), WHITE);

/** The highest peak in the second after the level first exceeds `minDbfs`, past the step's coding noise. */
async function measurePeakDbfs(received, minDbfs) {
  const { timeMs } = await received.waitForAudio(({ peakDbfs }) => peakDbfs > minDbfs);
  await received.waitForAudio((frame) => frame.timeMs > timeMs + 1000);
  const frames = received.audioFrames.filter((frame) => frame.timeMs > timeMs + 200);
  return Math.max(...frames.map(({ peakDbfs }) => peakDbfs));
}

/** Shows a QR code and stops the tone at the same moment. The received tone should stop `delayMs` later. */
async function measureSyncErrorMs(environment, received, delayMs) {
  const { timeMs: startTimeMs } = await received.waitForAudio((frame) => !isSilent(frame));
  await received.waitForFrame((frame) => !showsQrCode(frame) && frame.timeMs > startTimeMs + 4500);
  const changes = Promise.all([
    received.waitForFrame(showsQrCode),
    received.waitForAudio(({ peakDbfs }) => peakDbfs < -60),
  ]);
  await environment.update({ qrCodeText: 'clap', isMicrophoneSilent: true });
  const [videoFrame, audioFrame] = await changes;
  await environment.update({ qrCodeText: '', isMicrophoneSilent: false });
  // The code appeared at some time between two frames, which are far apart if a busy machine skipped others.
  const previousTimeMs = received.videoTimesMs.findLast((timeMs) => timeMs < videoFrame.timeMs);
  const changeTimeMs = audioFrame.timeMs - delayMs;
  return Math.abs(changeTimeMs - clamp(changeTimeMs, previousTimeMs, videoFrame.timeMs));
}

test('audio controls', async ({ app, phone, environment, received }) => {
  await phone.goLive();

  await test.step('the Live screen shows the microphone and its level', async () => {
    const meter = app.getByTestId('microphone-meter');
    await expect(meter).toContainText(builtIn.name);
    await expect(meter.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');
  });

  await test.step('the gain raises the received level', async () => {
    await phone.updateSettings({ audioGainDb: 12 });
    const peakDbfs = await measurePeakDbfs(received, builtIn.peakDbfs + 6);
    expect(Math.abs(peakDbfs - (builtIn.peakDbfs + 12))).toBeLessThan(1);
  });

  await test.step('the limiter keeps a level 12 dB over full scale from clipping', async () => {
    await phone.updateSettings({ audioGainDb: 24 });
    await tapButtons(app, 'Tools');
    await app.getByRole('tab', { name: 'Sound' }).click();
    await app.getByRole('radio', { name: headset.name }).click();
    await expect(app.getByText('Too loud')).toBeVisible();
    const { timeMs } = await received.waitForAudio();
    await received.waitForAudio((frame) => frame.timeMs > timeMs + 2000);
    const peakDbfs = await measurePeakDbfs(received, -2);
    expect(peakDbfs).toBeLessThan(-0.1);
    await phone.updateSettings({ audioGainDb: 0 });
  });

  for (const [button, startDelayMs, expectedDelayMs] of [
    ['Later', 1980, 2000],
    ['Earlier', -1980, -2000],
  ]) {
    await test.step(`a delay of ${expectedDelayMs} ms shifts the received audio against the video`, async () => {
      await phone.updateSettings({ audioDelayMs: startDelayMs });
      await tapButtons(app, button);
      await expect(app.getByText(`2000 ms ${button.toLowerCase()}`)).toBeVisible();
      expect(await measureSyncErrorMs(environment, received, expectedDelayMs)).toBeLessThan(
        SYNC_TOLERANCE_MS,
      );
    });
  }

  expect(getLongestGapMs(received.audioFrames.map((frame) => frame.timeMs))).toBeLessThan(25);
});

test('another app that takes the microphone is reported, and the video goes on', async ({
  app,
  phone,
  environment,
  received,
}) => {
  await phone.goLive();
  await received.waitForAudio((frame) => !isSilent(frame));

  await environment.update({ isMicrophoneTaken: true });

  await expect(app.getByRole('alert')).toContainText('Another app is using the microphone');
  const { timeMs } = await received.waitForAudio(isSilent);
  const firstFrame = await received.waitForFrame((frame) => frame.timeMs > timeMs + 500);
  await received.waitForFrame((frame) => hasMoved(firstFrame, frame));
});
