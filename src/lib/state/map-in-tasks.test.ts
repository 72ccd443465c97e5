import { expect, test } from 'vitest';
import { mapInTasks } from './map-in-tasks';

test('a pending task runs between two items', async () => {
  const calls = [];
  setTimeout(() => calls.push('tap'));
  await mapInTasks(['first', 'second'], (item) => calls.push(item));
  expect(calls).toEqual(['first', 'tap', 'second']);
});
