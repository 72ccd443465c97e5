import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMutatedJsonArbitrary } from '../../../test/properties/arbitraries';
import { getRunOptions } from '../../../test/properties/run-options';
import { CHANNELS_DOCUMENT } from '../../features/chat/channels/channel';
import { CHAT_SETTINGS_DOCUMENT } from '../../features/chat/overlay/chat-settings';
import { TIMELINE_DOCUMENT } from '../../features/health/timeline-document';
import { describeEntry } from '../../features/health/timeline-text';
import { parseDocument } from '../../lib/storage/parse-document';
import { SETTINGS_DOCUMENT } from '../../stream/settings';

const PRIVATE_CHAT = { ...CHAT_SETTINGS_DOCUMENT.defaults, hiddenWords: ['a,b', '"]}'], isOnStream: false };
const CHANNELS = { channels: [{ id: 'a', platform: 'twitch', name: 'walks', enabled: true }] };
const TIMELINE = {
  ...TIMELINE_DOCUMENT.defaults,
  entries: [
    { offsetMs: 0, severity: 'good', text: 'Live' },
    { offsetMs: 1, unixTimeMs: 1, code: 'appClosed', parameters: {} },
  ],
};

function createTruncatedJsonArbitrary(value) {
  const json = JSON.stringify(value);
  return fc.nat(json.length - 1).map((length) => json.slice(0, length));
}

describe.each([
  [SETTINGS_DOCUMENT, SETTINGS_DOCUMENT.defaults],
  [CHAT_SETTINGS_DOCUMENT, PRIVATE_CHAT],
  [CHANNELS_DOCUMENT, CHANNELS],
  [TIMELINE_DOCUMENT, TIMELINE],
])('$name', (definition, stored) => {
  test('an intact document is read back', () => {
    expect(parseDocument(definition, JSON.stringify(stored))).toEqual({ value: stored, isDamaged: false });
  });

  test('whatever the damage, the repaired document is intact at the next launch', () => {
    const jsonArbitrary = fc.oneof(createMutatedJsonArbitrary(stored), createTruncatedJsonArbitrary(stored));
    const property = fc.property(jsonArbitrary, (json) => {
      const { value } = parseDocument(definition, json);
      expect(parseDocument(definition, JSON.stringify(value))).toEqual({ value, isDamaged: false });
    });
    fc.assert(property, getRunOptions(150));
  });
});

test('truncated settings never put private chat on the stream', () => {
  const property = fc.property(createTruncatedJsonArbitrary(PRIVATE_CHAT), (json) => {
    expect(parseDocument(CHAT_SETTINGS_DOCUMENT, json)).toMatchObject({
      value: { isOnStream: false },
      isDamaged: true,
    });
  });
  fc.assert(property, getRunOptions(100));
});

test('a list that is cut inside an item keeps the items before it, whatever their characters', () => {
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'a,"\\]}'), minLength: 1 });
  const property = fc.property(fc.array(wordArbitrary), wordArbitrary, (words, lastWord) => {
    const json = JSON.stringify({ hiddenWords: [...words, lastWord] }).slice(0, -'"]}'.length);
    expect(parseDocument(CHAT_SETTINGS_DOCUMENT, json).value.hiddenWords).toEqual(words);
  });
  fc.assert(property, getRunOptions(100));
});

test('every entry that survives damage to the timeline has a text', () => {
  const property = fc.property(createMutatedJsonArbitrary(TIMELINE), (json) => {
    for (const entry of parseDocument(TIMELINE_DOCUMENT, json).value.entries)
      expect(describeEntry(entry).text).toBeTypeOf('string');
  });
  fc.assert(property, getRunOptions());
});
