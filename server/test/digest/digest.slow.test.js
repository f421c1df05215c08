import assert from "node:assert/strict";
import test from "node:test";
import { startMailServer } from "../mail/smtp.js";
import { march, MONDAY } from "../reminders/friday.js";
import { createPlant } from "../support/plant.js";
import { startServer } from "../support/server.js";

async function setUp(t) {
  const mail = await startMailServer(t);
  const server = await startServer(t, { smtpUrl: mail.url, at: MONDAY });
  const plant = await createPlant(server);

  /** The digests that go out at this time, by the first part of each address. */
  async function digestsAt(time) {
    server.clock.set(time);
    await server.runJobs();
    await server.runJobs();
    const digests = mail.inbox.splice(0).filter(({ text }) => text.includes("/digest/"));
    const byName = Object.fromEntries(digests.map(({ to, text }) => [to.split("@")[0], text]));
    assert.equal(Object.keys(byName).length, digests.length);
    return byName;
  }
  return { mail, server, plant, digestsAt };
}

const linesOf = (digests) =>
  Object.fromEntries(Object.entries(digests).map(([to, text]) => [to, text.match(/^\d.*(?=:)/gm)]));
const linkIn = (text) => text.match(/\/digest\/\S+/)[0];

test("each person is told once a morning of what they own or handle, and of nothing else", async (t) => {
  const { plant, digestsAt } = await setUp(t);
  const { employee, colleague, supervisor } = plant;
  assert.deepEqual(await digestsAt(march(2, "07:00")), {});

  await plant.report(employee, { severity: 1, text: "Secret words" });
  await plant.report(employee, { severity: 1, danger: true });
  await plant.report(employee, { severity: 1, managementOnly: true });
  const { id } = await plant.report(employee);
  for (const day of ["02", "03", "04", "05"]) {
    const action = { title: "Secret fix", ownerId: colleague.user.id, dueDate: `2027-03-${day}` };
    await supervisor.post(`/reports/${id}/actions`, action);
  }
  assert.deepEqual(await digestsAt(march(2, "08:00")), {});
  assert.deepEqual(await digestsAt(march(3, "06:59")), {});

  const digests = await digestsAt(march(3, "07:00"));
  const [late, overdue] = [
    "1 report is past its response time",
    "1 action of someone else's is overdue",
  ];
  assert.deepEqual(linesOf(digests), {
    admin: [late, "2 new reports are waiting for review", overdue],
    manager: [late, "2 new reports are waiting for review", overdue],
    supervisor: [late, "1 new report is waiting for review", overdue],
    colleague: ["1 action of yours is overdue", "2 actions of yours are due today or tomorrow"],
  });
  assert.doesNotMatch(JSON.stringify(digests), /Secret|Elena|{{/);
  assert.deepEqual(await digestsAt(march(3, "07:01")), {});
  assert.deepEqual(await digestsAt(march(4, "12:00")), {}, "the morning was missed");
});

test("it follows the person's language and switches, and passes over whoever has not signed in", async (t) => {
  const { plant, digestsAt } = await setUp(t);
  const invited = { email: "typo@north.example", role: "manager", areaIds: [] };
  await plant.admin.post("/users", invited);
  await plant.report(plant.employee, { severity: 1 });
  await plant.supervisor.patch("/me", { language: "es" });
  await plant.manager.patch("/me", { pushEnabled: false });
  assert.equal((await plant.admin.patch("/me", { digestEnabled: false })).digestEnabled, false);
  assert.deepEqual(linesOf(await digestsAt(march(2, "11:59"))), {
    supervisor: ["1 reporte nuevo espera revisión"],
  });
});

test("someone who covers for a colleague is told of that colleague's area", async (t) => {
  const { plant, digestsAt } = await setUp(t);
  const cover = { userId: plant.supervisor.user.id, coverId: plant.otherSupervisor.user.id };
  await plant.manager.post("/covers", { ...cover, from: "2027-03-02", to: "2027-03-02" });
  await plant.report(plant.employee, { severity: 1 });
  assert.match((await digestsAt(march(2, "07:00"))).supervisor2, /1 new report/);
  assert.equal((await digestsAt(march(3, "07:00"))).supervisor2, undefined);
});

test("its link turns it off with no sign-in, but not when a mail filter merely opens it", async (t) => {
  const { server, plant, digestsAt } = await setUp(t);
  const isOn = async () => (await plant.supervisor.get("/me")).digestEnabled;
  await plant.report(plant.employee);
  const link = linkIn((await digestsAt(march(2, "07:00"))).supervisor);
  await server.guest.get(link);
  assert.equal(await isOn(), true);

  const others = link.replace(plant.supervisor.user.id, plant.manager.user.id);
  assert.equal((await server.guest.send("POST", others)).status, 404);

  const oneClick = new FormData();
  oneClick.set("List-Unsubscribe", "One-Click");
  assert.equal((await fetch(server.url + link, { method: "POST", body: oneClick })).status, 200);
  assert.equal(await isOn(), false);
  assert.deepEqual(Object.keys(await digestsAt(march(3, "07:00"))).sort(), ["admin", "manager"]);

  await server.guest.post(`${link}?to=on`);
  assert.equal(await isOn(), true);
});
