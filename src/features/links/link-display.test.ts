import { expect, test } from 'vitest';
import { createLinkStat } from '../../../test/stand-ins/core';
import { getLinkDisplay } from './link-display';

test.each([
  ['carrying', { links: [createLinkStat({ sendKbps: 2460 })] }, '2.5', 'good'],
  ['silent', { links: [createLinkStat({ up: false })] }, 'Down', 'danger'],
  ['disconnected while live', { isAvailable: false }, 'Down', 'danger'],
  ['turned off', { mode: 'off' }, 'Off', 'textMuted'],
  ['available while idle', { isStreaming: false }, 'Ready', 'text'],
])('a link that is %s', (_name, overrides, text, tone) => {
  const situation = { links: [], mode: 'on', isAvailable: true, isStreaming: true, ...overrides };
  expect(getLinkDisplay(situation)).toEqual({ text, tone });
});
