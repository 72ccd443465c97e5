import { identifyCamera } from './support/bitmap';
import { expect, test } from './support/fixtures';
import { tapButtons } from './support/gestures';

test('resume: one tap continues a stream after a crash, behind the card and recording', async ({
  app,
  phone,
  received,
}) => {
  await phone.goLive();
  await phone.evaluate(({ buttons }) => buttons.startRecording());
  await tapButtons(app, 'Privacy', 'Mute');
  await received.waitForFrame((frame) => !identifyCamera(frame.getColor(0.5, 0.05)));
  const elapsedBeforeCrashMs = await phone.evaluate(({ session }) => session.getElapsedMs());
  await phone.restart();

  await tapButtons(app, 'Resume');

  await expect
    .poll(() => phone.evaluate(({ onAir }) => onAir.getState()))
    .toMatchObject({ isLive: true, video: 'card', audio: 'silence' });
  expect(identifyCamera((await received.waitForFrame()).getColor(0.5, 0.05))).toBeUndefined();
  expect(await phone.evaluate(({ session }) => session.getElapsedMs())).toBeGreaterThan(elapsedBeforeCrashMs);
  expect(await phone.evaluate(({ recorder }) => recorder.shouldRecord.getState())).toBe(true);
});
