import { expect, test } from 'vitest';
import { createTileSource, isAllowedUrl } from './tile-page';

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
