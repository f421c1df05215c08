import { createClient } from "../support/server.js";

/** Switches guest reports on, and gives the key of a new poster. */
export async function addPoster({ admin, warehouse }, area = warehouse) {
  await admin.patch("/org", { guestReports: true });
  return (await admin.post("/posters", { areaId: area.id })).key;
}

export async function enterAsGuest({ url }, key) {
  const { accessToken, ...rest } = await createClient(url).post("/auth/guest", { key });
  return { ...createClient(url, accessToken), ...rest };
}

/** The routes that let this client past the guard, of those that need a token. */
export async function routesOpenTo(client) {
  const { paths } = await client.get("/openapi.json");
  const open = [];
  // Deletion ends the session, so it is tried last.
  const isDeletion = ([path]) => path === "/me/deletion";
  const inOrder = Object.entries(paths).sort((a, b) => isDeletion(a) - isDeletion(b));
  for (const [path, methods] of inOrder) {
    for (const [method, { security }] of Object.entries(methods)) {
      if (security.length === 0) continue;
      const verb = method.toUpperCase();
      const { status } = await client.send(verb, path.replace(/{\w+}/g, "unknown"));
      if (status !== 403) open.push(`${verb} ${path}`);
    }
  }
  return open.sort();
}
