import { describe, expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';

async function launchRecordingApp() {
  const app = await launchTestApp();
  await app.runtime.recorder.startRecording();
  await vi.advanceTimersByTimeAsync(0);
  return app;
}

function getNoticeCodes(runtime) {
  return runtime.notices.getState().map(({ code }) => code);
}

describe('a recording with no stream', () => {
  test('is the only output', async () => {
    const { core } = await launchRecordingApp();
    expect(core.getCommands('startOutput')).toMatchObject([{ kind: 'recording' }]);
  });

  test('stops the media when it stops', async () => {
    const { core, runtime } = await launchRecordingApp();
    runtime.recorder.stopRecording();
    expect(core.commands.slice(-2)).toMatchObject([{ type: 'stopOutput' }, { type: 'stopMedia' }]);
  });

  test.each(['setKeepAwake', 'setBackgroundStreaming'])('holds %s until it stops', async (method) => {
    const { runtime, system } = await launchRecordingApp();
    runtime.recorder.stopRecording();
    expect(system[method].mock.calls.flat()).toEqual([false, true, false]);
  });

  test('keeps capturing while the app is not visible', async () => {
    const { runtime, setVisible } = await launchRecordingApp();
    setVisible(false);
    expect(runtime.captureStatus.getState().isEnabled).toBe(true);
  });

  test('restarts a stalled encoder', async () => {
    const { core, device } = await launchRecordingApp();
    const startEncoders = vi.spyOn(device, 'startEncoders').mockClear();
    core.emitEvent({ type: 'tracksChanged', stalledTracks: ['video'] });
    await vi.advanceTimersByTimeAsync(500);
    expect(startEncoders).toHaveBeenCalledOnce();
  });

  test('reports a stalled encoder', async () => {
    const { core, runtime } = await launchRecordingApp();
    core.emitEvent({ type: 'tracksChanged', stalledTracks: ['video'] });
    expect(getNoticeCodes(runtime)).toContain('encoderStopped');
  });

  test('vibrates when the storage is full', async () => {
    const { core, system } = await launchRecordingApp();
    const [{ outputId }] = core.getStartedOutputs('recording');
    core.emitEvent({ type: 'recordingStopped', outputId, reason: 'lowDiskSpace' });
    expect(system.vibrate).toHaveBeenCalledExactlyOnceWith(2);
  });

  test('reports that the core rejected it', async () => {
    const { core, runtime } = await launchRecordingApp();
    const [{ outputId }] = core.getStartedOutputs('recording');
    core.emitEvent({ type: 'commandRejected', outputId, message: 'path must be a string' });
    expect(getNoticeCodes(runtime)).toContain('recordingWriteFailed');
  });

  test('is refused while the app is not visible', async () => {
    const { runtime, setVisible } = await launchTestApp();
    setVisible(false);
    expect(await runtime.recorder.startRecording()).toBe('appNotVisible');
  });

  test('ends if the encoders cannot start', async () => {
    const { runtime, device } = await launchTestApp();
    vi.spyOn(device, 'startEncoders').mockRejectedValueOnce(new Error('unsupported size'));
    expect(await runtime.recorder.startRecording()).toBe('encoderFailed');
    expect(runtime.encoding.isActive.getState()).toBe(false);
  });
});

describe('a stream during a recording', () => {
  test.each([false, true])('does not cut the file with recordingEnabled %s', async (recordingEnabled) => {
    const { core, runtime, goLive } = await launchRecordingApp();
    await runtime.settings.update({ recordingEnabled });
    await goLive();
    runtime.broadcast.stopStream();
    await vi.advanceTimersByTimeAsync(0);
    expect(core.commands.filter(({ type }) => /^(start|stop)(Media|Output)$/.test(type))).toMatchObject([
      { type: 'startMedia' },
      { type: 'startOutput', kind: 'recording' },
      { type: 'startOutput', kind: 'srt' },
      { type: 'stopOutput', outputId: core.getStartedOutputs('srt')[0].outputId },
    ]);
  });

  test('leaves the encoders running when it is refused', async () => {
    const { core, device, goLive } = await launchRecordingApp();
    const stopEncoders = vi.spyOn(device, 'stopEncoders').mockClear();
    await goLive();
    core.emitEvent({ type: 'disconnected', cause: 'wrongPassphrase', isRetrying: false });
    expect(stopEncoders).not.toHaveBeenCalled();
  });

  test('gives the recording the maximum bitrate back when it stops', async () => {
    const { core, device, runtime, goLive } = await launchRecordingApp();
    await goLive();
    core.emitEvent({ type: 'capacity', capacityKbps: 1250, bitrateLimitKbps: 1000, timeMs: 0 });
    const setVideoBitrate = vi.spyOn(device, 'setVideoBitrate').mockClear();
    runtime.broadcast.stopStream();
    expect(setVideoBitrate).toHaveBeenCalledExactlyOnceWith(runtime.settings.getState().videoBitrateMaxKbps);
  });
});

describe('stopping a stream’s local copy', () => {
  async function launchWithStoppedCopy() {
    const app = await launchTestApp();
    await app.runtime.settings.update({ recordingEnabled: true });
    await app.goLive();
    app.runtime.recorder.stopRecording();
    return app;
  }

  test('ends the recording and not the stream', async () => {
    const { runtime } = await launchWithStoppedCopy();
    expect(runtime.recorder.getState().activeFileName).toBeUndefined();
    expect(runtime.encoding.isActive.getState()).toBe(true);
  });

  test('does not affect the next stream', async () => {
    const { runtime, goLive } = await launchWithStoppedCopy();
    runtime.broadcast.stopStream();
    await goLive();
    expect(runtime.recorder.getState().activeFileName).toBeDefined();
  });
});
