import { expect, test } from 'vitest';
import notices from '../../src/shell/licenses/generated/notices.json';
import { getLicenseText } from '../../src/shell/licenses/license-text';
import { collectNotices } from './notices';

const getText = (name) => getLicenseText(notices.libraries.find((library) => library.name === name));

test('the notices equal the output of `npm run generate:licenses`', () => {
  expect(notices).toEqual(collectNotices(process.cwd()));
});

test("libsrt's notice says where its source is", () => {
  expect(getText('libsrt')).toMatch(/github\.com\/Haivision\/srt.*Mozilla Public License/s);
});

test("the font's notice includes the font licence", () => {
  expect(getText('@expo-google-fonts/space-grotesk')).toContain('SIL Open Font License');
});

test.each(['lucide', '@fontsource/space-grotesk'])(
  '%s, which the panel page embeds, has a notice',
  (name) => {
    expect(getText(name)).toContain('Copyright');
  },
);
