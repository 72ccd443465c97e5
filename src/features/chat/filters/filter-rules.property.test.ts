import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextArbitrary, pasteArbitrary } from '../../../../test/properties/arbitraries';
import { getRunOptions } from '../../../../test/properties/run-options';
import { DEFAULT_FILTER_RULES, parseUserList, parseWordList } from './filter-rules';
import { createPostFilter } from './post-filter';

const separatorArbitrary = fc.constantFrom(',', ', ', ';', '，', '\n', '\r\n', '\t', ',\n\n');
const phraseArbitrary = fc.stringMatching(/^[a-zé語]{1,8}( [a-z]{1,8})?$/);

test('a list of phrases is read back, however it is separated, quoted and pasted', () => {
  const property = fc.property(
    fc.uniqueArray(phraseArbitrary),
    separatorArbitrary,
    fc.constantFrom('%s', '"%s"', '“%s”', '„%s“', '« %s »'),
    pasteArbitrary,
    (phrases, separator, template, pasteText) => {
      const text = phrases.map((phrase) => pasteText(template.replace('%s', phrase))).join(separator);
      expect(parseWordList(text)).toEqual(phrases);
    },
  );
  fc.assert(property, getRunOptions());
});

test('a list of users is read back from names, mentions and profile links', () => {
  const property = fc.property(
    fc.uniqueArray(fc.stringMatching(/^\w{1,25}$/)),
    fc.oneof(separatorArbitrary, fc.constant(' ')),
    fc.constantFrom('%s', '@%s', '"@%s"', 'https://www.twitch.tv/%s?sr=a', 'kick.com/%s/'),
    pasteArbitrary,
    (names, separator, template, pasteText) => {
      const text = names.map((name) => pasteText(template.replace('%s', name))).join(separator);
      expect(parseUserList(text)).toEqual(names);
    },
  );
  fc.assert(property, getRunOptions());
});

test.each([parseWordList, parseUserList])(
  '%o leaves a list unchanged when it is saved again',
  (parseList) => {
    const property = fc.property(createTextArbitrary(['twitch.tv/', 'word', ...'@"“”*,; \n']), (text) => {
      const terms = parseList(text);
      expect(parseList(terms.join(', '))).toEqual(terms);
    });
    fc.assert(property, getRunOptions());
  },
);

test('a listed term of any characters hides a post that contains it as a word', () => {
  const property = fc.property(createTextArbitrary(['word', ...'.+?\\([$語😀 ']), (text) => {
    const hiddenWords = parseWordList(`a${text}`);
    const isHidden = createPostFilter({ ...DEFAULT_FILTER_RULES, hiddenWords });
    expect(isHidden({ type: 'message', author: 'Viewer', text: `well ${hiddenWords[0]} then` })).toBe(true);
  });
  fc.assert(property, getRunOptions());
});
