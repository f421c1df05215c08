import assert from "node:assert/strict";
import { test } from "node:test";
import { TABLE } from "../core/access-table.js";
import { createScene, prepareCall } from "../core/scene.js";
import { startServer } from "../support/server.js";

const ON_A_RECORD = /\/(reports|actions|photos|training\/courses)\/\{id\}/;
// Whoever records a course's attendance looks through its members, so that is part of acting.
// A report's standing with the board is for its author and handlers.
const READS = /^GET (?!.*\/(members|board)$)/;

test("a committee member, who sees every area but handles none of it", async (t) => {
  const server = await startServer(t, { at: "2026-03-05T15:00:00Z", rateLimit: false });
  const scene = await createScene(server);
  // An employee, and a supervisor whose own area is another.
  const readers = ["colleague", "otherSupervisor"];
  for (const name of readers) {
    await scene.admin.patch(`/users/${scene.people[name].user.id}`, { committee: true });
  }

  await t.test(
    "every route on a record names its verb, and no write needs only sight",
    async () => {
      const { paths } = await server.guest.get("/openapi.json");
      const onRecords = Object.entries(paths).filter(([path]) => ON_A_RECORD.test(path));
      assert.ok(onRecords.length > 10);
      for (const [path, methods] of onRecords) {
        for (const [method, { "x-needs": needs }] of Object.entries(methods)) {
          assert.ok(needs, `${method} ${path} has no config.needs`);
          assert.ok(
            method === "get" || !needs.endsWith(".read"),
            `${method} ${path} needs ${needs}`,
          );
        }
      }
    },
  );

  const rows = TABLE.filter(
    ([route]) => ON_A_RECORD.test(route) || route === "POST /training/courses",
  );
  for (const row of rows) {
    // Sight of every area stops at what is kept from the area's own supervisor.
    const refusal = row[1].hidden?.includes("supervisor") ? 404 : 403;
    const expected = READS.test(row[0]) ? 200 : refusal;
    await t.test(`gets ${expected} from ${row[0]}`, async () => {
      for (const name of readers) {
        const send = await prepareCall(scene, name, row);
        assert.equal((await send()).status, expected, name);
      }
    });
  }

  await t.test("is offered no step, and cannot tie a new report to another's", async () => {
    const [reportId, courseId] = [await scene.make.planned(), await scene.make.course()];
    const resolvedId = await scene.make.resolved();
    for (const name of readers) {
      const reader = scene.people[name];
      const { steps, handled, actions } = await reader.get(`/reports/${reportId}`);
      assert.deepEqual([steps, handled], [[], false]);
      for (const record of [actions[0], await reader.get(`/training/courses/${courseId}`)]) {
        assert.deepEqual([record.canEdit, record.canFinish], [false, false]);
      }
      await reader.send("POST", "/reports", scene.submission({ followUpOfId: resolvedId }));
      assert.deepEqual((await scene.manager.get(`/reports/${resolvedId}`)).links, []);
    }
  });
});
