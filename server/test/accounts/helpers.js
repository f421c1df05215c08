import { join } from "node:path";
import { createPlant } from "../support/plant.js";
import { temporaryFolder } from "../support/process.js";
import { createClient, emptyDatabase, startServer } from "../support/server.js";

/** A plant on a server with real codes and tokens, whose clock stands still until it is moved. */
export async function realPlant(t, options) {
  const server = await startServer(t, { standIn: false, at: "2027-03-01T12:00:00Z", ...options });
  return { server, plant: await createPlant(server) };
}

export async function askForCode(server, email) {
  await server.guest.post("/auth/code", { email });
  return server.printed.at(-1).split(": ")[1];
}

export const otherThan = (code) => (code === "111111" ? "222222" : "111111");

export const verify = (server, body) => server.guest.send("POST", "/auth/verify", body);

export const refresh = (server, refreshToken) =>
  server.guest.send("POST", "/auth/refresh", { refreshToken });

export const statusOfMe = async (server, token) =>
  (await createClient(server.url, token).send("GET", "/me")).status;

/**
 * Gives `start(options)`, which starts a server on one lasting database each time it is called, as
 * a restart or a second process would.
 */
export async function lastingDatabase(t, common) {
  const empty = await emptyDatabase();
  const database = empty.database.url ? empty.database : { file: join(temporaryFolder(), "db") };
  const servers = [];
  t.after(async () => {
    for (const server of servers) await server.close();
    await empty.drop();
  });
  return async (options) => {
    servers.push(await startServer(null, { database, ...common, ...options }));
    return servers.at(-1);
  };
}

export const WORKER_PASSWORD = "tres tristes tigres";

/** A client for whoever activates with `body`, with their `user` and `refreshToken`. */
export async function activateWith(server, body) {
  const request = { newPassword: WORKER_PASSWORD, ...body };
  const { accessToken, ...rest } = await server.guest.post("/auth/verify", request);
  return { ...createClient(server.url, accessToken), ...rest };
}

/** Enrols someone by worker id and activates them. `reset()` does so again with a new code. */
export async function hireWorker(server, admin, person) {
  const { id, workerId, activationCode } = await admin.post("/users", person);
  async function reset() {
    const { activationCode } = await admin.post(`/users/${id}/activation`);
    return activateWith(server, { workerId, activationCode });
  }
  return { ...(await activateWith(server, { workerId, activationCode })), workerId, reset };
}
