import { describe, expect, test, vi } from 'vitest';
import { launchTestApp } from '../../test/stand-ins/app';

async function launchLiveApp() {
  const app = await launchTestApp();
  await app.goLive();
  const startEncoders = vi.spyOn(app.device, 'startEncoders');
  startEncoders.mockClear();
  return { ...app, startEncoders };
}

describe('a stalled track', () => {
  test.each(['video', 'audio'])('of %s restarts the encoders', async (track) => {
    const { core, startEncoders } = await launchLiveApp();
    core.emitEvent({ type: 'tracksChanged', stalledTracks: [track] });
    await vi.advanceTimersByTimeAsync(500);
    expect(startEncoders).toHaveBeenCalledOnce();
  });

  test('restarts the encoders until its frames return', async () => {
    const { core, startEncoders } = await launchLiveApp();
    core.emitEvent({ type: 'tracksChanged', stalledTracks: ['video'] });
    await vi.advanceTimersByTimeAsync(11_000);
    core.emitEvent({ type: 'tracksChanged', stalledTracks: [] });
    await vi.advanceTimersByTimeAsync(60_000);
    expect(startEncoders).toHaveBeenCalledTimes(3);
  });

  test('does not restart the encoders of the next stream', async () => {
    const { core, runtime, goLive, startEncoders } = await launchLiveApp();
    core.emitEvent({ type: 'tracksChanged', stalledTracks: ['video'] });
    runtime.broadcast.stopStream();
    await goLive();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(startEncoders).toHaveBeenCalledOnce();
  });
});

describe('a held output', () => {
  test('gets new encoders that start with no camera and no audio', async () => {
    const { core, deviceState, getLayerIds, startEncoders } = await launchLiveApp();
    const inputs = [];
    startEncoders.mockImplementation(async () => {
      inputs.push({ hasCamera: getLayerIds().includes('back'), isMuted: deviceState.isMuted });
    });
    core.emitEvent({ type: 'outputHeld' });
    expect(inputs).toEqual([{ hasCamera: false, isMuted: true }]);
  });

  test('is released only once the new encoders have started', async () => {
    const { core, startEncoders } = await launchLiveApp();
    startEncoders.mockRejectedValueOnce(new Error('codec busy'));
    core.emitEvent({ type: 'outputHeld' });
    await vi.advanceTimersByTimeAsync(499);
    expect(core.getCommands('releaseOutput')).toHaveLength(0);
    await vi.advanceTimersByTimeAsync(1);
    expect(core.getCommands('releaseOutput')).toHaveLength(1);
  });

  test('is not released after Stop', async () => {
    const { core, runtime } = await launchLiveApp();
    core.emitEvent({ type: 'outputHeld' });
    runtime.broadcast.stopStream();
    await vi.advanceTimersByTimeAsync(1000);
    expect(core.getCommands('releaseOutput')).toEqual([]);
  });
});
