import { expect, test } from 'vitest';
import { watchReading } from './readings';

function createFixture() {
  const fixture = { reads: [], values: [] };
  fixture.unsubscribe = watchReading(
    () => new Promise((resolve, reject) => fixture.reads.push({ resolve, reject })),
    (trigger) => {
      fixture.trigger = trigger;
      return [];
    },
    (value) => fixture.values.push(value),
  );
  return fixture;
}

const flushPromises = () => new Promise(setImmediate);

test('reports the first value, then only changes', async () => {
  const { reads, values, trigger } = createFixture();
  for (const levelPct of [80, 80, 79]) {
    reads.at(-1).resolve({ levelPct });
    await flushPromises();
    trigger();
  }
  expect(values).toEqual([{ levelPct: 80 }, { levelPct: 79 }]);
});

test('a slow read does not overwrite a newer one', async () => {
  const { reads, values, trigger } = createFixture();
  trigger();
  reads[1].resolve(90);
  reads[0].resolve(0);
  await flushPromises();
  expect(values).toEqual([90]);
});

test('a failed read is skipped', async () => {
  const { reads, values, trigger } = createFixture();
  reads[0].reject(new Error('no activity'));
  await flushPromises();
  trigger();
  reads[1].resolve(0);
  await flushPromises();
  expect(values).toEqual([0]);
});

test('nothing is reported after unsubscribing', async () => {
  const { reads, values, unsubscribe } = createFixture();
  unsubscribe();
  reads[0].resolve(0);
  await flushPromises();
  expect(values).toEqual([]);
});
