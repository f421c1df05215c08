const DAY = "2026-03-03";

export const incidentRows = ({ handlers, triagers, managers }) => [
  ["PUT /reports/{id}/incident", handlers, "report", { type: "accident", occurredOn: DAY }],
  ["PUT /reports/{id}/insurer-notice", handlers, "accident", { notifiedOn: DAY }],
  ["PUT /reports/{id}/investigation", handlers, "accident", { account: "It slipped" }],
  ["GET /incident-deadlines", triagers],
  [
    "PUT /incident-deadlines",
    { conflict: managers.ok },
    null,
    { notifyDays: 3, investigateDays: 9 },
  ],
  ["GET /analytics/indicators", triagers],
  ["GET /accidents", triagers, null, { from: "2026-01-01", to: "2026-12-31" }],
  ["GET /headcounts", managers],
  ["PUT /headcounts/{month}", managers, "month", { workers: 420 }],
  ["GET /targets", triagers],
  ["PUT /targets", managers, null, { frequency: 1 }],
];
