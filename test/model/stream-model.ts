import { isEqual } from 'es-toolkit';
import type { CoreEvent, DisconnectCause, Track } from 'stream-engine';
import { createLinkStat } from '../stand-ins/core';
import type { Media } from './device-model';
import type { Environment } from './environment';

const HANDSHAKE_DURATION_MS = 300;
const ACK_TIMEOUT_MS = 2000;
const RECOVERY_DURATION_MS = 2000;
const TRACK_TIMEOUT_MS = 2000;
const STATS_INTERVAL_MS = 1000;
const TRACKS: Track[] = ['video', 'audio'];

const DISCONNECT_CAUSES: Partial<Record<Environment['network'], DisconnectCause>> = {
  airplaneMode: 'noNetwork',
  dropsEverything: 'allLinksDown',
  dropsData: 'mediaUnacknowledged',
  closesAfterHandshake: 'closedAfterHandshake',
};

/** An SRT output and its media, as `protocol/transport.ts` describes it. */
export function createStreamModel(
  environment: Environment,
  holdAfterOutageMs: number | undefined,
  queueEvent: (event: CoreEvent) => void,
) {
  const startedAtMs = environment.nowMs;
  const frameTimesMs = { video: startedAtMs, audio: startedAtMs };
  let state: 'connecting' | 'connected' | 'retrying' | 'failed' = 'connecting';
  let deliveredAtMs = startedAtMs;
  let undeliveredAtMs = startedAtMs;
  let stalledTracks: Track[] = [];
  let isOutputHeld = false;

  function reportConnection() {
    state = 'connected';
    queueEvent({ type: 'connected', latencyMs: 2000 });
  }

  function reportDisconnection() {
    const isRetrying = state === 'connected';
    state = isRetrying ? 'retrying' : 'failed';
    queueEvent({ type: 'disconnected', cause: DISCONNECT_CAUSES[environment.network], isRetrying });
  }

  function updateConnection() {
    if (state === 'connecting' && environment.nowMs - startedAtMs >= HANDSHAKE_DURATION_MS) {
      if (environment.network === 'airplaneMode' || environment.network === 'dropsEverything')
        reportDisconnection();
      else reportConnection();
    }
    if (state === 'connected' && environment.nowMs - deliveredAtMs >= ACK_TIMEOUT_MS) reportDisconnection();
    if (state === 'retrying' && environment.nowMs - undeliveredAtMs >= RECOVERY_DURATION_MS)
      reportConnection();
  }

  function updateDelivery() {
    if (environment.network === 'working') {
      if (environment.nowMs - deliveredAtMs >= holdAfterOutageMs) {
        isOutputHeld = true;
        queueEvent({ type: 'outputHeld' });
      }
      deliveredAtMs = environment.nowMs;
    }
    if (environment.network !== 'working' || isOutputHeld) undeliveredAtMs = environment.nowMs;
  }

  function updateTracks({ video, audio }: Media) {
    if (video) frameTimesMs.video = environment.nowMs;
    if (audio) frameTimesMs.audio = environment.nowMs;
    const previousTracks = stalledTracks;
    stalledTracks = TRACKS.filter((track) => environment.nowMs - frameTimesMs[track] >= TRACK_TIMEOUT_MS);
    if (!isEqual(stalledTracks, previousTracks)) queueEvent({ type: 'tracksChanged', stalledTracks });
  }

  return {
    startedAtMs,
    releaseOutput: () => {
      isOutputHeld = false;
    },
    /** Runs one step, and returns the part of `media` that reaches the receiver. */
    sendMedia: (media: Media): Media => {
      updateDelivery();
      updateConnection();
      updateTracks(media);
      if ((environment.nowMs - startedAtMs) % STATS_INTERVAL_MS === 0) {
        queueEvent({
          type: 'stats',
          bitrateKbps: 3000,
          links: [createLinkStat({ up: state === 'connected' })],
        });
      }
      const isSending = (state === 'connected' || state === 'retrying') && !isOutputHeld;
      return isSending && environment.network === 'working' ? media : {};
    },
  };
}
