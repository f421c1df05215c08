import assert from "node:assert/strict";
import { test } from "node:test";
import { up } from "../../src/db/migrations/016-import-labels.js";
import { createTemplate } from "../../src/templates/service.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";
import { exported, upload } from "./register.js";

test("reports imported under the earlier labels get the present ones", async (t) => {
  const server = await startServer(t);
  const { admin, org } = await createPlant(server);
  const questions = [
    ["text", "Description"],
    ["text", "Category in the file"],
    ["severity", "Severity in the file"],
    ["area", "Work area in the file"],
  ].map(([kind, label]) => ({ kind, label, required: false }));
  const form = { title: "Imported report", category: "general", questions };
  await server.ctx.write(org.id, (tx) => createTemplate(tx, form, "import"));
  const query = { date: "d", category: "c", severity: "s", area: "a" };
  await upload(admin, "d,c,s,a\n2026-01-05,Near miss,Low,WORKSHOP", query);

  await up(server.ctx.db);
  const [row] = await exported(admin);
  assert.deepEqual(Object.entries(row).slice(-3), [
    ["Other category", "Near miss"],
    ["Severity as imported", "2"],
    ["Work area as imported", "Workshop"],
  ]);
});
