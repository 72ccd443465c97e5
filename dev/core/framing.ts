// The input format of the core's process and of `npm run send`. The browser imports this file too.
//
// A message is a 13-byte big-endian header, then the payload:
//   0-3   payload length in bytes
//   4-11  capture time in microseconds
//   12    bits 1-7 are the kind; bit 0 may mark a keyframe and is ignored
//
// In the messages of capture-calls.ts the time is the current one, and the payload starts with the other
// arguments, as 64-bit integers in the machine's byte order.

const HEADER_BYTES = 13;
const MAX_PAYLOAD_BYTES = 16 * 1024 * 1024;
const MESSAGE_KINDS = [
  'video',
  'audio',
  'microphoneSamples',
  'lumaThumbnail',
  'command',
  'aacFrame',
  'setMuted',
  'startPcmStage',
  'readPcmFrames',
  'stampCameraFrame',
  'stampStillFrame',
  'claimThumbnail',
] as const;

/** Starts an output line whose remainder is the JSON result of a call in capture-calls.ts. */
export const REPLY_PREFIX = 'reply ';

/** The output lines by which the core's process controls the encoder. Every other line is a core event. */
export const KEYFRAME_REQUEST_LINE = '{"type":"keyframeRequest"}';
export const BITRATE_REQUEST_PREFIX = '{"type":"bitrateRequest",';

export type MessageKind = (typeof MESSAGE_KINDS)[number];

export interface Message {
  kind: MessageKind;
  payload: Uint8Array;
  timeUs: number;
}

export function encodeMessage(kind: MessageKind, payload: Uint8Array, timeUs = 0): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + payload.length);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, payload.length);
  header.setBigInt64(4, BigInt(Math.round(timeUs)));
  header.setUint8(12, MESSAGE_KINDS.indexOf(kind) << 1);
  bytes.set(payload, HEADER_BYTES);
  return bytes;
}

/** Returns a function that takes a byte stream in chunks of any size. It throws on an invalid header. */
export function createMessageDecoder(onMessage: (message: Message) => void): (chunk: Uint8Array) => void {
  const header = new Uint8Array(HEADER_BYTES);
  let message: Message | undefined;
  let filledBytes = 0;

  return (chunk) => {
    let offset = 0;
    while (true) {
      const target = message?.payload ?? header;
      const part = chunk.subarray(offset, offset + target.length - filledBytes);
      target.set(part, filledBytes);
      offset += part.length;
      filledBytes += part.length;
      if (filledBytes < target.length) return;

      filledBytes = 0;
      if (message) {
        onMessage(message);
        message = undefined;
      } else {
        message = allocateMessage(new DataView(header.buffer));
      }
    }
  };
}

function allocateMessage(header: DataView): Message {
  const payloadBytes = header.getUint32(0);
  if (payloadBytes > MAX_PAYLOAD_BYTES) {
    throw new Error(`Message length ${payloadBytes} exceeds the limit of ${MAX_PAYLOAD_BYTES} bytes`);
  }
  const kindIndex = header.getUint8(12) >> 1;
  const kind = MESSAGE_KINDS[kindIndex];
  if (!kind) throw new Error(`Unknown message kind ${kindIndex}`);
  return { kind, payload: new Uint8Array(payloadBytes), timeUs: Number(header.getBigInt64(4)) };
}
