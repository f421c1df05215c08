import { fork } from "node:child_process";
import { once } from "node:events";

const running = new Set();

afterEach(() => Promise.all([...running].map((close) => close())));

/**
 * A real stand-in server in a process of its own, ended with the test. It has `url`, `clock`,
 * `guest`, `signIn`, `runJobs`, `printed()` and `createPlant()` as in server/test/support, except
 * that every function, at any depth, returns a promise. After `breakDatabase()` every signed-in
 * request fails.
 */
export async function startServer(options = {}) {
  const child = fork(`${__dirname}/serverProcess.mjs`, { execArgv: [] });
  const exited = once(child, "exit");
  const waiting = [];

  function remoteFunction(remote) {
    const call = (...args) =>
      new Promise((resolve, reject) => {
        const id = waiting.push({ resolve, reject }) - 1;
        child.send(JSON.stringify({ id, call, args }));
      });
    call.toJSON = () => ({ remote });
    return call;
  }

  child.on("message", (message) => {
    const { id, result, failure } = JSON.parse(message, (key, value) =>
      value?.remote === undefined ? value : remoteFunction(value.remote),
    );
    if (failure) waiting[id].reject(new Error(failure));
    else waiting[id].resolve(result);
  });
  exited.then(() => waiting.forEach(({ reject }) => reject(new Error("The server has ended"))));

  async function close() {
    running.delete(close);
    child.kill();
    await exited;
  }
  running.add(close);
  return { ...(await remoteFunction(0)(options)), close };
}
