import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createEmulatedPath } from './emulated-path';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Transmits datagrams of 1000 bytes on the wire at time zero. */
function transmitBurst(datagramCount, overrides) {
  const conditions = {
    isCut: false,
    rateKbps: Number.POSITIVE_INFINITY,
    delayMs: 0,
    lossPct: 0,
    ...overrides,
  };
  const path = createEmulatedPath(() => conditions);
  const arrivalTimesMs = [];
  for (let index = 0; index < datagramCount; index++)
    path.transmit(972, () => arrivalTimesMs.push(performance.now()));
  return { conditions, arrivalTimesMs };
}

test('an ideal path delivers synchronously', () => {
  expect(transmitBurst(2).arrivalTimesMs).toEqual([0, 0]);
});

test('arrival follows the delay plus the serialization time', () => {
  const { arrivalTimesMs } = transmitBurst(3, { rateKbps: 800, delayMs: 25 });
  vi.runAllTimers();
  expect(arrivalTimesMs).toEqual([35, 45, 55]);
});

test('a full queue drops new datagrams', () => {
  const { arrivalTimesMs } = transmitBurst(500, { rateKbps: 800 });
  vi.runAllTimers();
  expect(arrivalTimesMs).toHaveLength(132);
});

test('a cut also loses the datagrams in flight', () => {
  const { conditions, arrivalTimesMs } = transmitBurst(3, { delayMs: 25 });
  conditions.isCut = true;
  vi.runAllTimers();
  expect(arrivalTimesMs).toEqual([]);
});
