import { createNanoEvents, type Unsubscribe } from 'nanoevents';
import type { CoreChannel } from 'stream-engine';
import { type CaptureCalls, createCaptureCalls } from './capture-calls';
import { BITRATE_REQUEST_PREFIX, encodeMessage, KEYFRAME_REQUEST_LINE, REPLY_PREFIX } from './framing';

/** The core's whole interface, as seen from the other end of a pipe or a WebSocket. */
export interface CoreConnection extends CoreChannel, CaptureCalls {
  /** For a relay, whose client makes the calls. */
  onReplyLine(listener: (line: string) => void): Unsubscribe;
  pushVideo(data: Uint8Array, captureTimeUs: number): void;
  pushAudio(data: Uint8Array, captureTimeUs: number): void;
  pushLumaThumbnail(luma: Uint8Array): void;
  onKeyframeRequest(listener: () => void): Unsubscribe;
  onBitrateRequest(listener: (bitrateKbps: number) => void): Unsubscribe;
}

/** `write` carries each message to the core; the caller passes each line of the core's output to `receiveLine`. */
export function createCoreConnection(write: (message: Uint8Array<ArrayBuffer>) => void): {
  connection: CoreConnection;
  receiveLine(line: string): void;
} {
  const emitter = createNanoEvents<{
    replyLine(line: string): void;
    keyframeRequest(): void;
    bitrateRequest(bitrateKbps: number): void;
  }>();
  let eventListener: ((json: string) => void) | undefined;
  const { calls, receiveReply } = createCaptureCalls(write);
  emitter.on('replyLine', (line) => receiveReply(line.slice(REPLY_PREFIX.length)));
  return {
    connection: {
      ...calls,
      onReplyLine: (listener) => emitter.on('replyLine', listener),
      sendCommand: (json) => write(encodeMessage('command', new TextEncoder().encode(json))),
      setEventListener: (listener) => {
        eventListener = listener;
      },
      pushVideo: (data, captureTimeUs) => write(encodeMessage('video', data, captureTimeUs)),
      pushAudio: (data, captureTimeUs) => write(encodeMessage('audio', data, captureTimeUs)),
      pushLumaThumbnail: (luma) => write(encodeMessage('lumaThumbnail', luma)),
      onKeyframeRequest: (listener) => emitter.on('keyframeRequest', listener),
      onBitrateRequest: (listener) => emitter.on('bitrateRequest', listener),
    },
    receiveLine: (line) => {
      if (line === KEYFRAME_REQUEST_LINE) emitter.emit('keyframeRequest');
      else if (line.startsWith(REPLY_PREFIX)) emitter.emit('replyLine', line);
      else if (line.startsWith(BITRATE_REQUEST_PREFIX))
        emitter.emit('bitrateRequest', JSON.parse(line).bitrateKbps);
      else eventListener?.(line);
    },
  };
}
