import { trimEnd } from 'es-toolkit';
import type { AddressFailure } from './address';
import { MAX_DESTINATION_COUNT } from './limits';

type Delimiters = readonly (readonly [opening: string, closing: string])[];

const QUOTES: Delimiters = [
  ['"', '"'],
  ["'", "'"],
  ['`', '`'],
  ['“', '”'],
  ['‘', '’'],
  ['„', '“'],
  ['«', '»'],
  ['「', '」'],
];

/** Brackets and chat markup. Unlike quotes, these also occur inside links. */
const BRACKETS: Delimiters = [
  ['<', '>'],
  ['(', ')'],
  ['[', ']('],
  ['[', ']'],
  ['**', '**'],
  ['||', '||'],
];

const SCHEME = /[a-z]{1,20}:\/\//i;
const RAW_JSON_LINK = /^moblin:\/\/\/?\?\{.*\}/is;
/** A space is inside a value if another option follows it on the line. */
const THROUGH_LAST_OPTION = /^[^\s?]*\?(?:(?!:\/\/).)*&\w{1,30}=\S*/;
const UNPAIRED_FINAL_QUOTE = /^([^"“]*)["”]$/;
const SENTENCE_PUNCTUATION = ['.', ',', ';'];
const ENDS_AT_PORT = /^[^?&]*:\d+\/?[.,;!]?$/;
/** A label or another link, a remark or a command-line flag, or a line of several words. */
const SEPARATE_TEXT = /^[^\n]{0,40}(?::\s|:\/\/)|^\s+[-–—([]|^[^\S\n]*\n\s*\S+(?: \S|:)/;

export interface FoundLinks {
  /** `precedingText` reaches back to the previous link. */
  links: { link: string; precedingText: string }[];
  /** The text around the links, with a line break in place of each. */
  otherText: string;
}

/** The link at the start of `text`, if its end is marked. */
function readDelimitedLink(text: string, precedingText: string): string | undefined {
  const jsonLink = RAW_JSON_LINK.exec(text)?.[0];
  if (jsonLink) return jsonLink;

  const findClosing = (pairs: Delimiters, scope: string): string | undefined =>
    pairs.find(([opening, closing]) => precedingText.endsWith(opening) && scope.includes(closing))?.[1];
  const quote = findClosing(QUOTES, text);
  if (quote) return text.slice(0, text.indexOf(quote));
  const word = readUndelimitedLink(text);
  const bracket = findClosing(BRACKETS, word);
  return bracket && word.slice(0, word.lastIndexOf(bracket));
}

function readUndelimitedLink(text: string): string {
  return THROUGH_LAST_OPTION.exec(text)?.[0] ?? text.replace(/\s.*/s, '');
}

/** Whether `followingText` could be either the rest of the link or a remark about it. */
function isEndAmbiguous(link: string, followingText: string): boolean {
  if (followingText === '' || SEPARATE_TEXT.test(followingText)) return false;
  return !ENDS_AT_PORT.test(link) || /^\s+\d/.test(followingText);
}

function removeFinalPunctuation(link: string, isInSentence: boolean): string {
  if (ENDS_AT_PORT.test(link)) return trimEnd(link, [...SENTENCE_PUNCTUATION, '!']);
  return (isInSentence ? trimEnd(link, SENTENCE_PUNCTUATION) : link).replace(UNPAIRED_FINAL_QUOTE, '$1');
}

/** Finds the links in a message, a command line or a copied page. */
export function findLinks(text: string): FoundLinks | AddressFailure {
  const links: FoundLinks['links'] = [];
  let otherText = '';
  let remaining = text;

  for (let index = remaining.search(SCHEME); index >= 0; index = remaining.search(SCHEME)) {
    if (links.length === MAX_DESTINATION_COUNT) return { error: 'too-many-destinations' };
    const precedingText = remaining.slice(0, index);
    const delimitedLink = readDelimitedLink(remaining.slice(index), precedingText);
    const link = delimitedLink ?? readUndelimitedLink(remaining.slice(index));
    remaining = remaining.slice(index + link.length);

    const isAtStart = links.length === 0 && index === 0;
    if (isAtStart && !delimitedLink && isEndAmbiguous(link, remaining)) return { error: 'contains-space' };
    links.push({ link: delimitedLink ?? removeFinalPunctuation(link, link !== text), precedingText });
    otherText += `${precedingText}\n`;
  }
  return { links, otherText: otherText + remaining };
}
