import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import type { Challenge } from './messages';

/** 32 characters that cannot be mistaken for each other, so a byte maps to one without bias. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
/** 60 bits. Anyone on the network can record a proof and test passwords against it offline. */
const GENERATED_LENGTH = 12;
const MIN_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;

export function generatePassword(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return Array.from(getRandomBytes(GENERATED_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** For this phone's own password. Another streamer's may be shorter. */
export function findPasswordError(password: string): string | undefined {
  const isValid = password.length >= MIN_LENGTH && password.length <= MAX_PASSWORD_LENGTH;
  return isValid ? undefined : `Enter ${MIN_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`;
}

function hashToBase64(text: string): string {
  return fromByteArray(sha256(utf8ToBytes(text)));
}

export function computeProof(password: string, { challenge, salt }: Challenge): string {
  return hashToBase64(hashToBase64(password + salt) + challenge);
}
