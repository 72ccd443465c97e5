import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { launchStreamerApp } from '../../../../test/stand-ins/moblink';
import { PEER_ID } from '../../../../test/stand-ins/moblink-peers';
import { findPasswordError } from '../protocol/password';
import { LOCKOUT_DURATION_MS, MAX_FAILURE_COUNT } from './lockout';
import { MAX_RELAY_COUNT } from './relay-connections';

const HELLO = {
  hello: { apiVersion: '1.0', authentication: { challenge: expect.any(String), salt: expect.any(String) } },
};

function isAccepted(app, relay = {}) {
  const client = app.openClient(relay);
  client.sendIdentify(relay);
  return !client.isClosed();
}

async function launchWithLockedAddress() {
  const app = await launchStreamerApp();
  for (const index of range(MAX_FAILURE_COUNT)) app.openClient().sendIdentify({ password: `guess${index}` });
  return app;
}

test('the generated password is in the keychain and not in the database', async () => {
  const { streamer, storage } = await launchStreamerApp();
  const password = streamer.password.getState();
  expect(password).toMatch(/^[a-z2-9]{12}$/);
  expect([...storage.secrets.entries.values()]).toContain(password);
  expect(JSON.stringify(await storage.sql.executeQuery('SELECT * FROM documents'))).not.toContain(password);
});

test('the password survives a restart and enabling again', async () => {
  const { streamer, storage } = await launchStreamerApp();
  const restarted = await launchStreamerApp({ storage });
  expect(restarted.streamer.password.getState()).toBe(streamer.password.getState());
});

test('Moblin’s default password cannot be chosen', () => {
  expect(findPasswordError('1234')).toBe('Enter 8 to 64 characters');
});

test('a client with the wrong password gets only the challenge and the refusal', async () => {
  const app = await launchStreamerApp();
  const client = app.openClient();
  await app.goLive();
  client.sendIdentify({ password: '1234' });
  expect(client.getMessages()).toEqual([HELLO, { identified: { result: { wrongPassword: {} } } }]);
  expect(client.isClosed()).toBe(true);
});

test.each(['', '{}', '{"response":{"id":1,"result":{"ok":{}}}}'])(
  'a first message of %j closes the client',
  async (text) => {
    const client = (await launchStreamerApp()).openClient();
    client.sendText(text);
    expect(client.getMessages()).toEqual([HELLO]);
    expect(client.isClosed()).toBe(true);
  },
);

test('a proof is not valid on another connection', async () => {
  const { openClient } = await launchStreamerApp();
  const authentication = openClient().computeProof();
  const client = openClient();
  client.sendText(JSON.stringify({ identify: { id: PEER_ID, name: 'Spare', authentication } }));
  expect(client.isClosed()).toBe(true);
});

test('five wrong passwords lock their address for a minute, the right password included', async () => {
  const app = await launchWithLockedAddress();
  await vi.advanceTimersByTimeAsync(LOCKOUT_DURATION_MS - 1);
  expect(isAccepted(app)).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(isAccepted(app)).toBe(true);
});

test('a locked address does not lock out another', async () => {
  expect(isAccepted(await launchWithLockedAddress(), { remoteAddress: '192.168.1.32' })).toBe(true);
});

test('a new password disconnects the relays', async () => {
  const app = await launchStreamerApp();
  const relay = app.connectRelay();
  await app.streamer.password.saveSecret('another-password');
  expect(relay.isClosed()).toBe(true);
  expect(app.getRelayLinks()).toEqual([]);
});

test('a second connection with the same id replaces the first', async () => {
  const app = await launchStreamerApp();
  const first = app.connectRelay({ id: PEER_ID });
  app.connectRelay({ id: PEER_ID.toUpperCase(), remoteAddress: '192.168.1.32' });
  first.disconnect();
  expect(first.isClosed()).toBe(true);
  expect(app.getRelayLinks()).toMatchObject([{ id: `relay:${PEER_ID}`, host: '192.168.1.32' }]);
});

test('a relay beyond the connection limit is refused', async () => {
  const app = await launchStreamerApp();
  for (const _index of range(MAX_RELAY_COUNT)) app.connectRelay();
  expect(isAccepted(app)).toBe(false);
});
