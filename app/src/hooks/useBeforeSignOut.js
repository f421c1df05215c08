import { useEffect, useEffectEvent } from "react";

const tasks = new Set();

/**
 * Runs `task({ deleting })` before a sign-out, while the session still works, or right after the
 * server has deleted the account. Its failure stops neither.
 */
export function useBeforeSignOut(task) {
  const latest = useEffectEvent(task);
  useEffect(() => {
    const run = async (details) => latest(details);
    tasks.add(run);
    return () => tasks.delete(run);
  }, []);
}

/** A function that runs the tasks registered now, even if their components unmount first. */
export function holdSignOutTasks() {
  const registered = [...tasks];
  return (details) => Promise.allSettled(registered.map((task) => task(details)));
}
