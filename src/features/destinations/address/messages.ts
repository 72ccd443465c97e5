import { uniq } from 'es-toolkit';
import type { AddressError, AddressWarning } from './address';
import {
  MAX_DESTINATION_COUNT,
  MAX_LATENCY_MS,
  MAX_NAME_LENGTH,
  MAX_PASSPHRASE_BYTES,
  MAX_STREAM_ID_BYTES,
  MAX_TEXT_LENGTH,
  MIN_LATENCY_MS,
  MIN_PASSPHRASE_BYTES,
} from './limits';
import type { SkippedEntry } from './parse-address';
import { HIGH_LATENCY_MS } from './value-warnings';

export const ERROR_MESSAGES: Record<AddressError, string> = {
  empty: 'Enter the server’s address',
  'too-long': `The text is longer than ${MAX_TEXT_LENGTH} characters. Copy only the address.`,
  'contains-space':
    'The address contains a space or line break. Remove it, or enter a key with spaces in its own field.',
  'missing-scheme': 'The address must start with srt:// or srtla://, or with rtmp:// or rtmps://',
  'unsupported-scheme':
    'This is not a streaming address. Look for one that starts with srt://, srtla://, rtmp:// or rtmps://',
  'key-needs-address':
    'This is a Kick stream key. Add a destination, choose Kick, and paste its stream URL too.',
  'playback-address': 'This address is labelled as one for watching. Copy the one for publishing.',
  'login-unsupported':
    'A login before the host is not supported. Most servers take it in the stream ID or key.',
  'bad-host': 'The host is not a valid name or IP address. Check it for typos and placeholders.',
  'ipv6-needs-brackets': 'Put an IPv6 address in brackets, as in srt://[2001:db8::7]:4000',
  'missing-port': 'Add the port after the host, as in relay.example.com:5000',
  'bad-port': 'The port must be a number from 1 to 65535',
  'unexpected-path': 'SRT has no path after the port. If that part is your key, move it to the stream ID.',
  'listener-address':
    'This is a listener address, which belongs in OBS. The phone needs the address of the computer that listens.',
  'rendezvous-unsupported':
    'Rendezvous mode is not supported. Make the server a listener, and remove the mode here.',
  'conflicting-parameter': 'The address gives one option twice, with different values. Remove one.',
  'latency-not-a-number': 'The latency in the address is not a number',
  'latency-out-of-range': `The latency in the address must be from ${MIN_LATENCY_MS} to ${MAX_LATENCY_MS} ms`,
  'passphrase-length': `The passphrase must be empty or ${MIN_PASSPHRASE_BYTES} to ${MAX_PASSPHRASE_BYTES} characters. Accented and non-Latin ones count as two or more.`,
  'bad-key-length': 'The key length (pbkeylen) must be 16, 24 or 32',
  'stream-id-too-long': `The stream ID or key must be at most ${MAX_STREAM_ID_BYTES} characters. Accented and non-Latin ones count as two or more.`,
  'link-malformed': 'The link is damaged or cut short. Copy all of it again.',
  'link-has-no-destination': 'The link holds settings, but no destination',
  'too-many-destinations': `The link holds more than ${MAX_DESTINATION_COUNT} destinations`,
};

export const WARNING_MESSAGES: Record<AddressWarning, string> = {
  'loopback-host': 'This host is the phone itself. To reach a computer, use that computer’s address.',
  'playback-stream-id': 'This stream ID looks like one for watching. To send, use the server’s publish ID.',
  'placeholder-stream-id': 'This stream ID seems to hold a placeholder. Replace it with your own key.',
  'stray-text-in-stream-id':
    'This stream ID has a space or ends in punctuation. Check that it belongs there.',
  'high-latency': `Above ${HIGH_LATENCY_MS} ms, some relays refuse the connection.`,
  'latency-converted': 'The address gave the latency in microseconds, as OBS does. It was converted to ms.',
  'unknown-parameter': 'An unknown option was left out. If a key contains “&”, enter it in its own field.',
  'playback-left-out': 'The lines for playback were left out. They belong in OBS.',
  'stream-id-left-out':
    'The stream ID or key in the text is hidden or too long, so it was left out. Copy it by itself.',
  'passphrase-left-out': `The passphrase in the text is hidden or not ${MIN_PASSPHRASE_BYTES} to ${MAX_PASSPHRASE_BYTES} characters, so it was left out.`,
  'latency-left-out': `The latency in the text is not one number from ${MIN_LATENCY_MS} to ${MAX_LATENCY_MS} ms, so it was left out.`,
  'text-ignored': 'The address was taken from a longer text. Check that the keys are complete.',
};

export const DESTINATION_LIMIT_MESSAGE = `The limit is ${MAX_DESTINATION_COUNT} destinations. Delete some to add more.`;

export function describeSkippedEntries(entries: SkippedEntry[]): string[] {
  const texts = entries.map(({ name, error }) => {
    const subject = name ? `“${name.slice(0, MAX_NAME_LENGTH)}”` : 'An unnamed destination';
    return `${subject} was skipped. ${ERROR_MESSAGES[error]}`;
  });
  return uniq(texts);
}
