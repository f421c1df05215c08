import assert from "node:assert/strict";
import test from "node:test";
import { sql } from "kysely";
import { DAY, MINUTE } from "../../src/time.js";
import { askForCode, realPlant, refresh, statusOfMe, verify } from "./helpers.js";

test("an ended session stays ended when the clock is set back", async (t) => {
  const { server, plant } = await realPlant(t);
  const { employee, colleague, admin } = plant;
  const { email } = employee;
  await verify(server, { email, code: await askForCode(server, email), newPassword: "a new one!" });
  await admin.patch(`/users/${colleague.user.id}`, { active: false });
  await admin.patch(`/users/${colleague.user.id}`, { active: true });
  server.clock.advance(-2 * MINUTE);
  for (const { token, refreshToken } of [employee, colleague]) {
    assert.equal(await statusOfMe(server, token), 401);
    assert.equal((await refresh(server, refreshToken)).status, 401);
  }
  assert.equal(await statusOfMe(server, admin.token), 200);
});

test("a code that was refused as too old stays refused when the clock is set back", async (t) => {
  const { server, plant } = await realPlant(t);
  const body = {
    email: plant.employee.email,
    code: await askForCode(server, plant.employee.email),
  };
  server.clock.advance(11 * MINUTE);
  assert.equal((await verify(server, body)).status, 401);
  server.clock.advance(-2 * MINUTE);
  assert.equal((await verify(server, body)).status, 401);
});

test("a clock that was a month ahead leaves no lasting code, token or lock-out", async (t) => {
  const { server, plant } = await realPlant(t);
  const { email, refreshToken } = plant.employee;
  const password = "a long password";
  await plant.employee.put("/me/password", { password });
  server.clock.advance(80 * DAY);
  const { body: renewed } = await refresh(server, refreshToken);

  server.clock.advance(30 * DAY);
  await server.runJobs();
  const { body: early } = await refresh(server, renewed.refreshToken);
  const code = await askForCode(server, email);
  const guess = () => verify(server, { email, password: "a guess" });
  await Promise.all(Array.from({ length: 10 }, guess));
  assert.equal((await guess()).status, 429);
  server.clock.advance(-30 * DAY);

  assert.equal(await statusOfMe(server, early.accessToken), 401);
  assert.equal((await verify(server, { email, code })).status, 401);
  assert.equal((await verify(server, { email, password })).status, 200);
  for (const session of [early, plant.manager]) {
    assert.equal((await refresh(server, session.refreshToken)).status, 200);
  }
});

/** Makes every change to `sessions` fail, as a full disk does, and gives the way to undo that. */
async function refuseWrites({ db, config }) {
  const run = (text) => sql.raw(text).execute(db);
  if (config.database.url) {
    await run("alter table sessions add constraint full_disk check (false) not valid");
    return () => run("alter table sessions drop constraint full_disk");
  }
  await run("pragma query_only = on");
  return () => run("pragma query_only = off");
}

test("while nothing can be written, people stay signed in and go on reading", async (t) => {
  const { server, plant } = await realPlant(t, { logger: false });
  const allowWrites = await refuseWrites(server.ctx);
  let { refreshToken } = plant.employee;
  for (let turn = 0; turn < 6; turn += 1) {
    if (turn === 3) await allowWrites();
    server.clock.advance(20 * MINUTE);
    const { status, body } = await refresh(server, refreshToken);
    assert.equal(status, 200);
    assert.equal(await statusOfMe(server, body.accessToken), 200);
    assert.equal(body.refreshToken === refreshToken, turn < 3);
    ({ refreshToken } = body);
  }
});
