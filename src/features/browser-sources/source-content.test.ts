import { expect, test } from 'vitest';
import { getUrlOrigin, MAX_HTML_LENGTH, MAX_URL_LENGTH, parseSourceContent } from './source-content';

test.each([
  ['https://example.com/alerts?token=A#b', 'https://example.com/alerts?token=A#b'],
  ['  HTTPS://example.com/Path\n', 'https://example.com/Path'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['“https://example.com/a”\u200b', 'https://example.com/a'],
  ['https://example.com/a\r\nb', 'https://example.com/ab'],
  ['\u202ahttps://example.com/a\u200bb\u202c', 'https://example.com/ab'],
  ['https://example.com/my overlay', 'https://example.com/my%20overlay'],
  ['example.com/alerts', 'https://example.com/alerts'],
  ['example.com:8443/alerts', 'https://example.com:8443/alerts'],
  ['192.168.1.20:8080/overlay', 'http://192.168.1.20:8080/overlay'],
  ['gaming-pc:8080/overlay', 'http://gaming-pc:8080/overlay'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('%j is the URL %s', (text, url) => {
  expect(parseSourceContent(text)).toEqual({ url });
});

test.each(['<!DOCTYPE html><p>Hi', '<h1>Hi</h1>', 'Hello <b>chat</b>', '<iframe src="https://example.com">'])(
  '%j is HTML',
  (html) => {
    expect(parseSourceContent(`\ufeff${html}\n`)).toEqual({ html });
  },
);

test.each([
  'file:///etc/hosts',
  'javascript:alert(1)',
  'java\nscript:alert(1)',
  'data:text/html,<b>x</b>',
  'content://media/1',
  'ftp://example.com',
])('the scheme of %j is refused', (text) => {
  expect(parseSourceContent(text).error).toMatch(/^Only http/);
});

test.each(['', 'my alerts', 'alerts', 'https://', '/sdcard/overlay.html'])('%j is not an address', (text) => {
  expect(parseSourceContent(text).error).toMatch(/^Enter a web address/);
});

test.each([`https://example.com/${'a'.repeat(MAX_URL_LENGTH)}`, `<p>${'a'.repeat(MAX_HTML_LENGTH)}`])(
  'content beyond the limit is refused (%#)',
  (text) => {
    expect(parseSourceContent(text).error).toMatch(/longer than/);
  },
);

test('the origin leaves out the login, path and query', () => {
  expect(getUrlOrigin('https://user:secret@Example.com:8443/token?key=1')).toBe('https://example.com:8443/');
});
