import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocalNetworkPermission } from './local-network';

function createFixture(overrides = {}) {
  const state = { isAllowed: false, isActive: true, hasRequested: false, ...overrides };
  const probeAccess = vi.fn(async () => state.isAllowed);
  const permission = createLocalNetworkPermission({
    probeAccess,
    isAppActive: () => state.isActive,
    hasRequested: () => state.hasRequested,
    markRequested: () => {
      state.hasRequested = true;
    },
  });
  return { state, probeAccess, permission };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('reading the status before a request shows no prompt', async () => {
  const { probeAccess, permission } = createFixture();
  expect(await permission.getStatus()).toBe('undetermined');
  expect(probeAccess).not.toHaveBeenCalled();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a request waits for the answer (allowed: %s)', async (isAllowed, expected) => {
  const { state, permission } = createFixture();
  const status = permission.request().then(permission.getStatus);
  state.isActive = false;
  await vi.advanceTimersByTimeAsync(20_000);
  Object.assign(state, { isAllowed, isActive: true });
  await vi.runAllTimersAsync();
  expect(await status).toBe(expected);
});

test("a change in the system's settings shows in the status", async () => {
  const { state, permission } = createFixture({ hasRequested: true });
  expect(await permission.getStatus()).toBe('denied');
  state.isAllowed = true;
  expect(await permission.getStatus()).toBe('granted');
});
