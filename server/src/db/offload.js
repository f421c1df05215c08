/**
 * Long reads run in a worker thread with its own connection, so that they never hold up a report.
 * `run(import.meta.url, "name", input)` calls that module's export `name(db, input)`; input and
 * result are plain data.
 */
export function createOffload(db, { database, readerThreads }) {
  // No other connection can see an in-memory database.
  if (readerThreads === 0 || (!database.url && !database.file)) {
    return {
      // The copies make it behave as a thread does.
      run: async (module, name, input) =>
        structuredClone(await (await import(module))[name](db, structuredClone(input))),
      close: async () => {},
    };
  }
  let pool;
  const start = async () => {
    const { Piscina } = await import("piscina");
    return new Piscina({
      filename: new URL("reader.js", import.meta.url).href,
      workerData: database,
      // A worker asleep in Atomics.wait would not notice that its connection has closed.
      atomics: "disabled",
      minThreads: 0,
      maxThreads: readerThreads,
      idleTimeout: 60_000,
    });
  };
  return {
    run: async (module, name, input) => (await (pool ??= start())).run({ module, name, input }),
    close: async () => (await pool)?.destroy(),
  };
}
