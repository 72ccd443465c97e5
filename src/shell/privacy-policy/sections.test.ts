import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PRIVACY_POLICY_SECTIONS } from './sections';

test('docs/privacy.md has the text that the app shows', () => {
  const documentText = readFileSync('docs/privacy.md', 'utf8').trim().replace(/\s+/g, ' ');
  const sections = PRIVACY_POLICY_SECTIONS.map(({ title, text }) => `## ${title} ${text}`);
  expect(documentText).toBe(['# Privacy policy', ...sections].join(' '));
});
