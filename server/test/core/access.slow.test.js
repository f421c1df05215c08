import assert from "node:assert/strict";
import { test } from "node:test";
import { startServer } from "../support/server.js";
import { MEMBERS, OUTSIDERS, PUBLIC, TABLE } from "./access-table.js";
import { createScene, prepareCall, SECRET } from "./scene.js";

const STATUSES = { ok: "2xx", hidden: 404, conflict: 409, invalid: 422 };

test("every route, as each role, from another area, another organisation and signed out", async (t) => {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z", rateLimit: false });
  const scene = await createScene(server);

  await t.test("the table names every route", async () => {
    const { paths } = await server.guest.get("/openapi.json");
    const served = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    const listed = new Set([...PUBLIC, ...TABLE.map(([route]) => route.split("?")[0])]);
    assert.deepEqual([...listed].sort(), served.sort());
  });

  for (const row of TABLE) {
    const [route, who] = row;
    await t.test(route, async () => {
      const expected = {};
      const seen = {};
      for (const name of ["guest", ...MEMBERS, "newcomer"]) {
        const outcome = Object.keys(who).find((key) => who[key].includes(name));
        expected[name] = name === "guest" ? 401 : (STATUSES[outcome] ?? 403);
        const send = await prepareCall(scene, name, row);
        const { status, body } = await send();
        seen[name] = status < 300 ? "2xx" : status;
        const reply = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body);
        if (OUTSIDERS.includes(name)) assert.ok(!reply.includes(SECRET), `${name} reads ${reply}`);
        if (name === "foreignAdmin")
          assert.doesNotMatch(
            reply,
            RegExp(`north\\.example|${scene.org.id}|${scene.warehouse.id}`),
          );
      }
      assert.deepEqual(seen, expected);
    });
  }
});
