import { isEqual } from 'es-toolkit';
import type { CoreEvent, DisconnectCause, Track } from 'stream-engine';
import { createLinkStat } from '../stand-ins/core';
import type { Media } from './device-model';
import type { World } from './world';

const HANDSHAKE_DURATION_MS = 300;
const ACK_TIMEOUT_MS = 2000;
const RECOVERY_DURATION_MS = 2000;
const TRACK_TIMEOUT_MS = 2000;
const STATS_INTERVAL_MS = 1000;
const TRACKS: Track[] = ['video', 'audio'];

const DISCONNECT_CAUSES: Partial<Record<World['network'], DisconnectCause>> = {
  airplaneMode: 'noNetwork',
  dropsEverything: 'allLinksDown',
  dropsData: 'mediaUnacknowledged',
  closesAfterHandshake: 'closedAfterHandshake',
};

/** The core from `start` to `stop`, as `protocol/transport.ts` describes it. */
export function createStreamModel(
  world: World,
  holdAfterOutageMs: number | undefined,
  queueEvent: (event: CoreEvent) => void,
) {
  const startedAtMs = world.nowMs;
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
    queueEvent({ type: 'disconnected', cause: DISCONNECT_CAUSES[world.network], isRetrying });
  }

  function updateConnection() {
    if (state === 'connecting' && world.nowMs - startedAtMs >= HANDSHAKE_DURATION_MS) {
      if (world.network === 'airplaneMode' || world.network === 'dropsEverything') reportDisconnection();
      else reportConnection();
    }
    if (state === 'connected' && world.nowMs - deliveredAtMs >= ACK_TIMEOUT_MS) reportDisconnection();
    if (state === 'retrying' && world.nowMs - undeliveredAtMs >= RECOVERY_DURATION_MS) reportConnection();
  }

  function updateDelivery() {
    if (world.network === 'working') {
      if (world.nowMs - deliveredAtMs >= holdAfterOutageMs) {
        isOutputHeld = true;
        queueEvent({ type: 'outputHeld' });
      }
      deliveredAtMs = world.nowMs;
    }
    if (world.network !== 'working' || isOutputHeld) undeliveredAtMs = world.nowMs;
  }

  function updateTracks({ picture, sound }: Media) {
    if (picture) frameTimesMs.video = world.nowMs;
    if (sound) frameTimesMs.audio = world.nowMs;
    const previousTracks = stalledTracks;
    stalledTracks = TRACKS.filter((track) => world.nowMs - frameTimesMs[track] >= TRACK_TIMEOUT_MS);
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
      if ((world.nowMs - startedAtMs) % STATS_INTERVAL_MS === 0) {
        queueEvent({
          type: 'stats',
          bitrateKbps: 3000,
          links: [createLinkStat({ up: state === 'connected' })],
        });
      }
      const isSending = (state === 'connected' || state === 'retrying') && !isOutputHeld;
      return isSending && world.network === 'working' ? media : {};
    },
  };
}
