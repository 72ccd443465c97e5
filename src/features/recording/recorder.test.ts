import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { parseRecordingDate } from './recording-list';

async function launchRecordingApp() {
  const app = await launchTestApp();
  await app.runtime.settings.update({ recordingEnabled: true });
  await app.goLive();
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

test('nothing is recorded by default', async () => {
  const { core, goLive } = await launchTestApp();
  await goLive();
  await vi.advanceTimersByTimeAsync(0);
  expect(core.getStartedOutputs('recording')).toEqual([]);
});

test('one recording spans an outage', async () => {
  const { core } = await launchRecordingApp();
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  core.emitEvent({ type: 'connected', latencyMs: 2000 });
  await vi.advanceTimersByTimeAsync(0);
  expect(core.getStartedOutputs('recording')).toHaveLength(1);
  expect(core.getCommands('stopOutput')).toEqual([]);
});

test('the file name holds the start time', async () => {
  const { runtime } = await launchRecordingApp();
  expect(parseRecordingDate(runtime.recorder.getState().activeFileName)).toEqual(new Date());
});

function failRecording({ core }, reason) {
  const { outputId, path } = core.getStartedOutputs('recording').at(-1);
  core.emitEvent({ type: 'recordingStopped', outputId, path, sizeBytes: 1, reason });
}

async function launchWithFullDisk() {
  const app = await launchRecordingApp();
  const getFreeBytes = vi.spyOn(app.runtime.recordingFiles, 'getFreeBytes').mockResolvedValue(499e6);
  failRecording(app, 'lowDiskSpace');
  return { ...app, getFreeBytes };
}

test('low disk space is reported for as long as it lasts', async () => {
  const { runtime } = await launchWithFullDisk();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(runtime.recorder.getState()).toMatchObject({ activeFileName: undefined, failure: 'lowDiskSpace' });
});

test('recording resumes in a new file when there is room', async () => {
  const { runtime, core, getFreeBytes } = await launchWithFullDisk();
  await vi.advanceTimersByTimeAsync(60_000);
  getFreeBytes.mockResolvedValue(2e9);
  await vi.advanceTimersByTimeAsync(7000);
  const paths = core.getStartedOutputs('recording').map(({ path }) => path);
  expect(new Set(paths).size).toBe(2);
  expect(runtime.recorder.getState()).toMatchObject({
    activeFileName: expect.any(String),
    failure: undefined,
  });
});

test('recording does not resume just above the limit', async () => {
  const { core, getFreeBytes } = await launchWithFullDisk();
  getFreeBytes.mockResolvedValue(505e6);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(core.getStartedOutputs('recording')).toHaveLength(1);
});

test('recording does not resume after the stream has stopped', async () => {
  const { runtime, core, getFreeBytes } = await launchWithFullDisk();
  runtime.broadcast.stopStream();
  getFreeBytes.mockResolvedValue(2e9);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(core.getStartedOutputs('recording')).toHaveLength(1);
  expect(runtime.recorder.getState().failure).toBeUndefined();
});

test('retries that fail at once are reported as one failure', async () => {
  const app = await launchRecordingApp();
  failRecording(app, 'writeFailed');
  const failures = new Set();
  app.runtime.recorder.subscribe(({ failure }) => failures.add(failure));
  for (let retryCount = 0; retryCount < 3; retryCount++) {
    await vi.advanceTimersByTimeAsync(5100);
    failRecording(app, 'writeFailed');
  }
  expect(app.core.getStartedOutputs('recording')).toHaveLength(4);
  expect([...failures]).toEqual(['writeFailed']);
});
