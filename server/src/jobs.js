import { MINUTE } from "./time.js";

const CLOCK_JUMP = MINUTE;
const SETTLING_TIME = 2 * MINUTE;

/** Gives a function that says whether `now` has lately kept pace with the time that really passed. */
function watchClock(now) {
  let offset = now() - performance.now();
  let jumpedAt = -Infinity;
  return () => {
    const elapsed = performance.now();
    if (Math.abs(now() - elapsed - offset) > CLOCK_JUMP) jumpedAt = elapsed;
    offset = now() - elapsed;
    return elapsed - jumpedAt >= SETTLING_TIME;
  };
}

/**
 * Work that repeats. A job keeps its state in the database, so any process may run it.
 *
 * A clock that jumps may be wrong and about to be corrected, and what a job escalates or deletes
 * meanwhile cannot be taken back. So jobs wait until the clock has settled. One that must not wait
 * is added with `onAnyClock`, and has to recover from a wrong time by itself.
 */
export function createJobs(log, now) {
  const jobs = new Map();
  const timers = [];
  const stopping = new AbortController();
  let clockIsSettled = () => true;

  /** Runs after the run under way, if any; several calls meanwhile make one more run. */
  function run(name) {
    const job = jobs.get(name);
    job.next ??= job.current.then(() => {
      job.next = null;
      return job.work(stopping.signal);
    });
    job.current = job.next.catch(() => {});
    return job.next;
  }

  function wake(name) {
    if (timers.length === 0 || !(clockIsSettled() || jobs.get(name).onAnyClock)) return;
    run(name).catch((error) => log.error({ job: name }, error.stack));
  }

  return {
    add: (name, everyMs, work, { onAnyClock = false } = {}) =>
      jobs.set(name, { everyMs, work, onAnyClock, current: Promise.resolve() }),
    clockIsSettled: () => clockIsSettled(),
    /** Runs a job soon, if jobs have been started. */
    wake,
    async runAll() {
      for (const name of jobs.keys()) await run(name);
    },
    start() {
      clockIsSettled = watchClock(now);
      for (const [name, { everyMs }] of jobs) {
        timers.push(setInterval(wake, everyMs, name).unref());
        wake(name);
      }
    },
    /** Waits for the runs under way. A long one can end early by the signal that `work` is given. */
    async stop() {
      stopping.abort();
      timers.splice(0).forEach(clearInterval);
      await Promise.all([...jobs.values()].map((job) => job.current));
    },
  };
}
