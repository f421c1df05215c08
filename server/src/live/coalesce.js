const GATHER_MS = 20;
const PAUSE_MS = 1000;

/**
 * Gathers signals and calls `send(resource, rooms)` once for each resource: almost at once when
 * things are quiet, and at most once a second however much is written.
 */
export function createCoalescer(send) {
  const pending = new Map();
  let timer = null;
  let stopped = false;

  function flush() {
    timer = pending.size > 0 && !stopped ? setTimeout(flush, PAUSE_MS) : null;
    for (const [resource, rooms] of pending) send(resource, [...rooms]);
    pending.clear();
  }

  return {
    add(rooms, resources) {
      if (stopped) return;
      for (const resource of resources) {
        if (!pending.has(resource)) pending.set(resource, new Set());
        for (const room of rooms) pending.get(resource).add(room);
      }
      timer ??= setTimeout(flush, GATHER_MS);
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      flush();
    },
  };
}
