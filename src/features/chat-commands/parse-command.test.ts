import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunOptions } from '../../../test/properties/run-options';
import { getAppCommandText } from '../chat/events/app-command';
import { parseCommand } from './parse-command';

const CONTEXT = { author: 'Mod', overlays: [{ id: '1', name: 'Lights off', enabled: false }] };
const PRIVACY_ON = { type: 'setPrivacy', enabled: true };

test.each([
  ['!irl privacy', PRIVACY_ON],
  ['!IRL  Privacy!!', PRIVACY_ON],
  ['! Irl privacy.', PRIVACY_ON],
  ['@walks !irl privacy', PRIVACY_ON],
  ['!irl privacy off the screen, quick', PRIVACY_ON],
  ['!irl privacy Off.', { type: 'setPrivacy', enabled: false }],
  ['!irl mute', { type: 'setMute', enabled: true }],
  ['!irl pip off', { type: 'setPip', enabled: false }],
  ['!irl pip off NOW', { type: 'setPip', enabled: false }],
  ['!irl swap', { type: 'setMainCamera', facing: 'front' }],
  ['!irl swap back', { type: 'setMainCamera', facing: 'back' }],
  ['!irl overlay “Big map” off', { type: 'setOverlay', idOrName: 'Big map', enabled: false }],
  ['!irl overlay lights off', { type: 'setOverlay', idOrName: 'lights off', enabled: true }],
  ['!irl reload', { type: 'reloadOverlays' }],
  ['!irl bitrate 4,500 kbps', { type: 'setMaxBitrate', bitrateKbps: 4500 }],
  ['!irl bitrate 4.5Mbps', { type: 'setMaxBitrate', bitrateKbps: 4500 }],
  ['!irl say: Turn left!', { type: 'showMessage', author: 'Mod', text: 'Turn left!' }],
  ['!irl scene Be right back', { type: 'setObsScene', sceneName: 'Be right back' }],
  ['!irl fix', { type: 'reopenObsSources' }],
  ['!irl', undefined],
  ['!irl start', undefined],
  ['!irl pip of', undefined],
  ['!irl bitrate high', undefined],
])('parses "%s"', (text, expected) => {
  expect(parseCommand(getAppCommandText(text), CONTEXT)).toEqual(expected);
});

test.each(['!privacy', '!irlprivacy', 'type !irl privacy'])('"%s" is not addressed to the app', (text) => {
  expect(getAppCommandText(text)).toBeUndefined();
});

test('privacy with any argument other than off hides', () => {
  const argument = fc.string({ unit: 'grapheme' }).filter((text) => !/o.*f.*f/i.test(text));
  const property = fc.property(argument, (text) => {
    expect(parseCommand(`privacy ${text}`, CONTEXT)).toEqual(PRIVACY_ON);
  });
  fc.assert(property, getRunOptions(500));
});
