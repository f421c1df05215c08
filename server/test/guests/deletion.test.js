import assert from "node:assert/strict";
import { test } from "node:test";
import { startPlant } from "../triage/support.js";
import { addPoster, enterAsGuest } from "./support.js";

const NAME = { guestName: "Ana Ruiz", guestCompany: "Acme" };

async function start(t) {
  const plant = await startPlant(t, { standIn: false });
  const key = await addPoster(plant);
  return { ...plant, enter: () => enterAsGuest(plant.server, key) };
}

test("a guest's deletion erases their name from every report, and ends their session", async (t) => {
  const { server, enter, report, move, supervisor, manager } = await start(t);
  const [guest, other] = [await enter(), await enter()];
  const rejected = await report(guest, NAME);
  await move(supervisor, rejected, { to: "rejected", note: "Not ours" });
  await guest.post(`/reports/${rejected.id}/appeal`, { note: "It is" });
  await report(other, { guestName: "Luis Mora" });
  const namesVersion = async () => (await manager.get("/me")).org.namesVersion;
  const before = await namesVersion();

  await guest.post("/me/deletion");
  const { items } = await manager.get("/reports");
  assert.deepEqual(items.map(({ author }) => author.displayName).sort(), [
    "Guest",
    "Guest",
    "Luis Mora (guest)",
  ]);
  assert.doesNotMatch(String(await manager.get("/exports/reports.csv")), /Ana|Acme/);
  assert.equal(await namesVersion(), before + 1, "apps drop the name that they have kept");
  const { refreshToken } = guest;
  assert.equal((await guest.send("GET", "/reports")).status, 401);
  assert.equal((await server.guest.send("POST", "/auth/refresh", { refreshToken })).status, 401);
});

test("a guest's deletion does not point at the reports on which they gave no name", async (t) => {
  const { enter, report, resolve, read, manager } = await start(t);
  const guest = await enter();
  await report(guest, NAME);
  const unnamed = await report(guest);
  await resolve(unnamed);
  const before = await read(manager, unnamed);
  await guest.post("/me/deletion");
  assert.deepEqual(await read(manager, unnamed), before);
});

test("a guest's deletion erases answers that were sealed because their form became sensitive", async (t) => {
  const { enter, report, read, admin, manager, form } = await start(t);
  const guest = await enter();
  await admin.put("/privacy-notice", { text: "We look after your data." });
  await admin.put(`/templates/${form.id}`, { ...form, sensitive: true });
  const sealed = await report(guest);
  assert.equal((await read(manager, sealed)).disclosure.state, "held");
  await guest.post("/me/deletion");
  const { disclosure, answers } = await read(manager, sealed);
  assert.deepEqual([disclosure.state, answers], ["erased", []]);
});
