import { expect, test, vi } from 'vitest';
import { launchTestApp, TEST_DESTINATION } from '../../../test/stand-ins/app';

const MINUTE_MS = 60_000;

const findOffer = ({ runtime }) =>
  runtime.notices.getState().find(({ code }) => code === 'streamInterrupted');

/** Streams for 20 minutes, runs `beforeCrash`, and launches again after `downtimeMs`. */
async function relaunchAfterCrash(beforeCrash = (_runtime) => {}, downtimeMs = MINUTE_MS) {
  const { runtime, core, storage, goLive, suspend } = await launchTestApp();
  await goLive();
  suspend(20 * MINUTE_MS);
  core.emitEvent({ type: 'stats', bitrateKbps: 1000, links: [] });
  await beforeCrash(runtime);
  await vi.advanceTimersByTimeAsync(0);
  suspend(downtimeMs);
  return launchTestApp({ storage });
}

async function resumeStream(app) {
  app.runtime.notices.runAction(findOffer(app).id);
  await vi.advanceTimersByTimeAsync(0);
  app.core.emitEvent({ type: 'connected', latencyMs: 2000 });
  await vi.advanceTimersByTimeAsync(0);
}

test('a launch 15 minutes after a crash offers to resume, and stays idle', async () => {
  const app = await relaunchAfterCrash(undefined, 15 * MINUTE_MS);
  expect(findOffer(app).action.label).toBe('Resume');
  expect(app.runtime.session.status.getState().state).toBe('idle');
});

test('a launch 16 minutes after a crash has no offer', async () => {
  expect(findOffer(await relaunchAfterCrash(undefined, 16 * MINUTE_MS))).toBeUndefined();
});

test('a stream that was stopped has no offer', async () => {
  expect(findOffer(await relaunchAfterCrash(({ buttons }) => buttons.stopStream()))).toBeUndefined();
});

test('the offer expires while the phone sleeps', async () => {
  const app = await relaunchAfterCrash();
  app.setVisible(false);
  app.suspend(15 * MINUTE_MS);
  app.setVisible(true);
  expect(findOffer(app)).toBeUndefined();
});

test('the offer returns after a failed attempt', async () => {
  const app = await relaunchAfterCrash();
  app.runtime.notices.runAction(findOffer(app).id);
  await vi.advanceTimersByTimeAsync(0);
  app.core.emitEvent({ type: 'disconnected', cause: 'noResponse', isRetrying: false });
  expect(findOffer(app)).toBeDefined();
});

test('the elapsed time continues, and counts the downtime as an outage does', async () => {
  const app = await relaunchAfterCrash();
  await resumeStream(app);
  expect(app.runtime.session.getElapsedMs() / MINUTE_MS).toBeCloseTo(21, 1);
});

test('Go Live after a resumed stream starts at zero', async () => {
  const app = await relaunchAfterCrash();
  await resumeStream(app);
  await app.runtime.buttons.stopStream();
  await app.goLive();
  expect(app.runtime.session.getElapsedMs()).toBe(0);
});

test('the stream resumes to its destination although another was activated', async () => {
  const app = await relaunchAfterCrash(async ({ destinations }) =>
    destinations.activateDestination(
      await destinations.saveDestination({ ...TEST_DESTINATION, name: 'Other' }),
    ),
  );
  await resumeStream(app);
  expect(app.runtime.broadcast.destinationName.getState()).toBe(TEST_DESTINATION.name);
});

test('a recording that was started in Tools resumes', async () => {
  const app = await relaunchAfterCrash(({ buttons }) => buttons.startRecording());
  await resumeStream(app);
  expect(app.runtime.recorder.getState().activeFileName).toBeDefined();
});

test('a local copy that was stopped stays stopped', async () => {
  const app = await relaunchAfterCrash(async ({ buttons, settings }) => {
    await settings.update({ recordingEnabled: true });
    await buttons.stopRecording();
  });
  await resumeStream(app);
  expect(app.runtime.recorder.shouldRecord.getState()).toBe(false);
});

test('Privacy and Mute stay on in the resumed stream', async () => {
  const app = await relaunchAfterCrash(({ privacy }) => {
    privacy.setEnabled(true);
    privacy.setMuted(true);
  });
  await resumeStream(app);
  expect(app.runtime.privacy.getState()).toMatchObject({ isEnabled: true, isMuted: true });
});

test('dismissing the offer removes it', async () => {
  const app = await relaunchAfterCrash();
  app.runtime.notices.dismissNotice(findOffer(app).id);
  expect(findOffer(app)).toBeUndefined();
});

test('a dismissed offer does not return at the next launch', async () => {
  const app = await relaunchAfterCrash();
  app.runtime.notices.dismissNotice(findOffer(app).id);
  await vi.advanceTimersByTimeAsync(0);
  expect(findOffer(await launchTestApp({ storage: app.storage }))).toBeUndefined();
});

test('a stream that ended with a final error has no offer', async () => {
  const { core, storage, goLive } = await launchTestApp();
  await goLive();
  core.emitEvent({ type: 'disconnected', cause: 'noResponse', isRetrying: false });
  await vi.advanceTimersByTimeAsync(0);
  expect(findOffer(await launchTestApp({ storage }))).toBeUndefined();
});
