import { randomUUID } from "node:crypto";

const QUESTIONS = {
  machine: { kind: "text", label: "Which forklift?", meaning: "spot" },
  brakes: { kind: "yes_no", label: "Do the brakes work?", passValues: [true], failSeverity: 4 },
  oil: {
    ...{ kind: "choice", label: "Oil", options: ["Full", "Low", "Leaking"] },
    ...{ passValues: ["Full"], failSeverity: 2 },
  },
  pressure: {
    ...{ kind: "text", label: "Tyre pressure", format: "number", unit: "psi" },
    ...{ passMin: 90, passMax: 110 },
  },
  serviced: { kind: "text", label: "Last service", format: "date" },
  remark: { kind: "text", label: "Remarks" },
  danger: { kind: "yes_no", label: "Is anyone in danger?", meaning: "danger_now" },
};

const FINE = { brakes: true, oil: "Full", pressure: "100" };

/**
 * Adds a forklift checklist. `body(answers, rest)` is a submission whose answers are fine but for
 * those given by name, and `check(person, answers, rest)` stores it.
 */
export async function addChecklist({ admin }, fields) {
  const form = await admin.post("/templates", {
    ...{ title: "Forklift check", category: "general", questions: Object.values(QUESTIONS) },
    ...fields,
  });
  const ids = Object.fromEntries(
    Object.keys(QUESTIONS).map((name, place) => [name, form.questions[place].id]),
  );
  const body = (answers, rest) => ({
    clientId: randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    answers: Object.entries({ ...FINE, ...answers }).map(([name, value]) => ({
      questionId: ids[name],
      value,
    })),
    ...rest,
  });
  const check = (person, ...given) => person.post("/checks", body(...given));
  return { form, ids, body, check };
}
