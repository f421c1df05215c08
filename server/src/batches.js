import { setImmediate as nextTurn } from "node:timers/promises";

/**
 * Gathers the items of one key that arrive while its last batch is being handled, so that they
 * share a transaction and its wait for the disk. `handle(key, items)` gives a result for each item;
 * a result that is an Error fails that item alone.
 */
export function createBatches(handle, largest) {
  const queues = new Map();

  async function drain(key, queue) {
    await nextTurn();
    while (queue.length > 0) {
      const batch = queue.splice(0, largest);
      const items = batch.map(({ item }) => item);
      const results = await handle(key, items).catch((error) => items.map(() => error));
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
