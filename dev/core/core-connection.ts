import { createNanoEvents, type Unsubscribe } from 'nanoevents';
import type { CoreChannel } from 'stream-engine';
import { encodeMessage, KEYFRAME_REQUEST_LINE } from './framing';

/** The core's whole interface, as seen from the other end of a pipe or a WebSocket. */
export interface CoreConnection extends CoreChannel {
  pushVideo(data: Uint8Array, captureTimeUs: number): void;
  pushAudio(data: Uint8Array, captureTimeUs: number): void;
  pushMicrophoneSamples(samples: Int16Array): void;
  pushLumaThumbnail(luma: Uint8Array): void;
  onKeyframeRequest(listener: () => void): Unsubscribe;
}

/** `write` carries each message to the core; the caller passes each line of the core's output to `receiveLine`. */
export function createCoreConnection(write: (message: Uint8Array<ArrayBuffer>) => void): {
  connection: CoreConnection;
  receiveLine(line: string): void;
} {
  const emitter = createNanoEvents<{ keyframeRequest(): void }>();
  let eventListener: ((json: string) => void) | undefined;
  return {
    connection: {
      sendCommand: (json) => write(encodeMessage('command', new TextEncoder().encode(json))),
      setEventListener: (listener) => {
        eventListener = listener;
      },
      pushVideo: (data, captureTimeUs) => write(encodeMessage('video', data, captureTimeUs)),
      pushAudio: (data, captureTimeUs) => write(encodeMessage('audio', data, captureTimeUs)),
      pushMicrophoneSamples: ({ buffer, byteOffset, byteLength }) =>
        write(encodeMessage('microphoneSamples', new Uint8Array(buffer, byteOffset, byteLength))),
      pushLumaThumbnail: (luma) => write(encodeMessage('lumaThumbnail', luma)),
      onKeyframeRequest: (listener) => emitter.on('keyframeRequest', listener),
    },
    receiveLine: (line) => {
      if (line === KEYFRAME_REQUEST_LINE) emitter.emit('keyframeRequest');
      else eventListener?.(line);
    },
  };
}
