import { randomBytes } from "node:crypto";
import { buildApp } from "../../src/app.js";
import { migratedDatabase } from "./databases.js";
import { exchange } from "./http.js";

export { administer, emptyDatabase, onPostgres, onSqlite } from "./databases.js";

/** A copied database has its original's secret, and no two installations may share one. */
const renewSecret = (db) =>
  db
    .updateTable("secrets")
    .set({ value: randomBytes(32).toString("base64url") })
    .execute();

/** A clock that runs with the real one until it is set; then it stands still between moves. */
function createClock(start) {
  let fixed = start && new Date(start).getTime();
  const now = () => fixed ?? Date.now();
  return {
    now,
    set: (time) => (fixed = new Date(time).getTime()),
    advance: (milliseconds) => (fixed = now() + milliseconds),
  };
}

/** Keeps the rate limit's minute from ending during a test, as it could on a busy machine. */
export const holdRateLimitClock = (test) =>
  test.mock.timers.enable({ apis: ["Date"], now: Date.now() });

const asHeaders = (fields) =>
  new Headers(
    Object.entries(fields).flatMap(([name, values]) => [values].flat().map((one) => [name, one])),
  );

/**
 * Calls the API as one person. `get`, `post`, `put`, `patch` and `delete` give the reply's body and
 * throw unless it is a success; `send` gives `{ status, body, headers }` whatever happens.
 */
export function createClient(url, token, defaultHeaders = {}) {
  async function send(method, path, body, headers) {
    const json = body !== undefined && !Buffer.isBuffer(body);
    const type = json ? "application/json" : "application/octet-stream";
    const reply = await exchange(url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": type }),
        ...defaultHeaders,
        ...headers,
      },
    });
    const isJson = reply.headers["content-type"]?.includes("json");
    return {
      status: reply.status,
      get headers() {
        return asHeaders(reply.headers);
      },
      body: isJson ? JSON.parse(reply.bytes) : reply.bytes,
    };
  }
  const succeeding = (method) => async (path, body, headers) => {
    const reply = await send(method, path, body, headers);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
  };
  const methods = ["get", "post", "put", "patch", "delete"];
  return {
    token,
    send,
    ...Object.fromEntries(methods.map((name) => [name, succeeding(name.toUpperCase())])),
  };
}

/** A client for whoever has this address and code, with their `user`, `email` and `refreshToken`. */
export async function signInWith(url, email, code) {
  const signedIn = await createClient(url).post("/auth/verify", { email, code });
  const { accessToken, refreshToken, user } = signedIn;
  return { ...createClient(url, accessToken), refreshToken, user, email };
}

/**
 * A real server on a free port: the stand-in unless `options` say otherwise. `at` sets its clock.
 * Jobs run only on `runJobs()`. Given a node:test context, it closes when that test ends.
 */
export async function startServer(test, { at, port = 0, ...options } = {}) {
  const own = options.database ? null : await migratedDatabase();
  const clock = createClock(at);
  const printed = [];
  const app = await buildApp({
    database: own?.database,
    standIn: true,
    // Real hashes and starting threads would take longer than the rest of a test.
    passwordCost: [2 ** 10, 8, 1],
    readerThreads: own ? 0 : undefined,
    logger: { level: "error" },
    now: clock.now,
    print: (line) => printed.push(line),
    ...options,
  });
  if (own) await renewSecret(app.ctx.db);
  const url = await app.listen({ port, host: "127.0.0.1" });
  app.ctx.config.publicUrl ??= url;
  const guest = createClient(url);

  async function signIn(email) {
    await guest.post("/auth/code", { email });
    const line = printed.findLast((text) => text.startsWith(`Sign-in code for ${email}:`));
    return signInWith(url, email, app.ctx.config.standIn ? "000000" : line.slice(-6));
  }

  let closed;
  async function shutDown() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await own?.drop();
  }
  const close = () => (closed ??= shutDown());
  test?.after(close);
  const { ctx } = app;
  return { app, ctx, url, clock, printed, guest, signIn, close, runJobs: ctx.jobs.runAll };
}
