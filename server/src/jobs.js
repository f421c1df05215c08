/** Work that repeats. A job keeps its state in the database, so any process may run it. */
export function createJobs(log) {
  const jobs = new Map();
  const timers = [];

  /** Runs after the run under way, if any; several calls meanwhile make one more run. */
  function run(name) {
    const job = jobs.get(name);
    job.next ??= job.current.then(() => {
      job.next = null;
      return job.work();
    });
    job.current = job.next.catch(() => {});
    return job.next;
  }

  function wake(name) {
    if (timers.length > 0) run(name).catch((error) => log.error({ job: name }, error.stack));
  }

  return {
    add: (name, everyMs, work) => jobs.set(name, { everyMs, work, current: Promise.resolve() }),
    /** Runs a job soon, if jobs have been started. */
    wake,
    async runAll() {
      for (const name of jobs.keys()) await run(name);
    },
    start() {
      for (const [name, { everyMs }] of jobs) {
        timers.push(setInterval(wake, everyMs, name).unref());
        wake(name);
      }
    },
    async stop() {
      timers.splice(0).forEach(clearInterval);
      await Promise.all([...jobs.values()].map((job) => job.current));
    },
  };
}
