import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { trimPastedText } from '../../lib/parsing/trim-pasted-text';

/** 32 MiB. Hermes has no JIT, so a higher cost would take a phone tens of seconds. */
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 1, dkLen: 32 };
/** A pause can last a display frame, so with the default of 10 ms much of the time would be idle. */
const SCRYPT_TASK_MS = 30;
const SALT_BYTES = 16;
const NONCE_BYTES = 24;

export const encryptedTextSchema = z.object({ salt: z.string(), nonce: z.string(), ciphertext: z.string() });
export type EncryptedText = z.infer<typeof encryptedTextSchema>;

/** Keyboards differ in how they compose accents, and add a space after a suggested word. */
function deriveKey(password: string, salt: Uint8Array): Promise<Uint8Array> {
  return scryptAsync(trimPastedText(password).normalize('NFKC'), salt, {
    ...SCRYPT_OPTIONS,
    asyncTick: SCRYPT_TASK_MS,
  });
}

export async function encryptText(
  text: string,
  password: string,
  getRandomBytes: (byteCount: number) => Uint8Array,
): Promise<EncryptedText> {
  const salt = getRandomBytes(SALT_BYTES);
  const nonce = getRandomBytes(NONCE_BYTES);
  const ciphertext = xchacha20poly1305(await deriveKey(password, salt), nonce).encrypt(
    new TextEncoder().encode(text),
  );
  return { salt: fromByteArray(salt), nonce: fromByteArray(nonce), ciphertext: fromByteArray(ciphertext) };
}

/** Rejects if `password` is wrong or any field was changed. */
export async function decryptText(
  { salt, nonce, ciphertext }: EncryptedText,
  password: string,
): Promise<string> {
  const cipher = xchacha20poly1305(await deriveKey(password, toByteArray(salt)), toByteArray(nonce));
  return new TextDecoder().decode(cipher.decrypt(toByteArray(ciphertext)));
}
