import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Gathers the items of one key that arrive while its last batch is being handled, so that they
 * share a transaction and its wait for the disk. `handle(key, items)` gives a result for each item;
 * a result that is an Error fails that item alone. If it throws, it must have changed nothing.
 */
export function createBatches(handle, largest) {
  const queues = new Map();

  async function resultsOf(key, items) {
    try {
      return await handle(key, items);
    } catch (error) {
      // If even an empty batch fails, no item is to blame, and trying each would only delay them.
      const anItemFails = items.length > 1 && (await handle(key, []).catch(() => null));
      if (!anItemFails) return items.map(() => error);
      const half = Math.ceil(items.length / 2);
      const first = await resultsOf(key, items.slice(0, half));
      return [...first, ...(await resultsOf(key, items.slice(half)))];
    }
  }

  async function drain(key, queue) {
    await nextTurn();
    while (queue.length > 0) {
      const batch = queue.splice(0, largest);
      const items = batch.map(({ item }) => item);
      const results = await resultsOf(key, items);
      batch.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
      await nextTurn();
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      if (!queues.has(key)) drain(key, queues.set(key, []).get(key));
      queues.get(key).push({ item, resolve, reject });
    });
}

/** Works through a long list a batch at a time, letting other requests in between, and joins the results. */
export async function inBatches(items, size, work) {
  const results = [];
  for (let start = 0; start < items.length; start += size) {
    results.push(...(await work(items.slice(start, start + size))));
    await nextTurn();
  }
  return results;
}
