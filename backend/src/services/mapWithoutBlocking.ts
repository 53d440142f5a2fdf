import { setImmediate } from 'node:timers/promises';

/** Like `items.map`, but yields to the event loop after each item, so other requests do not wait. */
export async function mapWithoutBlocking<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    await setImmediate();
  }
  return results;
}
