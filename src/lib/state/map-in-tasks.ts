import { delay } from 'es-toolkit';

/** Maps each item in a task of its own, so that a tap on Privacy waits for one item at most. */
export async function mapInTasks<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0) await delay(0);
    results.push(await mapItem(item, index));
  }
  return results;
}
