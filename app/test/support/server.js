import { fork } from "node:child_process";
import { once } from "node:events";

/** One process holds all the servers of a test file, since starting it is what takes time. */
function startProcess() {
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

  return { start: remoteFunction(0), end: () => child.kill() && exited };
}

let serverProcess;
const servers = [];

afterEach(() => Promise.all(servers.splice(0).map(({ close }) => close())));
afterAll(() => serverProcess?.end());

/**
 * A real stand-in server in another process, closed with the test. It has `url`, `clock`, `guest`,
 * `signIn`, `runJobs`, `close`, `printed()` and `createPlant()` as in server/test/support, except
 * that every function, at any depth, returns a promise. After `breakDatabase()` every signed-in
 * request fails.
 */
export async function startServer(options = {}) {
  const server = await (serverProcess ??= startProcess()).start(options);
  servers.push(server);
  return server;
}
