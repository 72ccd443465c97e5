import type { TaggedCoreEvent } from 'stream-engine';
import { createTestCore } from '../stand-ins/core';
import { WIFI } from '../stand-ins/panel';
import { createStreamModel } from './stream-model';
import type { World } from './world';

/** Acts on the commands that the core stand-in receives. Its events reach the app one step late. */
export function createCoreModel(world: World) {
  const core = createTestCore();
  const queuedEvents: TaggedCoreEvent[] = [];
  let stream: ReturnType<typeof createStreamModel> | undefined;
  let hasNetwork = false;

  core.sendCommand = (json) => {
    const { type, sessionId, holdAfterOutageMs } = JSON.parse(json);
    if (type === 'start') {
      stream = createStreamModel(world, holdAfterOutageMs, (event) =>
        queuedEvents.push({ ...event, sessionId }),
      );
    }
    if (type === 'releaseOutput') stream?.releaseOutput();
    if (type === 'stop') stream = undefined;
  };

  function reportNetworks() {
    if (hasNetwork === (world.network !== 'airplaneMode')) return;
    hasNetwork = !hasNetwork;
    core.emitEvent({ type: 'networks', networks: hasNetwork ? [WIFI] : [] });
  }

  return {
    core,
    getStream: () => stream,
    pushMicrophoneSamples: () =>
      queuedEvents.push({ type: 'audioLevel', timeMs: world.nowMs, peakDbfs: -20 }),
    deliverEvents: () => {
      reportNetworks();
      queuedEvents.splice(0).forEach(core.emitEvent);
    },
  };
}
