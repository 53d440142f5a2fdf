import { setImmediate } from 'node:timers/promises';

import { chunk } from 'es-toolkit';

/** How many items a long loop handles before it yields to the event loop. */
export const ITEMS_PER_TURN = 10;

/** Like `items.map`, but lets the event loop serve other requests meanwhile. */
export async function mapWithoutBlocking<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const itemChunk of chunk(items, ITEMS_PER_TURN)) {
    results.push(...itemChunk.map((item) => mapItem(item)));
    await setImmediate();
  }
  return results;
}
