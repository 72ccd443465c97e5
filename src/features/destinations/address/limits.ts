export const MAX_DESTINATION_COUNT = 200;
export const MAX_NAME_LENGTH = 60;
/** Leaves room for the number that makes a name unique. */
export const MAX_BASE_NAME_LENGTH = MAX_NAME_LENGTH - ` ${MAX_DESTINATION_COUNT}`.length;
/** Of a paste or a QR code. It holds a link with `MAX_DESTINATION_COUNT` typical destinations. */
export const MAX_TEXT_LENGTH = 100_000;

export const MIN_LATENCY_MS = 20;
export const MAX_LATENCY_MS = 8000;
export const DEFAULT_LATENCY_MS = 2000;

// libsrt's limits, which count UTF-8 bytes.
export const MIN_PASSPHRASE_BYTES = 10;
export const MAX_PASSPHRASE_BYTES = 79;
export const MAX_STREAM_ID_BYTES = 512;
export const KEY_LENGTHS_BYTES = [16, 24, 32] as const;

export type KeyLengthBytes = (typeof KEY_LENGTHS_BYTES)[number];

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function isValidPassphrase(passphrase: string): boolean {
  const byteCount = countBytes(passphrase);
  return byteCount === 0 || (byteCount >= MIN_PASSPHRASE_BYTES && byteCount <= MAX_PASSPHRASE_BYTES);
}

export function isValidStreamId(streamId: string): boolean {
  return countBytes(streamId) <= MAX_STREAM_ID_BYTES;
}
