/** The rows of the access table for checks, given its groups of people. */
export const checkRows = ({ MEMBERS, HANDLERS, members, triagers, readers, author }) => [
  [
    "POST /reminders/{id}/off",
    { ok: ["author"], hidden: MEMBERS.filter((name) => name !== "author") },
    "checkReminder",
  ],

  [
    "POST /checks",
    { ok: MEMBERS.filter((name) => name !== "foreignAdmin"), invalid: ["foreignAdmin"] },
    null,
    (scene) => scene.checklist.body({ oil: "Low" }),
  ],
  ["GET /checks", members],
  ["GET /checks/{id}", readers, "failedCheck"],
  ["PUT /checks/{id}/photos/{clientId}", author, "failedCheck", (scene) => scene.picture],
  ["GET /analytics/checks", triagers],
  [
    "GET /analytics/answers",
    { ok: [...HANDLERS, "otherSupervisor"], hidden: ["foreignAdmin"] },
    null,
    (scene) => ({ templateId: scene.form.id }),
  ],
];
