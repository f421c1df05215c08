const GATHER_MS = 20;
const PAUSE_MS = 1000;

/**
 * Gathers signals and calls `send(resource, rooms)` once for each resource: almost at once when
 * things are quiet, and at most once a second however much is written.
 */
export function createCoalescer(send) {
  let pending = new Map();
  let timer = null;
  let stopped = false;
  let lastSent = -Infinity;

  function flush() {
    const gathered = pending;
    pending = new Map();
    timer = null;
    lastSent = performance.now();
    for (const [resource, rooms] of gathered) send(resource, [...rooms]);
  }

  return {
    add(rooms, resources) {
      if (stopped) return;
      for (const resource of resources) {
        if (!pending.has(resource)) pending.set(resource, new Set());
        for (const room of rooms) pending.get(resource).add(room);
      }
      timer ??= setTimeout(flush, Math.max(GATHER_MS, lastSent + PAUSE_MS - performance.now()));
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      flush();
    },
  };
}
