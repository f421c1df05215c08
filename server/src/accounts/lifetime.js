/**
 * The latest end that something lasting `life` milliseconds can have. A later one was written while
 * the clock was ahead, and counts as past: otherwise a lock-out or a code would last until the
 * corrected clock caught up. The margin allows for processes whose clocks differ a little.
 */
export const latestEnd = (now, life) => now + 2 * life;

/** A condition on the `expiresAt` of a table whose rows last `life` milliseconds. */
export const stillLasts = (table, now, life) => (eb) =>
  eb.between(`${table}.expiresAt`, now + 1, latestEnd(now, life));
