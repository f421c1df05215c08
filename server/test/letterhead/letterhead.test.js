import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

const PATH = "/letterhead/documents/attendance";

test("a transparent logo is kept small and on white, for its own organisation only", async (t) => {
  const server = await startServer(t);
  const { admin, employee } = await createPlant(server);
  const other = await createPlant(server, { domain: "other.example" });
  const create = { width: 1800, height: 600, channels: 4, background: "transparent" };
  await admin.put("/letterhead/logo", await sharp({ create }).png().toBuffer());
  const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  assert.equal((await admin.send("PUT", "/letterhead/logo", drawing)).status, 422);

  const { logo } = await employee.get("/letterhead");
  const kept = sharp(Buffer.from(logo.replace("data:image/jpeg;base64,", ""), "base64"));
  const { data, info } = await kept.raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height, data[0]], [600, 200, 255]);
  assert.deepEqual(await other.admin.get("/letterhead"), { logo: null, documents: [] });

  await admin.send("DELETE", "/letterhead/logo");
  assert.equal((await employee.get("/letterhead")).logo, null);
});

test("a document's code and version change one at a time", async (t) => {
  const { admin } = await createPlant(await startServer(t));
  await admin.patch(PATH, { code: " SST-FO-012 " });
  await admin.patch(PATH, { version: "03" });
  assert.deepEqual((await admin.patch(PATH, {})).documents, [
    { document: "attendance", code: "SST-FO-012", version: "03" },
  ]);
  assert.equal((await admin.send("PATCH", PATH, { code: "x".repeat(31) })).status, 422);
});
