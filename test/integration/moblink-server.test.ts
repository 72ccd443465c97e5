import { once } from 'node:events';
import { describe, expect } from 'vitest';
import { WebSocket } from 'ws';
import { formatStreamerUrl } from '../../src/features/moblink/protocol/pairing';
import { test } from './support/fixtures';
import { WIFI_ADDRESS } from './support/test-core';

const HOTSPOT_ADDRESS = '127.0.0.6';
const RELAY_ADDRESS = '127.0.0.7';

function startServer(core, addresses = [WIFI_ADDRESS]) {
  core.send({ type: 'startMoblinkServer', endpoints: addresses.map((address) => ({ address, port: 0 })) });
  return Promise.all(addresses.map((_address, index) => core.waitForEvent('moblinkListening', index)));
}

async function openSocket(endpoint, options = {}) {
  const socket = new WebSocket(formatStreamerUrl(endpoint), { localAddress: RELAY_ADDRESS, ...options });
  await once(socket, 'open');
  return socket;
}

describe.concurrent('the Moblink server', () => {
  test('reports both addresses of a client', async ({ core }) => {
    const [, hotspot] = await startServer(core, [WIFI_ADDRESS, HOTSPOT_ADDRESS]);
    await openSocket(hotspot);
    expect(await core.waitForEvent('moblinkClientOpened')).toMatchObject({
      remoteAddress: RELAY_ADDRESS,
      localAddress: HOTSPOT_ADDRESS,
    });
  });

  test('keeps only the clients of the endpoints that remain', async ({ core }) => {
    const [wifi, hotspot] = await startServer(core, [WIFI_ADDRESS, HOTSPOT_ADDRESS]);
    const [wifiSocket, hotspotSocket] = [await openSocket(wifi), await openSocket(hotspot)];
    core.send({ type: 'startMoblinkServer', endpoints: [wifi] });
    await once(hotspotSocket, 'close');
    wifiSocket.send('probe');
    expect((await core.waitForEvent('moblinkMessage')).text).toBe('probe');
  });

  test('accepts a relay that uses a host name', async ({ core }) => {
    const [endpoint] = await startServer(core);
    expect((await openSocket(endpoint, { headers: { host: 'phone.local' } })).readyState).toBe(
      WebSocket.OPEN,
    );
  });

  test('refuses a web page', async ({ core }) => {
    const [endpoint] = await startServer(core);
    await expect(openSocket(endpoint, { origin: 'https://example.com' })).rejects.toThrow('403');
  });

  test('has the panel’s message size limit', async ({ core }) => {
    const [endpoint] = await startServer(core);
    const socket = await openSocket(endpoint);
    socket.send('a'.repeat(4097));
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1009);
  });

  test('rejects the wildcard address', async ({ core }) => {
    core.send({ type: 'startMoblinkServer', endpoints: [{ address: '0.0.0.0', port: 0 }] });
    expect((await core.waitForEvent('commandRejected')).message).toContain('wildcard');
  });
});

test('listInterfaces includes the loopback interface', async ({ core }) => {
  core.send({ type: 'listInterfaces' });
  expect((await core.waitForEvent('interfaces')).interfaces).toContainEqual({
    name: expect.stringMatching(/^lo/),
    address: '127.0.0.1',
    prefixLength: 8,
  });
});
