import { partition, uniq } from 'es-toolkit';
import { type Address, type AddressFailure, isRtmpUrl, type KeyCandidate, type LinkEntry } from './address';
import { cleanAddressText } from './clean-text';
import { type FoundLinks, findLinks } from './find-links';
import { parseLabelledOptions } from './labelled-options';
import { endsInPlaybackLabel } from './labels';
import { parseLarixLink } from './larix-link';
import { MAX_DESTINATION_COUNT, MAX_TEXT_LENGTH } from './limits';
import { parseMoblinLink } from './moblin-link';
import { PLATFORMS, type PlatformKey, parsePlatformKey } from './platforms';
import { parseRtmpUrl } from './rtmp-url';
import { parseSrtUrl } from './srt-url';

const LINK_HOST = /\/\/(\[[^\]]*\]|[^:/?]*)/;

export interface SkippedEntry extends AddressFailure {
  name: string | null;
}

/** The destination that the text selects, or else its first usable one. */
export interface ParsedAddress extends Address {
  otherAddresses: Address[];
  skippedEntries: SkippedEntry[];
  /** The readings of each key that the text leaves ambiguous. The address has none of them. */
  keyCandidates: KeyCandidate[];
}

function parseLink(link: string, options: LinkEntry['options']): LinkEntry[] | AddressFailure {
  if (/^moblin:/i.test(link)) return parseMoblinLink(link);
  if (/^larix:/i.test(link)) return parseLarixLink(link);
  return [{ url: link, options }];
}

function parseEntry(entry: LinkEntry): Address | AddressFailure {
  const address = isRtmpUrl(entry.url) ? parseRtmpUrl(entry) : parseSrtUrl(entry);
  if ('error' in address) return address;
  // Neither the form nor a backup could read such a URL back.
  return /\s/.test(address.app ?? '') ? { error: 'contains-space' } : address;
}

function parseEntries(entries: LinkEntry[]): ParsedAddress | AddressFailure {
  const addresses: Address[] = [];
  const skippedEntries: SkippedEntry[] = [];
  let selected: Address | undefined;
  for (const entry of entries) {
    const result = parseEntry(entry);
    if ('error' in result) {
      skippedEntries.push({ ...result, name: entry.name || null });
      continue;
    }
    const address = entry.obs ? { ...result, obs: entry.obs } : result;
    addresses.push(address);
    if (entry.isSelected) selected = address;
  }
  // SRT copes better with a mobile link than RTMP does.
  selected ??= addresses.find(({ protocol }) => protocol.startsWith('srt')) ?? addresses[0];
  if (!selected) return { error: skippedEntries[0]?.error ?? 'link-has-no-destination' };
  const otherAddresses = addresses.filter((address) => address !== selected);
  return { ...selected, otherAddresses, skippedEntries, keyCandidates: [] };
}

function parseLinks(links: string[], options: LinkEntry['options']): ParsedAddress | AddressFailure {
  const entries: LinkEntry[] = [];
  for (const link of links) {
    const linkEntries = parseLink(link, options);
    if ('error' in linkEntries) return linkEntries;
    if (entries.length + linkEntries.length > MAX_DESTINATION_COUNT)
      return { error: 'too-many-destinations' };
    entries.push(...linkEntries);
  }
  return parseEntries(entries);
}

function parseFoundLinks(found: FoundLinks): ParsedAddress | AddressFailure {
  if (found.links.length === 0) return { error: 'missing-scheme' };
  const streamLinks = found.links.filter(({ link }) => !/^https?:/i.test(link));
  if (streamLinks.length === 0) return { error: 'unsupported-scheme' };
  const publishLinks = streamLinks.filter(({ precedingText }) => !endsInPlaybackLabel(precedingText));
  if (publishLinks.length === 0) return { error: 'playback-address' };
  const links = uniq(publishLinks.map(({ link }) => link));

  const { keyCandidates, latency, warnings } = parseLabelledOptions(found.otherText);
  // With several hosts, there is no telling which one a labelled key is for.
  const hasOneHost = uniq(links.map((link) => LINK_HOST.exec(link.toLowerCase())?.[1])).length === 1;
  const [certain, ambiguous] = partition(
    keyCandidates,
    ({ key }) => hasOneHost && keyCandidates.filter((other) => other.key === key).length === 1,
  );
  const result = parseLinks(links, {
    streamid: certain.find(({ key }) => key === 'streamId')?.value,
    passphrase: certain.find(({ key }) => key === 'passphrase')?.value,
    latency,
  });
  if ('error' in result) return result;

  if (publishLinks.length < streamLinks.length) warnings.push('playback-left-out');
  if (/[a-z\d]/i.test(found.otherText)) warnings.push('text-ignored');
  return {
    ...result,
    warnings: uniq([...result.warnings, ...warnings]),
    keyCandidates: ambiguous.filter(({ key }) => result[key] === null),
  };
}

function createPlatformAddress({ kind, streamKey }: PlatformKey): ParsedAddress | AddressFailure {
  const { url } = PLATFORMS[kind];
  return url ? parseLinks([url], { streamid: streamKey }) : { error: 'key-needs-address' };
}

/** Reads the addresses, Moblin and Larix links, or platform key in typed, pasted or scanned text. Never throws. */
export function parseAddress(text: string): ParsedAddress | AddressFailure {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'too-long' };
  const cleanedText = cleanAddressText(text);
  if (cleanedText === '') return { error: 'empty' };
  const platformKey = parsePlatformKey(cleanedText);
  if (platformKey) return createPlatformAddress(platformKey);

  const found = findLinks(cleanedText);
  return 'error' in found ? found : parseFoundLinks(found);
}
