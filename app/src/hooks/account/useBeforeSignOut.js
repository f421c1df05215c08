import { useEffect, useEffectEvent } from "react";

const tasks = new Set();

/** Runs `task({ deleting })` while the session still works. Its failure does not stop the sign-out. */
export function useBeforeSignOut(task) {
  const latest = useEffectEvent(task);
  useEffect(() => {
    const run = async (details) => latest(details);
    tasks.add(run);
    return () => tasks.delete(run);
  }, []);
}

export const runSignOutTasks = (details) =>
  Promise.allSettled([...tasks].map((task) => task(details)));
