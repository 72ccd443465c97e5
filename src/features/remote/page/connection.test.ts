import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createPanelConnection, RECONNECT_DELAY_MS, SILENCE_TIMEOUT_MS, STALE_AFTER_MS } from './connection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function loadPage(entries = new Map()) {
  const sockets = [];
  const requests = [];
  const connection = createPanelConnection(
    () => {
      sockets.push({ send: (text) => requests.push(JSON.parse(text)), close: vi.fn() });
      return sockets.at(-1);
    },
    {
      getItem: (key) => entries.get(key) ?? null,
      setItem: (key, value) => entries.set(key, value),
      removeItem: (key) => entries.delete(key),
    },
  );
  const receiveMessage = (message) => sockets.at(-1).onmessage({ data: JSON.stringify(message) });
  function answerSignIn(message = { type: 'signedIn', token: 'token-1' }) {
    sockets.at(-1).onopen();
    receiveMessage(message);
  }
  const getPhase = () => connection.status.getState().phase;
  return { connection, entries, sockets, requests, receiveMessage, answerSignIn, getPhase };
}

function loadSignedInPage() {
  const page = loadPage();
  page.connection.signIn('1234');
  page.answerSignIn();
  return page;
}

test('a refused PIN is never sent again', () => {
  const { connection, sockets, answerSignIn } = loadPage();
  connection.signIn('0000');
  answerSignIn({ type: 'refused', reason: 'wrongPin' });
  sockets[0].onclose?.();
  vi.advanceTimersByTime(600_000);
  expect(sockets).toHaveLength(1);
  expect(connection.status.getState()).toMatchObject({ phase: 'signedOut', refusal: { reason: 'wrongPin' } });
});

test('an unanswered sign-in returns to the form', () => {
  const { connection } = loadPage();
  connection.signIn('1234');
  vi.advanceTimersByTime(SILENCE_TIMEOUT_MS);
  expect(connection.status.getState()).toEqual({ phase: 'signedOut', isUnreachable: true });
});

test('a dropped connection resumes with the token', () => {
  const { sockets, requests, answerSignIn, getPhase } = loadSignedInPage();
  sockets[0].onclose();
  expect(getPhase()).toBe('stale');
  vi.advanceTimersByTime(RECONNECT_DELAY_MS);
  answerSignIn();
  expect(requests).toEqual([{ pin: '1234' }, { token: 'token-1' }]);
  expect(getPhase()).toBe('connected');
});

test('a reloaded page resumes with the token', () => {
  const { requests, answerSignIn } = loadPage(loadSignedInPage().entries);
  answerSignIn();
  expect(requests).toEqual([{ token: 'token-1' }]);
});

test('silence marks the figures stale until the next message', () => {
  const { receiveMessage, getPhase } = loadSignedInPage();
  vi.advanceTimersByTime(STALE_AFTER_MS);
  expect(getPhase()).toBe('stale');
  receiveMessage({ type: 'stats' });
  expect(getPhase()).toBe('connected');
});

test('a silent socket is replaced', () => {
  const { sockets } = loadSignedInPage();
  vi.advanceTimersByTime(SILENCE_TIMEOUT_MS + RECONNECT_DELAY_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('no command is sent on a stale connection', () => {
  const { connection, requests } = loadSignedInPage();
  vi.advanceTimersByTime(STALE_AFTER_MS);
  connection.sendCommand({ cmd: 'start' });
  expect(requests).toEqual([{ pin: '1234' }]);
});

test('being signed out deletes the token', () => {
  const { entries, receiveMessage, getPhase } = loadSignedInPage();
  receiveMessage({ type: 'refused', reason: 'signedOut' });
  expect(getPhase()).toBe('signedOut');
  expect(entries.size).toBe(0);
});
