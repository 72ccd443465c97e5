import { attemptAsync } from 'es-toolkit';
import type { StreamServerConfig } from 'stream-engine';
import { createDerivedStore, createStore, type ReadonlyStore, watchDerived } from '../lib/state/store';
import type { BitrateSettings } from './bitrate-policy';
import type { Encoding } from './encoding';
import type { NetworkCounts } from './environment';
import { type CaptureRefusal, getCaptureRefusal, getMediaConfig, type MediaSources } from './media-config';
import type { Session } from './session';
import type { Settings } from './settings';
import { applyStreamLimits, type StreamLimits } from './stream-limits';

/** A streamer who has been offline this long may no longer expect to be on air. */
const LONG_OUTAGE_MS = 10 * 60_000;

export type StartRefusal =
  'noDestination' | CaptureRefusal | 'credentialsUnreadable' | 'recordingCodecUnsupported';

/** Go Live and Stop, for the phone's buttons and the remote panel alike. */
export interface Broadcast {
  /** While streaming, the destination that the stream started with; otherwise the active one. */
  destinationName: ReadonlyStore<string | undefined>;
  /** Of the same destination, if it is a platform. */
  limits: ReadonlyStore<StreamLimits | undefined>;
  /** Resolves once the session is connecting, or with the reason that it cannot. */
  startStream(): Promise<StartRefusal | undefined>;
  stopStream(): void;
}

interface Dependencies<Destination> extends MediaSources {
  session: Session;
  destinations: {
    active: ReadonlyStore<Destination | undefined>;
    readServerConfig(destination: Destination): Promise<StreamServerConfig>;
    getLimits(destination: Destination): StreamLimits | undefined;
  };
  encoding: Pick<Encoding, 'getVideoCodec'>;
  networkCounts: ReadonlyStore<NetworkCounts>;
}

function getBitrateSettings(settings: Settings): BitrateSettings {
  return {
    minKbps: settings.videoBitrateMinKbps,
    maxKbps: settings.videoBitrateMaxKbps,
    isAdaptive: settings.adaptive,
    hasFastRecovery: settings.fastRecovery,
  };
}

export function createBroadcast<Destination extends { name: string }>(
  dependencies: Dependencies<Destination>,
): Broadcast {
  const { session, settings, destinations, encoding } = dependencies;
  const startedDestination = createStore<Destination | undefined>(() => undefined);
  const currentDestination = createDerivedStore(() =>
    session.status.getState().isActive ? startedDestination.getState() : destinations.active.getState(),
  );
  const currentLimits = createDerivedStore(() => {
    const destination = currentDestination.getState();
    return destination && destinations.getLimits(destination);
  });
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

    const limits = destinations.getLimits(destination);
    // A recording has fixed the codec, and changing it would cut the file.
    if (limits?.supportsHevc === false && encoding.getVideoCodec() === 'hevc')
      return 'recordingCodecUnsupported';

    startedDestination.setState(destination, true);
    // The session keeps this copy, so editing or deleting the destination cannot cut the stream.
    session.start({
      server,
      ...getMediaConfig(dependencies, limits),
      bitrate: getBitrateSettings(applyStreamLimits(settings.getState(), limits)),
      holdAfterOutageMs: LONG_OUTAGE_MS,
    });
    return undefined;
  }

  function clearFinalError(): void {
    if (!session.status.getState().isActive) session.stop();
  }

  watchDerived(
    () => getBitrateSettings(applyStreamLimits(settings.getState(), currentLimits.getState())),
    session.setBitrateSettings,
  );
  destinations.active.subscribe(clearFinalError);
  dependencies.networkCounts.subscribe(({ enabledCount }, previous) => {
    const hasNewNetwork = enabledCount > previous.enabledCount;
    if (hasNewNetwork && session.status.getState().cause === 'noNetwork') clearFinalError();
  });

  return {
    destinationName: createDerivedStore(() => currentDestination.getState()?.name),
    limits: currentLimits,
    startStream,
    stopStream: () => {
      stopCount++;
      session.stop();
    },
  };
}
