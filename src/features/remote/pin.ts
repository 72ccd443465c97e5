import { normalizeDigits } from '../../lib/parsing/normalize-digits';

export const PIN_FORMAT_MESSAGE = 'Enter 4 to 8 digits';

const GENERATED_PIN_LENGTH = 6;

/** Reads a PIN as people type or paste it: "123 456", "123-456" or in another script's digits. */
export function parsePin(text: string): string | undefined {
  const digits = normalizeDigits(text).replaceAll('-', '');
  return /^\d{4,8}$/.test(digits) ? digits : undefined;
}

export function generatePin(getRandomBytes: (byteCount: number) => Uint8Array): string {
  // With 48 bits, the modulo bias is below one in 10^8.
  const randomValue = getRandomBytes(6).reduce((value, byte) => value * 256 + byte, 0);
  return String(randomValue % 10 ** GENERATED_PIN_LENGTH).padStart(GENERATED_PIN_LENGTH, '0');
}
