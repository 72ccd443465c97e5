import type { CoreEvent } from 'stream-engine';
import { createTestCore } from '../stand-ins/core';
import { WIFI } from '../stand-ins/panel';
import type { Environment } from './environment';
import { createStreamModel } from './stream-model';

/** Acts on the commands that the core stand-in receives. Its events reach the app one step late. */
export function createCoreModel(environment: Environment) {
  const core = createTestCore();
  const queuedEvents: CoreEvent[] = [];
  let stream: ReturnType<typeof createStreamModel> | undefined;
  let streamOutputId: number | undefined;
  let hasNetwork = false;

  core.sendCommand = (json) => {
    const { type, kind, outputId, holdAfterOutageMs } = JSON.parse(json);
    if (type === 'startOutput' && kind === 'srt') {
      streamOutputId = outputId;
      stream = createStreamModel(environment, holdAfterOutageMs, (event) =>
        queuedEvents.push({ ...event, outputId }),
      );
    }
    if (type === 'releaseOutput' && outputId === streamOutputId) stream?.releaseOutput();
    if (type === 'stopOutput' && outputId === streamOutputId) stream = undefined;
  };

  function reportNetworks() {
    if (hasNetwork === (environment.network !== 'airplaneMode')) return;
    hasNetwork = !hasNetwork;
    core.emitEvent({ type: 'networks', networks: hasNetwork ? [WIFI] : [] });
  }

  return {
    core,
    getStream: () => stream,
    pushMicrophoneSamples: () =>
      queuedEvents.push({ type: 'audioLevel', timeMs: environment.nowMs, peakDbfs: -20 }),
    deliverEvents: () => {
      reportNetworks();
      queuedEvents.splice(0).forEach(core.emitEvent);
    },
  };
}
