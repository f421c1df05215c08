import { startPlant } from "../triage/support.js";

/** A plant in Bogotá, on Saturday 21 March 2026 unless `at` says otherwise. */
export async function startWithEvents(t, at = "2026-03-21T15:00:00Z") {
  const plant = await startPlant(t, { at });
  const injuryForm = await plant.admin.post("/templates", {
    title: "Incident",
    category: "incident",
    questions: [{ kind: "yes_no", label: "Was anyone hurt?", meaning: "hurt" }],
  });
  return {
    ...plant,
    reportInjury: (given) =>
      plant.employee.post("/reports", {
        ...plant.submission(given),
        templateId: injuryForm.id,
        answers: [{ questionId: injuryForm.questions[0].id, value: true }],
      }),
    async record(occurredOn, event, given) {
      const { id } = await plant.report(plant.employee, given);
      return plant.manager.put(`/reports/${id}/incident`, {
        type: "accident",
        occurredOn,
        ...event,
      });
    },
  };
}
