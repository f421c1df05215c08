import { isChecklist } from "@osr/domain/checklists";
import { fixed, prepared } from "../db/prepared.js";
import { findTemplateVersion } from "../templates/versions.js";

export const keyOf = ({ scheduleId, userId, dueAt }) => `${scheduleId} ${userId} ${dueAt}`;

/** An organisation's schedules, each with its form's present title and state. */
export const schedulesOf = (db, orgId) =>
  db
    .selectFrom("schedules")
    .innerJoin("templates", "templates.id", "schedules.templateId")
    .innerJoin("templateVersions as form", (join) =>
      join
        .onRef("form.templateId", "=", "templates.id")
        .onRef("form.version", "=", "templates.version"),
    )
    .selectAll("schedules")
    .select([
      "form.title as templateTitle",
      "templates.active as formActive",
      "form.version as formVersion",
    ])
    .where("schedules.orgId", "=", orgId)
    .where("schedules.deletedAt", "is", null);

export const asksForCheck = async (db, { orgId, templateId, formVersion }) =>
  isChecklist(await findTemplateVersion(db, orgId, templateId, formVersion));

export const runningSchedules = prepared((db, orgId) =>
  schedulesOf(db, orgId)
    .where("schedules.active", "=", true)
    .where("templates.active", "=", true)
    .orderBy("schedules.id"),
);

const rowsAmong = prepared((db, table, scheduleIds, dueTimes, userIds) =>
  db
    .selectFrom(table)
    .selectAll()
    .where("scheduleId", "in", scheduleIds)
    .where("dueAt", "in", dueTimes)
    .where("userId", "in", userIds),
);

/** What `table` holds about these occurrences, by `keyOf`. */
export async function rowsAbout(db, table, occurrences) {
  if (occurrences.length === 0) return new Map();
  const each = (column) => [...new Set(occurrences.map((one) => one[column]))];
  const rows = await rowsAmong(db, fixed(table), each("scheduleId"), each("dueAt"), each("userId"));
  return new Map(rows.map((row) => [keyOf(row), row]));
}
