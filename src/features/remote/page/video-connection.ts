import type { RefusedMessage, VideoMessage } from '../protocol';
import { RECONNECT_DELAY_MS, SILENCE_TIMEOUT_MS } from './connection';
import { openVideoPlayer, type VideoPlayer } from './video-player';

const STALL_TIMEOUT_MS = 1500;
const WAITING_MESSAGE = 'Waiting for the picture…';
const IDLE_MESSAGE = 'The picture appears when the phone streams or records.';
const UNSUPPORTED_MESSAGE =
  'This browser cannot play the picture. Try another, or choose H.264 on the phone.';

interface Options {
  video: HTMLVideoElement;
  /** Returns a socket that requests the video once it is open. */
  openSocket(): WebSocket;
  /** Receives why `video` is not current, or an empty string while it is. */
  onStatus(text: string): void;
}

/** Plays the phone's video from a socket of its own, so no command waits behind a frame. Returns a stop function. */
export function startVideoConnection({ video, openSocket, onStatus }: Options): () => void {
  let socket: WebSocket;
  let player: VideoPlayer | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    onStatus(WAITING_MESSAGE);
    socket = openSocket();
    socket.binaryType = 'arraybuffer';
    socket.onmessage = ({ data }) =>
      typeof data === 'string' ? handleMessage(JSON.parse(data)) : handleData(data);
    socket.onclose = scheduleReconnect;
  }

  function closePlayer(): void {
    clearTimeout(reconnectTimer);
    clearTimeout(stallTimer);
    player?.close();
    player = undefined;
  }

  function disconnect(statusText: string): void {
    closePlayer();
    socket.onclose = null;
    socket.close();
    onStatus(statusText);
  }

  function scheduleReconnect(): void {
    disconnect(WAITING_MESSAGE);
    reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
  }

  function handleMessage(message: VideoMessage | RefusedMessage): void {
    closePlayer();
    if (message.type === 'refused') {
      disconnect(message.message);
    } else if (message.mimeType) {
      player = openVideoPlayer(video, message.mimeType);
      if (player) onStatus(WAITING_MESSAGE);
      else disconnect(UNSUPPORTED_MESSAGE);
    } else {
      onStatus(IDLE_MESSAGE);
    }
  }

  function handleData(data: ArrayBuffer): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
    player?.appendData(data);
  }

  function handleProgress(): void {
    if (!player || video.currentTime === 0) return;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => onStatus(WAITING_MESSAGE), STALL_TIMEOUT_MS);
    onStatus('');
  }

  video.ontimeupdate = handleProgress;
  video.onerror = scheduleReconnect;
  connect();
  return () => disconnect('');
}
