import { randomUUID } from "node:crypto";

const QUESTIONS = [
  { kind: "text", label: "What did you see?", required: true },
  { kind: "severity", label: "How serious is it?", required: true },
  { kind: "area", label: "Work area", required: false },
  { kind: "yes_no", label: "Is anyone in danger now?", required: false, meaning: "danger_now" },
];

/**
 * An invented organisation, made through the API. `supervisor`, `employee` and `colleague` belong
 * to Warehouse; `otherSupervisor` and `otherEmployee` to Workshop.
 */
export async function createPlant(
  server,
  { domain = "north.example", timezone = "America/Bogota" } = {},
) {
  const founder = await server.signIn(`admin@${domain}`);
  const { org, area: warehouse } = await founder.post("/orgs", {
    name: "Plant North",
    country: "CO",
    firstArea: "Warehouse",
    timezone,
  });
  const admin = { ...founder, user: (await founder.get("/me")).user };
  const workshop = await admin.post("/areas", { name: "Workshop" });

  async function invite(name, role, areas, displayName = name) {
    const email = `${name}@${domain}`;
    await admin.post("/users", { email, role, displayName, areaIds: areas.map(({ id }) => id) });
    return server.signIn(email);
  }

  const addForm = (title, category) =>
    admin.post("/templates", { title, category, questions: QUESTIONS });
  const form = await addForm("Unsafe condition", "unsafe_condition");

  /** A body for POST /reports on `form`, or on another `template` from `addForm`. */
  function submission(given = {}) {
    const {
      template = form,
      text = "Oil on the floor",
      severity = 3,
      area,
      danger,
      ...rest
    } = given;
    return {
      clientId: randomUUID(),
      templateId: template.id,
      templateVersion: template.version,
      answers: [text, severity, area?.id, danger]
        .map((value, index) => ({ questionId: template.questions[index].id, value }))
        .filter(({ value }) => value !== undefined),
      ...rest,
    };
  }

  return {
    org,
    warehouse,
    workshop,
    form,
    admin,
    manager: await invite("manager", "manager", [], "Marta Manager"),
    supervisor: await invite("supervisor", "supervisor", [warehouse], "Sara Supervisor"),
    otherSupervisor: await invite("supervisor2", "supervisor", [workshop], "Simon Supervisor"),
    employee: await invite("employee", "employee", [warehouse], "Elena Employee"),
    colleague: await invite("colleague", "employee", [warehouse], "Carlos Colleague"),
    otherEmployee: await invite("employee2", "employee", [workshop], "Esteban Employee"),
    invite,
    addForm,
    submission,
    report: (author, given) => author.post("/reports", submission(given)),
  };
}
