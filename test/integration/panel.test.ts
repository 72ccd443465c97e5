import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { range } from 'es-toolkit';
import { createCoreClient } from 'stream-engine';
import { expect, onTestFinished, test } from 'vitest';
import { startCoreProcess } from '../../dev/core/core-process';
import page from '../../src/features/remote/generated/page.json';
import { openSocket, PANEL_PIN, signInOperator, startBarePanel, waitForMessage } from './support/panel';
import { CELLULAR_ADDRESS, WIFI_ADDRESS } from './support/test-core';

async function startPanel() {
  const coreProcess = startCoreProcess();
  onTestFinished(coreProcess.close);
  const core = createCoreClient(coreProcess);
  return { core, coreProcess, url: await startBarePanel(core, WIFI_ADDRESS) };
}

async function occupyPort(address, port = 0) {
  const server = createServer().listen(port, address);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('serves the whole page', async () => {
  const { url } = await startPanel();
  expect(await (await fetch(url)).text()).toBe(page.html);
});

test('does not hold its port on any other address', async () => {
  const port = Number((await startPanel()).url.port);
  expect(await occupyPort(CELLULAR_ADDRESS, port)).toBe(port);
});

test('reports a port in use', async () => {
  const { core } = await startPanel();
  core.send({
    type: 'startPanel',
    address: WIFI_ADDRESS,
    port: await occupyPort(WIFI_ADDRESS),
    pageHtml: '',
  });
  expect(await new Promise((resolve) => core.on('panelFailed', resolve))).toMatchObject({
    reason: 'portInUse',
  });
});

test.each([{ origin: 'https://example.com' }, { headers: { Host: 'example.com' } }])(
  'refuses a WebSocket with %j',
  async (options) => {
    const { url } = await startPanel();
    await expect(openSocket(url, options)).rejects.toThrow('403');
  },
);

test('locks after five of twenty parallel wrong PINs', async () => {
  const { url } = await startPanel();
  const sockets = await Promise.all(range(20).map(() => openSocket(url)));
  for (const socket of sockets) socket.send('{"pin":"0000"}');
  const refusals = await Promise.all(sockets.map((socket) => waitForMessage(socket, 'refused')));
  expect(refusals.filter(({ reason }) => reason !== 'locked')).toHaveLength(4);
});

test('allows one PIN per connection', async () => {
  const socket = await openSocket((await startPanel()).url);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  for (const pin of ['0000', PANEL_PIN]) socket.send(JSON.stringify({ pin }));
  await once(socket, 'close');
  expect(messages).toMatchObject([{ reason: 'wrongPin' }]);
});

test('answers a command sent right behind the PIN', async () => {
  const socket = await openSocket((await startPanel()).url);
  socket.send(JSON.stringify({ pin: PANEL_PIN }));
  socket.send('{"cmd":"swap","id":"é🎥"}');
  expect(await waitForMessage(socket, 'result')).toEqual({ type: 'result', id: 'é🎥', ok: true });
});

// Repeated, because a reset would overtake the close frame only in some runs.
test('closes with 1009 after an oversized message', { repeats: 7 }, async () => {
  const socket = await signInOperator((await startPanel()).url);
  socket.send('x'.repeat(1 << 20));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

test('admits an operator while 500 connections are held open', async () => {
  const { url } = await startPanel();
  const idleSockets = range(500).map(() => connect(Number(url.port), url.hostname).on('error', () => {}));
  await Promise.all(idleSockets.map((socket) => once(socket, 'connect')));
  await expect(signInOperator(url)).resolves.toBeDefined();
});

test('exits cleanly with an operator connected', async () => {
  const { url, coreProcess } = await startPanel();
  await signInOperator(url);
  await coreProcess.close();
  expect(await coreProcess.exited).toBe(0);
});
