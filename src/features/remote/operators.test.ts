import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { launchTestPanel, TEST_PIN } from '../../../test/stand-ins/panel';
import { MAX_OPERATOR_COUNT } from './operators';

async function sendWrongPins(connectClient, count) {
  const clients = await Promise.all(range(count).map(() => connectClient({ pin: '0000' })));
  return clients.map((client) => client.getLatest());
}

async function getSignInOutcome(connectClient, request = { pin: TEST_PIN }) {
  const [message] = (await connectClient(request)).getMessages();
  return message.reason ?? message.type;
}

test('the right PIN gets a token, the state, the stats and the history', async () => {
  const { connectClient } = await launchTestPanel();
  const client = await connectClient();
  expect(client.getMessages().map(({ type }) => type)).toEqual([
    'signedIn',
    'state',
    'stats',
    'history',
    'audioLevel',
  ]);
});

test('a PIN may be a JSON number', async () => {
  const { connectClient } = await launchTestPanel();
  expect(await getSignInOutcome(connectClient, { pin: Number(TEST_PIN) })).toBe('signedIn');
});

test('the fifth wrong PIN locks the panel, counted across parallel connections', async () => {
  const { connectClient } = await launchTestPanel();
  expect(await sendWrongPins(connectClient, 6)).toMatchObject([
    ...[4, 3, 2, 1].map((attemptsLeft) => ({ reason: 'wrongPin', attemptsLeft })),
    { reason: 'locked', retryAfterMs: 60_000 },
    { reason: 'locked', retryAfterMs: 60_000 },
  ]);
});

test('the right PIN is refused for exactly 60 s, and attempts do not extend the lock', async () => {
  const { connectClient } = await launchTestPanel();
  await sendWrongPins(connectClient, 5);
  await vi.advanceTimersByTimeAsync(59_999);
  await sendWrongPins(connectClient, 5);
  expect(await getSignInOutcome(connectClient)).toBe('locked');
  await vi.advanceTimersByTimeAsync(1);
  expect(await getSignInOutcome(connectClient)).toBe('signedIn');
});

test('isPinLocked is true for the duration of the lock', async () => {
  const { connectClient, runtime } = await launchTestPanel();
  await sendWrongPins(connectClient, 5);
  await vi.advanceTimersByTimeAsync(59_999);
  expect(runtime.remote.isPinLocked.getState()).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(runtime.remote.isPinLocked.getState()).toBe(false);
});

test('the lock expires while the app is suspended', async () => {
  const { connectClient, suspend } = await launchTestPanel();
  await sendWrongPins(connectClient, 5);
  suspend(60_000);
  expect(await getSignInOutcome(connectClient)).toBe('signedIn');
});

test('an operator’s sign-in does not reset the count of wrong PINs', async () => {
  const { connectClient } = await launchTestPanel();
  await sendWrongPins(connectClient, 4);
  await connectClient();
  expect(await sendWrongPins(connectClient, 1)).toMatchObject([{ reason: 'locked' }]);
});

test('an expired token or a missing PIN costs no attempt', async () => {
  const { connectClient } = await launchTestPanel();
  expect(await getSignInOutcome(connectClient, { token: 'expired' })).toBe('signedOut');
  expect(await getSignInOutcome(connectClient, { cmd: 'start' })).toBe('pinRequired');
  expect(await sendWrongPins(connectClient, 1)).toMatchObject([{ attemptsLeft: 4 }]);
});

test('during the lock, an operator stays in and can resume', async () => {
  const { connectClient } = await launchTestPanel();
  const client = await connectClient();
  await sendWrongPins(connectClient, 5);
  expect(await client.sendRequest({ cmd: 'swap' })).toEqual({ type: 'result', ok: true });
  client.disconnect();
  expect(await getSignInOutcome(connectClient, { token: client.getLatest('signedIn').token })).toBe(
    'signedIn',
  );
});

test.each([
  ['changing the PIN', (remote) => remote.pin.savePin('1111')],
  [
    'switching the panel off and on',
    (remote) => remote.setEnabled(false).then(() => remote.setEnabled(true)),
  ],
])('%s signs everyone out and expires the token', async (_name, applyChange) => {
  const { connectClient, runtime } = await launchTestPanel();
  const client = await connectClient();
  await applyChange(runtime.remote);

  expect(client.getLatest()).toMatchObject({ type: 'refused', reason: 'signedOut' });
  expect(client.isClosed()).toBe(true);
  expect(await client.sendRequest({ cmd: 'mute' })).toMatchObject({ type: 'refused' });
  expect(await getSignInOutcome(connectClient, { token: client.getLatest('signedIn').token })).toBe(
    'signedOut',
  );
});

test('a full panel admits the next operator when one leaves', async () => {
  const { connectClient, runtime } = await launchTestPanel();
  const clients = await Promise.all(range(MAX_OPERATOR_COUNT).map(() => connectClient()));
  expect(await getSignInOutcome(connectClient)).toBe('tooManyOperators');
  clients[0].disconnect();
  expect(runtime.remote.operatorCount.getState()).toBe(MAX_OPERATOR_COUNT - 1);
  expect(await getSignInOutcome(connectClient)).toBe('signedIn');
});
