import { expect, test, vi } from 'vitest';
import { launchTestApp } from '../../../test/stand-ins/app';
import { listNoticeCodes } from '../../../test/stand-ins/notices';

const ID = 'alerts';
const SOURCE = { name: '', role: 'alert', content: { url: 'https://alerts.example.com/secret-token' } };
const OUTAGES = [
  ['answers 502', async () => new Response(null, { status: 502 })],
  ['is unreachable', () => Promise.reject(new TypeError('Network request failed'))],
];

async function launchWithSource() {
  const fetch = vi.fn(async () => new Response(null, { status: 404 }));
  const app = await launchTestApp({ network: { fetch } });
  await app.runtime.browserSources.saveSource(SOURCE, ID);
  app.deviceState.listener.onWebLayerStatus(ID, 'loaded');
  app.device.openWebLayer.mockClear();
  const countReloads = () => app.device.openWebLayer.mock.calls.filter(([{ id }]) => id === ID).length;
  return { ...app, fetch, countReloads };
}

test('a probe has no path or token', async () => {
  const { fetch } = await launchWithSource();
  expect(fetch.mock.lastCall[0]).toBe('https://alerts.example.com/');
});

test.each(OUTAGES)('one probe of a server that %s gives no warning', async (_name, respond) => {
  const { fetch, runtime } = await launchWithSource();
  fetch.mockImplementation(respond);
  await vi.advanceTimersByTimeAsync(32_000);
  expect(listNoticeCodes(runtime)).not.toContain('sourceOffline');
});

test.each(OUTAGES)('a page whose server %s stays in the scene, with a warning', async (_name, respond) => {
  const { fetch, runtime, getLayerIds, countReloads } = await launchWithSource();
  fetch.mockImplementation(respond);
  await vi.advanceTimersByTimeAsync(62_000);
  expect(listNoticeCodes(runtime)).toContain('sourceOffline');
  expect(getLayerIds()).toContain(ID);
  expect(countReloads()).toBe(0);
});

// Reported against another product: https://github.com/eerimoq/moblin/issues/387
test.each(OUTAGES)('a page whose server %s is reloaded when it recovers', async (_name, respond) => {
  const { fetch, countReloads } = await launchWithSource();
  fetch.mockImplementationOnce(respond).mockImplementationOnce(respond);
  await vi.advanceTimersByTimeAsync(92_000);
  expect(countReloads()).toBe(1);
});
