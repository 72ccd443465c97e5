import mpegts from 'mpegts.js';
import { getBackendUrl } from '../backend-client';

/** Without a pause, a stopped backend would be retried in a busy loop. */
const RECONNECT_DELAY_MS = 250;

mpegts.LoggingControl.enableAll = false;

/** Plays each stream that the local receiver gets. Returns a function that stops it. */
export function playReceivedStream(video: HTMLVideoElement): () => void {
  let player: mpegts.Player;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      player.destroy();
      startPlayer();
    }, RECONNECT_DELAY_MS);
  }

  function startPlayer(): void {
    player = mpegts.createPlayer(
      { type: 'mpegts', isLive: true, url: getBackendUrl('viewer').replace(/^http/, 'ws') },
      {
        enableStashBuffer: false,
        autoCleanupSourceBuffer: true,
        // Also jumps over the gap that an outage leaves.
        liveBufferLatencyChasing: true,
      },
    );
    player.on(mpegts.Events.LOADING_COMPLETE, scheduleReconnect);
    player.on(mpegts.Events.ERROR, scheduleReconnect);
    player.attachMediaElement(video);
    player.load();
  }

  startPlayer();
  return () => {
    clearTimeout(reconnectTimer);
    player.destroy();
  };
}
