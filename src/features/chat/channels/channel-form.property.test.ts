import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../../test/properties/run-options';
import { parseChannelText } from './channel-form';

const TOKENS = ['https://', 'twitch.tv/', 'kick.com/', 'popout/', '?channel=', 'Some_Name', ...'/@#, \r\n'];
const pastedText = fc.string({
  unit: fc.oneof(fc.constantFrom(...TOKENS), fc.string({ unit: 'binary', maxLength: 2 })),
  maxLength: 4,
});

test('any text that gives a channel gives a name that needs no escaping in IRC or a URL', () => {
  const property = fc.property(pastedText, fc.constantFrom('twitch', 'kick'), (text, platform) => {
    const { name } = parseChannelText(text, platform);
    fc.pre(name !== undefined);
    expect(name).toMatch(/^[a-z0-9_-]+$/);
  });
  fc.assert(property, getRunOptions(200));
});
