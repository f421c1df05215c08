const DAY = "2026-03-03";

/** Only an organisation outside Colombia sets its own deadlines. */
async function deadlinesAbroad({ people: { admin, foreignAdmin } }) {
  for (const person of [admin, foreignAdmin]) await person.patch("/org", { country: "ES" });
  return { notifyDays: 3, investigateDays: 9 };
}

export const incidentRows = ({ handlers, triagers, managers, ownAdmin }) => [
  ["POST /templates/{id}/event-questions", ownAdmin, "form", {}],
  ["PUT /reports/{id}/incident", handlers, "report", { type: "accident", occurredOn: DAY }],
  ["PUT /reports/{id}/insurer-notice", handlers, "accident", { notifiedOn: DAY }],
  ["PUT /reports/{id}/investigation", handlers, "accident", { account: "It slipped" }],
  ["GET /incident-deadlines", triagers],
  ["PUT /incident-deadlines", managers, null, deadlinesAbroad],
  ["GET /analytics/indicators", triagers],
  ["GET /accidents", triagers, null, { from: "2026-01-01", to: "2026-12-31" }],
  ["GET /headcounts", managers],
  ["PUT /headcounts/{month}", managers, "month", { workers: 420 }],
  ["GET /targets", triagers],
  ["PUT /targets", managers, null, { frequency: 1 }],
];
