import { compact, upperFirst } from 'es-toolkit';
import { type Address, formatUrl } from '../address/address';
import { getKeyLabel } from '../describe-destination';

const MAX_PREVIEW_LENGTH = 4;

/** Enough to tell two keys apart, and too little to use: the length, and at most a third of the key. */
export function previewKey(key: string): string {
  const characters = [...key];
  const previewLength = Math.min(MAX_PREVIEW_LENGTH, Math.floor(characters.length / 3));
  return `…${characters.slice(characters.length - previewLength).join('')} (${characters.length} characters)`;
}

/** One line for each value that a paste gave. */
export function describePaste(address: Address): string {
  const { streamId, passphrase, latencyMs } = address;
  const url = formatUrl(address);
  return compact([
    'Taken from the text:',
    url,
    streamId && `${upperFirst(getKeyLabel('streamId', url))} ${previewKey(streamId)}`,
    passphrase && `Passphrase ${previewKey(passphrase)}`,
    latencyMs && `Latency ${latencyMs} ms`,
  ]).join('\n');
}
