import { randomUUID } from "node:crypto";

export const WORST = { deficiency: "very_high", exposure: "continuous", consequence: "death" };
export const HIGH = { deficiency: "high", exposure: "frequent", consequence: "time_off" };
export const LOW = { ...HIGH, deficiency: "low" };

export const assess = (handler, { id }, factors) => handler.put(`/reports/${id}/risk`, factors);

/** An invented hazard on the ready-made form, taken from its report to its remaining risk. */
export async function reportGuard({ admin, manager, employee }, language = "en") {
  const form = await admin.post("/templates/starters", { starter: "hazard", language });
  const typed = { summary: "The saw has no guard", task: "Cutting boards" };
  const chosen = { hazard_class: 0, exposure: 1, consequence: 2, people_exposed: 1, controls: 1 };
  const answers = form.questions.map(({ id, kind, meaning, options, showIf }) => ({
    questionId: id,
    value: typed[meaning] ?? options?.[chosen[meaning]] ?? (showIf && kind === "text" && "Gloves"),
  }));
  const report = await employee.post("/reports", {
    clientId: randomUUID(),
    templateId: form.id,
    templateVersion: form.version,
    answers: answers.filter(({ value }) => value),
  });
  await assess(manager, report, HIGH);
  const actions = [];
  for (const [title, controlLevel] of [
    ["Buy another saw", "substitution"],
    ["Fit a guard", "engineering"],
    ["Fit a stop button", "engineering"],
    ["Tell the shift"],
  ]) {
    const action = { title, controlLevel, ownerId: manager.user.id, dueDate: "2026-07-01" };
    actions.push(await manager.post(`/reports/${report.id}/actions`, action));
  }
  const [dropped, ...done] = actions.map(({ id }) => `/actions/${id}`);
  await manager.patch(dropped, { status: "cancelled", reason: "Too costly" });
  for (const path of done) await manager.patch(path, { status: "done", doneNote: "Done" });
  const left = { ...HIGH, deficiency: "medium", exposure: "sporadic" };
  await manager.put(`/reports/${report.id}/remaining-risk`, left);
}
