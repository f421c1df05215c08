import { hidesAuthor, readsComment, readsEvent } from "@osr/domain/access";
import { fixed, prepared } from "../db/prepared.js";
import { presentAuthor, presentPerson } from "../reports/present.js";
import { toIso } from "../time.js";

/*
 * A name is hidden by the part its owner played, never by who they are. If the steps that a
 * confidential author takes as a supervisor were hidden too, that would point straight at them.
 */
const isHidden = ({ user }, report, row) =>
  hidesAuthor(user, report) && (row.asAuthor || row.kind === "check_failed");

function personOf(viewer, report, row, id) {
  const person = { id, displayName: row.displayName, active: row.active };
  const isGuest = report.guest && id === report.authorId;
  if (isGuest) return presentAuthor(viewer, report, person);
  return presentPerson(viewer, person, { hidden: isHidden(viewer, report, row) });
}

const rowsWithPeople = prepared((db, table, personColumn, reportId) =>
  db
    .selectFrom(table)
    .leftJoin("users", "users.id", `${table}.${personColumn}`)
    .selectAll(table)
    .select(["users.displayName", "users.active"])
    .where(`${table}.reportId`, "=", reportId)
    .orderBy(`${table}.seq`),
);

/** Events of corrective actions name an owner by id; such rows get the user as `owner`. */
export async function eventRows(db, reportId) {
  const rows = await rowsWithPeople(db, fixed("reportEvents"), fixed("byUserId"), reportId);
  const ownerIds = rows.map(({ data }) => data?.ownerId).filter(Boolean);
  if (ownerIds.length === 0) return rows;
  const owners = await db
    .selectFrom("users")
    .select(["id", "displayName", "active"])
    .where("id", "in", [...new Set(ownerIds)])
    .execute();
  return rows.map((row) => ({ ...row, owner: owners.find(({ id }) => id === row.data?.ownerId) }));
}

function presentData(viewer, { data, owner }) {
  if (!data?.ownerId) return data;
  const shown = presentPerson(viewer, owner);
  return { ...data, ownerId: shown.id, owner: shown };
}

/** The comments that a user may read, on a report that they see. Nothing else reads their text. */
export async function commentRows(db, user, report) {
  const rows = await rowsWithPeople(db, fixed("comments"), fixed("authorId"), report.id);
  return rows.filter((row) => readsComment(user, report, row));
}

/** `events` are the status moves and `entries` the rest. */
export function presentTimeline(viewer, report, rows) {
  const shown = rows.filter((row) => readsEvent(viewer.user, report, row));
  const items = shown.map((row, order) => {
    // This entry tells of another report, whose people the reader may have no right to know.
    const by = row.kind === "original_ended" ? null : personOf(viewer, report, row, row.byUserId);
    return {
      id: row.id,
      reportId: row.reportId,
      order,
      kind: row.kind,
      from: row.from,
      to: row.to,
      byUserId: by?.id ?? null,
      by,
      nameHidden: isHidden(viewer, report, row),
      note: row.note,
      data: presentData(viewer, row),
      at: toIso(row.at),
    };
  });
  return {
    events: items.filter(({ kind }) => kind === "status"),
    entries: items.filter(({ kind }) => kind !== "status"),
  };
}

export function presentComment(viewer, report, row) {
  const author = personOf(viewer, report, row, row.authorId);
  return {
    id: row.id,
    reportId: row.reportId,
    authorId: author.id,
    author,
    mine: row.authorId === viewer.user.id,
    nameHidden: isHidden(viewer, report, row),
    internal: row.internalTo !== null,
    text: row.text,
    at: toIso(row.at),
  };
}
