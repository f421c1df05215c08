import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { createPlant } from "../support/plant.js";
import { createClient, startServer } from "../support/server.js";

test("an app that is too old is told to update, and can still sign in and send its queue", async (t) => {
  const server = await startServer(t, { oldestApp: "1.10.0" });
  const plant = await createPlant(server);
  const { token, email } = plant.employee;
  const appOf = (version) => createClient(server.url, token, { "x-app-version": version });

  const old = appOf("1.9.3");
  const { status, body } = await old.send("GET", "/reports");
  assert.deepEqual([status, body.error.code], [426, "update_required"]);

  const { refreshToken } = await old.post("/auth/verify", { email, code: "000000" });
  await old.post("/auth/refresh", { refreshToken });
  const report = await plant.report(old);
  const create = { width: 4, height: 4, channels: 3, background: "teal" };
  const photo = await sharp({ create }).jpeg().toBuffer();
  await old.put(`/reports/${report.id}/photos/${randomUUID()}`, photo);

  for (const client of [appOf("1.10.0"), appOf("2.0.0"), plant.employee]) {
    assert.equal((await client.get(`/reports/${report.id}`)).photos.length, 1);
  }
});
