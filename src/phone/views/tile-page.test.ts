import { expect, test } from 'vitest';
import { isAllowedUrl } from '../../stream/web/web-page';
import { createTileSource } from './tile-page';

test.each(['https://alerts.example/a', 'HTTP://192.168.1.2', 'about:blank'])('allows %s', (url) => {
  expect(isAllowedUrl(url)).toBe(true);
});

test.each(['file:///data/app.db', 'content://media/1', 'intent://scan', 'tel:123', 'x-https://a'])(
  'refuses %s',
  (url) => {
    expect(isAllowedUrl(url)).toBe(false);
  },
);

test('iOS loads an address directly', () => {
  expect(createTileSource({ url: 'https://alerts.example' }, 'ios')).toEqual({
    uri: 'https://alerts.example',
  });
});

test('Android loads an address in a frame without camera or microphone', () => {
  const { html } = createTileSource({ url: 'https://alerts.example' }, 'android');
  expect(html).toContain(`allow="camera 'none'; microphone 'none'"`);
});

test("an address cannot leave the frame's attribute", () => {
  const { html } = createTileSource({ url: 'https://a.example/?a=1&b="><b>' }, 'android');
  expect(html).toContain('src="https://a.example/?a=1&amp;b=&quot;&gt;&lt;b&gt;"');
});

test('Android loads pasted HTML in a frame that has its own origin and cannot navigate the tile', () => {
  const { html } = createTileSource({ html: '<p>100% #1' }, 'android');
  expect(html).toContain('src="data:text/html;charset=utf-8,&lt;p&gt;100%25 %231');
  expect(html).toContain('sandbox="allow-scripts allow-same-origin"');
});

test('Android loads a bundled page directly', () => {
  expect(createTileSource({ html: '<main>' }, 'android', true)).toEqual({ html: '<main>' });
});
