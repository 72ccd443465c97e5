import { uniq } from 'es-toolkit';
import type { Address, AddressFailure, LinkEntry } from './address';
import { cleanAddressText } from './clean-text';
import { type FoundLinks, findLinks } from './find-links';
import { parseLabelledOptions } from './labelled-options';
import { parseLarixLink } from './larix-link';
import { MAX_DESTINATION_COUNT, MAX_TEXT_LENGTH } from './limits';
import { parseMoblinLink } from './moblin-link';
import { parseSrtUrl } from './srt-url';

export interface SkippedEntry extends AddressFailure {
  name: string | null;
}

/** The destination that the text selects, or else its first usable one. */
export interface ParsedAddress extends Address {
  otherAddresses: Address[];
  skippedEntries: SkippedEntry[];
}

function parseLink(link: string, options: LinkEntry['options']): LinkEntry[] | AddressFailure {
  if (/^moblin:/i.test(link)) return parseMoblinLink(link);
  if (/^larix:/i.test(link)) return parseLarixLink(link);
  return [{ url: link, options }];
}

function listEntries({ links, otherText }: FoundLinks): LinkEntry[] | AddressFailure {
  if (links.length === 0) return { error: 'missing-scheme' };
  const streamLinks = uniq(links).filter((link) => !/^https?:/i.test(link));
  if (streamLinks.length === 0) return { error: 'unsupported-scheme' };

  // With several links, there is no telling which server a labelled key is for.
  const options = streamLinks.length === 1 ? parseLabelledOptions(otherText) : undefined;
  const entries: LinkEntry[] = [];
  for (const link of streamLinks) {
    const linkEntries = parseLink(link, options);
    if ('error' in linkEntries) return linkEntries;
    if (entries.length + linkEntries.length > MAX_DESTINATION_COUNT)
      return { error: 'too-many-destinations' };
    entries.push(...linkEntries);
  }
  return entries;
}

function parseEntries(entries: LinkEntry[]): ParsedAddress | AddressFailure {
  const addresses: Address[] = [];
  const skippedEntries: SkippedEntry[] = [];
  let selected: Address | undefined;
  for (const entry of entries) {
    const result = parseSrtUrl(entry);
    if ('error' in result) {
      skippedEntries.push({ ...result, name: entry.name || null });
      continue;
    }
    addresses.push(result);
    if (!selected || entry.isSelected) selected = result;
  }
  if (!selected) return { error: skippedEntries[0]?.error ?? 'link-has-no-destination' };
  return { ...selected, otherAddresses: addresses.filter((address) => address !== selected), skippedEntries };
}

/** Reads the srt://, srtla://, moblin:// and larix:// links in typed, pasted or scanned text. Never throws. */
export function parseAddress(text: string): ParsedAddress | AddressFailure {
  if (text.length > MAX_TEXT_LENGTH) return { error: 'too-long' };
  const cleanedText = cleanAddressText(text);
  if (cleanedText === '') return { error: 'empty' };

  const found = findLinks(cleanedText);
  if ('error' in found) return found;
  const entries = listEntries(found);
  if ('error' in entries) return entries;
  const result = parseEntries(entries);
  if ('error' in result || !/[a-z\d]/i.test(found.otherText)) return result;
  return { ...result, warnings: [...result.warnings, 'text-ignored'] };
}
