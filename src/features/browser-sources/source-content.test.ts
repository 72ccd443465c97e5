import { expect, test } from 'vitest';
import { getDefaultName, MAX_HTML_LENGTH, MAX_NAME_LENGTH, parseSourceContent } from './source-content';
import { getUrlOrigin, MAX_URL_LENGTH } from './source-url';

test.each([
  ['https://example.com/alerts?token=A#b', 'https://example.com/alerts?token=A#b'],
  ['  HTTPS://example.com/Path\n', 'https://example.com/Path'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['“https://example.com/a”\u200b', 'https://example.com/a'],
  ['https://example.com/a\r\nb', 'https://example.com/ab'],
  ['\u202ahttps://example.com/a\u200bb\u202c', 'https://example.com/ab'],
  ['example.com/?logo=https://example.org/a.png', 'https://example.com/?logo=https://example.org/a.png'],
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

test.each([
  ['https://example.com:99999/a', /^The port/],
  ['example.com:0', /^The port/],
  ['https://example.com/ahttps://example.com/a', /two addresses/],
  ['https://example.com/a\nhttp://example.org/b', /two addresses/],
  ['https://example.com/a?token=1 https://example.org/b', /two addresses/],
  ['https://example.com/a is my alert box', /has a space/],
  ['example.com:8080 thanks', /has a space/],
])('%j is refused with its cause', (text, message) => {
  expect(parseSourceContent(text).error).toMatch(message);
});

test('a host that is too long for DNS is refused', () => {
  expect(parseSourceContent(`https://${'a'.repeat(7900)}.com`).error).toMatch(/^Enter a web address/);
});

test('a default name is no longer than a typed one', () => {
  expect(getDefaultName({ url: `https://${'a.'.repeat(100)}com` })).toHaveLength(MAX_NAME_LENGTH);
});

test('the origin leaves out the login, path and query', () => {
  expect(getUrlOrigin('https://user:secret@Example.com:8443/token?key=1')).toBe('https://example.com:8443/');
});
