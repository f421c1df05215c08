import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import sharp from "sharp";
import { DAY } from "../../src/time.js";
import { createPlant } from "../support/plant.js";
import { createClient, startServer } from "../support/server.js";
import { routesOpenTo } from "./support.js";

const create = { width: 8, height: 8, channels: 3, background: "red" };
const picture = await sharp({ create }).jpeg().toBuffer();
const addPhoto = (sender, { id }) =>
  sender.send("PUT", `/reports/${id}/photos/${randomUUID()}`, picture);

test("a report entered on someone's behalf is theirs, and its timeline says who entered it", async (t) => {
  const plant = await createPlant(await startServer(t));
  const { supervisor, employee, manager } = plant;
  const body = plant.submission({ onBehalfOfId: employee.user.id });
  const entered = await supervisor.post("/reports", body);
  const again = await supervisor.send("POST", "/reports", body);
  assert.deepEqual([again.status, again.body], [200, entered]);
  assert.deepEqual([entered.clientId, entered.mine], [body.clientId, false]);
  assert.equal((await addPhoto(supervisor, entered)).status, 201);
  assert.equal((await addPhoto(manager, entered)).status, 403);

  const { author, mine, events, areaName } = await employee.get(`/reports/${entered.id}`);
  assert.deepEqual([author.displayName, mine, areaName], ["Elena Employee", true, "Warehouse"]);
  assert.deepEqual(
    [events[0].by.displayName, events[0].data],
    ["Sara Supervisor", { reason: "on_behalf" }],
  );
  const kindsFor = async (one) => (await one.get("/notifications")).items.map(({ kind }) => kind);
  assert.deepEqual([await kindsFor(employee), await kindsFor(supervisor)], [["on_behalf"], []]);
});

test("a hidden name stays hidden on a report that a supervisor entered", async (t) => {
  const plant = await createPlant(await startServer(t));
  const { supervisor, employee, warehouse: area } = plant;
  const given = { onBehalfOfId: employee.user.id, confidential: true, area };
  const { id } = await plant.report(supervisor, given);
  const seen = JSON.stringify(await plant.admin.get(`/reports/${id}`));
  assert.doesNotMatch(seen, RegExp(`Elena|${employee.user.id}`));
  assert.equal((await employee.get(`/reports/${id}`)).mine, true);
});

test("only those in charge of the area enter a report for a member of their organisation", async (t) => {
  const server = await startServer(t);
  const plant = await createPlant(server);
  const foreign = await createPlant(server, { domain: "south.example" });
  const { supervisor, employee, colleague, otherEmployee, manager } = plant;
  await plant.admin.patch(`/users/${colleague.user.id}`, { active: false });
  for (const [sender, { user }, expected] of [
    [employee, otherEmployee, 403],
    [supervisor, foreign.employee, 422],
    [supervisor, colleague, 422],
    [supervisor, otherEmployee, 422],
    [manager, otherEmployee, 201],
  ]) {
    const body = plant.submission({ onBehalfOfId: user.id });
    assert.equal((await sender.send("POST", "/reports", body)).status, expected);
  }
});

test("a sending pass outlives the sign-out, does nothing but send, and ends with the account's sessions", async (t) => {
  const server = await startServer(t, { standIn: false, at: "2026-03-05T15:00:00Z" });
  const plant = await createPlant(server);
  const { employee } = plant;
  const pass = createClient(server.url, (await employee.post("/me/sending-pass")).token);
  await server.guest.post("/auth/sign-out", { refreshToken: employee.refreshToken });
  assert.equal((await employee.send("GET", "/me")).status, 401);

  server.clock.advance(3 * DAY);
  const report = await plant.report(pass);
  assert.equal(report.authorId, employee.user.id);
  assert.equal((await addPhoto(pass, report)).status, 201);
  assert.deepEqual(await routesOpenTo(pass), [
    "POST /checks",
    "POST /reports",
    "PUT /checks/{id}/photos/{clientId}",
    "PUT /reports/{id}/photos/{clientId}",
  ]);

  const again = await server.signIn(employee.email);
  await again.put("/me/password", { password: "a long enough password" });
  assert.equal((await pass.send("POST", "/reports", plant.submission())).status, 401);
});
