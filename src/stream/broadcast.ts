import { attemptAsync } from 'es-toolkit';
import type { StreamServerConfig } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { BitrateSettings } from './bitrate-policy';
import type { NetworkCounts } from './environment';
import { type CaptureRefusal, getCaptureRefusal, getMediaConfig, type MediaSources } from './media-config';
import type { Session } from './session';
import type { Settings } from './settings';

/** A streamer who has been offline this long may no longer expect to be on air. */
const LONG_OUTAGE_MS = 10 * 60_000;

export type StartRefusal = 'noDestination' | CaptureRefusal | 'credentialsUnreadable';

/** Go Live and Stop, for the phone's buttons and the remote panel alike. */
export interface Broadcast {
  /** While streaming, the destination that the stream started with; otherwise the active one. */
  destinationName: ReadonlyStore<string | undefined>;
  /** Resolves once the session is connecting, or with the reason that it cannot. */
  startStream(): Promise<StartRefusal | undefined>;
  stopStream(): void;
}

interface Dependencies<Destination> extends MediaSources {
  session: Session;
  destinations: {
    active: ReadonlyStore<Destination | undefined>;
    readServerConfig(destination: Destination): Promise<StreamServerConfig>;
  };
  networkCounts: ReadonlyStore<NetworkCounts>;
}

function getBitrateSettings(settings: Settings): BitrateSettings {
  return {
    minKbps: settings.videoBitrateMinKbps,
    maxKbps: settings.videoBitrateMaxKbps,
    isAdaptive: settings.adaptive,
  };
}

export function createBroadcast<Destination extends { name: string }>(
  dependencies: Dependencies<Destination>,
): Broadcast {
  const { session, settings, destinations } = dependencies;
  const startedName = createStore<string | undefined>(() => undefined);
  let stopCount = 0;

  async function startStream(): Promise<StartRefusal | undefined> {
    if (session.status.getState().isActive) return undefined;
    const destination = destinations.active.getState();
    if (!destination) return 'noDestination';
    const refusal = getCaptureRefusal(dependencies);
    if (refusal) return refusal;

    const stopCountAtStart = stopCount;
    const [, server] = await attemptAsync(() => destinations.readServerConfig(destination));
    if (!server) return 'credentialsUnreadable';
    if (stopCount !== stopCountAtStart || session.status.getState().isActive) return undefined;

    startedName.setState(destination.name);
    // The session keeps this copy, so editing or deleting the destination cannot cut the stream.
    session.start({
      server,
      ...getMediaConfig(dependencies),
      bitrate: getBitrateSettings(settings.getState()),
      holdAfterOutageMs: LONG_OUTAGE_MS,
    });
    return undefined;
  }

  function clearFinalError(): void {
    if (!session.status.getState().isActive) session.stop();
  }

  watchDerived(() => getBitrateSettings(settings.getState()), session.setBitrateSettings);
  destinations.active.subscribe(clearFinalError);
  dependencies.networkCounts.subscribe(({ enabledCount }, previous) => {
    const hasNewNetwork = enabledCount > previous.enabledCount;
    if (hasNewNetwork && session.status.getState().cause === 'noNetwork') clearFinalError();
  });

  return {
    destinationName: createDerivedStore(() =>
      session.status.getState().isActive ? startedName.getState() : destinations.active.getState()?.name,
    ),
    startStream,
    stopStream: () => {
      stopCount++;
      session.stop();
    },
  };
}
