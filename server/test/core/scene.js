import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { createPlant } from "../support/plant.js";
import { addChecklist } from "../checklists/support.js";
import { addPoster, enterAsGuest } from "../guests/support.js";

export const SECRET = "Warehouse secret";
const ACCIDENT = { type: "accident", occurredOn: "2026-03-02", injured: { person: SECRET } };

/** The people and records that the rows of the access table name. */
export async function createScene(server) {
  const plant = await createPlant(server);
  const { admin, supervisor, employee: author, otherEmployee: owner } = plant;
  const foreign = await createPlant(server, { domain: "south.example" });
  const trainingForm = await plant.addForm("Training", "training_need");
  const checklist = await addChecklist(plant);
  const create = { width: 8, height: 8, channels: 3, background: "red" };
  const picture = await sharp({ create }).jpeg().toBuffer();
  const newAction = { title: SECRET, ownerId: owner.user.id, dueDate: "2020-01-01" };
  const newSchedule = {
    templateId: plant.form.id,
    areaIds: [],
    rule: "weekly",
    weekday: 5,
    hourLocal: 9,
  };
  const idOf = async (reply) => (await reply).id;
  const newCourse = async (planner) => ({
    title: SECRET,
    date: "2026-03-01",
    ownerId: planner.user?.orgId === foreign.org.id ? planner.user.id : owner.user.id,
    reportIds: [await idOf(plant.report(author, { text: SECRET, template: trainingForm }))],
  });
  const newCover = () => ({
    userId: supervisor.user.id,
    coverId: plant.manager.user.id,
    from: "2020-01-01",
    to: "2099-01-01",
  });
  const withAction = (path, body) => async () =>
    supervisor.post(`/reports/${await make.report()}/${path}`, body);
  const planning = withAction("actions", newAction);
  const fixing = withAction("spot-fix", { title: SECRET });
  async function posting() {
    const given = { text: SECRET, confidential: true, area: plant.warehouse };
    const reportId = await idOf(plant.report(author, given));
    return supervisor.post("/board", { reportId, title: "Wet floor" });
  }

  /** Each gives the id of a new record. */
  const make = {
    anyId: randomUUID,
    month: () => "2026-03",
    document: () => "attendance",
    poster: () => addPoster(plant),
    area: () => plant.workshop.id,
    site: () => idOf(admin.post("/sites", { name: randomUUID() })),
    shift: () => idOf(admin.post("/shifts", { name: randomUUID() })),
    invitee: () =>
      idOf(admin.post("/users", { email: `${randomUUID()}@north.example`, role: "employee" })),
    form: () => idOf(plant.addForm("Spare", "general")),
    report: () => idOf(plant.report(author, { text: SECRET })),
    reviewed: () => idOf(withAction("status", { to: "in_review" })()),
    accident: async () =>
      idOf(supervisor.put(`/reports/${await make.report()}/incident`, ACCIDENT)),
    rejected: () => idOf(withAction("status", { to: "rejected", note: SECRET })()),
    forManagement: () => idOf(plant.report(author, { text: SECRET, managementOnly: true })),
    askedToPassOn: async () =>
      idOf(admin.post(`/reports/${await make.forManagement()}/pass-on/request`)),
    planned: async () => (await planning()).reportId,
    resolved: async () => (await fixing()).reportId,
    action: () => idOf(planning()),
    reportPhoto: async () =>
      idOf(author.put(`/reports/${await make.report()}/photos/${randomUUID()}`, picture)),
    actionPhoto: async () =>
      idOf(owner.put(`/actions/${await make.action()}/photos/${randomUUID()}`, picture)),
    course: async () => idOf(supervisor.post("/training/courses", await newCourse(supervisor))),
    entry: () => idOf(posting()),
    posted: async () => (await posting()).reportId,
    cover: () => idOf(admin.post("/covers", newCover())),
    schedule: () => idOf(admin.post("/schedules", newSchedule)),
    async reminder() {
      await make.schedule();
      await server.runJobs();
      const { items } = await author.get("/reminders");
      return items.find(({ templateId }) => templateId === plant.form.id).id;
    },
    failedCheck: () => idOf(checklist.check(author, { machine: randomUUID(), brakes: false })),
    async checkReminder() {
      const templateId = checklist.form.id;
      await admin.post("/schedules", { ...newSchedule, templateId });
      await server.runJobs();
      const { items } = await author.get("/reminders");
      return items.findLast((reminder) => reminder.templateId === templateId).id;
    },
    async imported() {
      const id = randomUUID();
      await admin.post(
        `/imports/reports?date=Date&importId=${id}`,
        Buffer.from("Date\n2026-01-20\n"),
      );
      return id;
    },
  };
  const newcomer = await server.signIn("newcomer@elsewhere.example");
  const people = {
    ...plant,
    author,
    owner,
    newcomer,
    visitor: await enterAsGuest(server, await addPoster(plant)),
    foreignAdmin: foreign.admin,
    guest: server.guest,
  };
  return {
    ...plant,
    people,
    make,
    picture,
    newAction,
    newSchedule,
    newCourse,
    newCover,
    checklist,
  };
}

/** Makes the record and the body that a row needs, and gives a function that sends its request. */
export async function prepareCall(scene, name, [route, , record, given]) {
  const caller = scene.people[name];
  const [method, pattern] = route.split(" ");
  const input = typeof given === "function" ? await given(scene, caller) : given;
  const path = pattern
    .replace(/{(id|key|month|document)}/, await scene.make[record]?.())
    .replace("{clientId}", randomUUID());
  if (method === "GET") return () => caller.send(method, `${path}?${new URLSearchParams(input)}`);
  return (headers) => caller.send(method, path, input, headers);
}
