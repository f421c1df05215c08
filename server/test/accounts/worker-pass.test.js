import assert from "node:assert/strict";
import test from "node:test";
import { createPlant } from "../support/plant.js";
import { createClient, startServer } from "../support/server.js";

const cookiesOf = ({ headers }) => ({
  cookie: headers
    .getSetCookie()
    .map((line) => line.split(";")[0])
    .join("; "),
});

test("a service worker's pass only sends, and asking for one never harms the page's session", async (t) => {
  const server = await startServer(t, { standIn: false, allowNewOrgs: true });
  const plant = await createPlant(server);
  const { email } = plant.employee;
  await server.guest.post("/auth/code", { email });
  const code = server.printed.at(-1).slice(-6);
  const post = (path, headers, body = {}) => server.guest.send("POST", path, body, headers);
  const first = cookiesOf(await post("/auth/verify", {}, { email, code, cookie: true }));

  const lent = await post("/auth/sending-pass", first);
  assert.equal(lent.body.userId, plant.employee.user.id);
  assert.deepEqual(lent.headers.getSetCookie(), []);
  const worker = createClient(server.url, lent.body.token);
  assert.equal((await plant.report(worker)).author.id, plant.employee.user.id);
  assert.equal((await worker.send("GET", "/reports")).status, 403);

  // A request that was held up on its way while the page renewed the session twice.
  const second = cookiesOf(await post("/auth/refresh", first));
  const third = cookiesOf(await post("/auth/refresh", second));
  assert.equal((await post("/auth/sending-pass", first)).status, 401);
  assert.equal((await post("/auth/refresh", third)).status, 200);

  const signedOutOffline = { cookie: third.cookie.split("; ")[0] };
  assert.equal((await post("/auth/sending-pass", signedOutOffline)).status, 401);
  await post("/auth/sign-out", third);
  assert.equal((await post("/auth/sending-pass", third)).status, 401);
  assert.equal((await worker.send("POST", "/reports", plant.submission())).status, 401);
});
