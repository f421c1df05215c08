import { randomUUID } from "node:crypto";
import pg from "pg";
import { buildApp } from "../../src/app.js";

/** The options of a test that needs PostgreSQL. */
export const onPostgres = {
  skip: !process.env.TEST_DATABASE_URL && "NOT RUN: it needs TEST_DATABASE_URL",
};

/** Runs one statement on the PostgreSQL that TEST_DATABASE_URL names. */
export async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or a new one on the PostgreSQL that TEST_DATABASE_URL names. */
export async function emptyDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { database: {}, drop: async () => {} };
  const name = `osr_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  await administer(`alter database ${name} set synchronous_commit = off`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { database: { url }, drop: () => administer(`drop database ${name} with (force)`) };
}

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

/**
 * Calls the API as one person. `get`, `post`, `put`, `patch` and `delete` give the reply's body and
 * throw unless it is a success; `send` gives `{ status, body, headers }` whatever happens.
 */
export function createClient(url, token, defaultHeaders = {}) {
  async function send(method, path, body, headers) {
    const json = body !== undefined && !Buffer.isBuffer(body);
    const type = json ? "application/json" : "application/octet-stream";
    const reply = await fetch(url + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": type }),
        ...defaultHeaders,
        ...headers,
      },
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const isJson = reply.headers.get("content-type")?.includes("json");
    return {
      status: reply.status,
      headers: reply.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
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
  const own = options.database ? null : await emptyDatabase();
  const clock = createClock(at);
  const printed = [];
  const app = await buildApp({
    database: own?.database,
    standIn: true,
    logger: { level: "error" },
    now: clock.now,
    print: (line) => printed.push(line),
    ...options,
  });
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
