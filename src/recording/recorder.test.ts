import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';
import { parseRecordingDate } from './recorder';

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
  expect(core.getCommands('startRecording')).toEqual([]);
});

test('one recording spans an outage', async () => {
  const { core } = await launchRecordingApp();
  core.emitEvent({ type: 'disconnected', cause: 'allLinksDown', isRetrying: true });
  core.emitEvent({ type: 'connected', latencyMs: 2000 });
  await vi.advanceTimersByTimeAsync(0);
  expect(core.getCommands('startRecording')).toHaveLength(1);
  expect(core.getCommands('stopRecording')).toEqual([]);
});

test('the file name holds the start time', async () => {
  const { runtime } = await launchRecordingApp();
  expect(parseRecordingDate(runtime.recorder.getState().activeFileName)).toEqual(new Date());
});

test('low disk space ends the recording with a warning', async () => {
  const { runtime, core } = await launchRecordingApp();
  const [{ path }] = core.getCommands('startRecording');
  core.emitEvent({ type: 'recordingStopped', path, sizeBytes: 1, reason: 'lowDiskSpace' });
  expect(runtime.recorder.getState()).toMatchObject({
    activeFileName: undefined,
    warning: expect.stringContaining('almost full'),
  });
});
