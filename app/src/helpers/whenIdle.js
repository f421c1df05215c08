const MOST_WAIT_MS = 2000;

/** Calls `work` once the app has drawn what it had to. Returns a function that cancels that. */
export function whenIdle(work) {
  // Safari has no idle callbacks.
  if (!globalThis.requestIdleCallback) {
    const timer = setTimeout(work, MOST_WAIT_MS / 4);
    return () => clearTimeout(timer);
  }
  const id = globalThis.requestIdleCallback(() => work(), { timeout: MOST_WAIT_MS });
  return () => globalThis.cancelIdleCallback(id);
}
