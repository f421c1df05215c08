import { hidesAuthor, sentReport, wroteReport } from "@osr/domain/access";
import { translatorFor } from "../texts.js";
import { dayOf, toIso } from "../time.js";

/** Who is looking, and when and in what language: what every presenter needs. */
export const viewerOf = (ctx, { user, org, headers }) => ({
  user,
  org,
  now: ctx.now(),
  today: dayOf(ctx.now(), org.timezone),
  t: translatorFor(headers["accept-language"]),
});

/** The only way that a person's name reaches a reply, outside the admin's list of users. */
export function presentPerson(viewer, person, { hidden = false } = {}) {
  if (hidden && person?.id !== viewer.user.id) {
    return { id: null, displayName: viewer.t("domain:nameHidden") };
  }
  if (viewer.user?.guestKey) return { id: null, displayName: viewer.t("guests:staff") };
  if (!person?.active) return { id: null, displayName: viewer.t("domain:formerMember") };
  return { id: person.id, displayName: person.displayName };
}

/**
 * A report's author, who is a `person` unless they are a guest. A guest gives a name with each
 * report or none, so others get no id by which to connect two of them.
 */
export function presentAuthor(viewer, report, person) {
  const hidden = hidesAuthor(viewer.user, report);
  const id = person.id && person.id === viewer.user?.id ? person.id : null;
  if (!report.guest || (hidden && !id)) return presentPerson(viewer, person, { hidden });
  const name = report.guestName;
  return {
    id,
    displayName: name ? viewer.t("guests:named", { name }) : viewer.t("guests:unnamed"),
  };
}

const SUMMARY_COLUMNS = `seq id orgId number clientId templateId templateVersion authorId
  confidential imported areaId category severity status inboxKey summary dangerNow hurt hazardClass topic
  topicLabel riskLevel nextDueDate needsAction duplicateOfId round fixWorked noFix submittedAt receivedAt
  resolvedAt managementOnly sensitive secondLookOfId guest guestName enteredById handlerId`
  .split(/\s+/)
  .map((column) => `reports.${column}`);

/** Joins a query on `reports` to the names of author, handler and area. */
export const withNames = (query) =>
  query
    .leftJoin("users as author", "author.id", "reports.authorId")
    .leftJoin("users as handler", "handler.id", "reports.handlerId")
    .leftJoin("areas as area", "area.id", "reports.areaId")
    .select(["author.displayName as authorName", "author.active as authorActive"])
    .select(["area.name as areaName", "handler.displayName as handlerName"]);

/** Makes a query on `reports` give the rows that `presentSummary` takes. */
export const withSummary = (query) =>
  withNames(query)
    .select(SUMMARY_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom("templateVersions as form")
        .select("form.title")
        .whereRef("form.templateId", "=", "reports.templateId")
        .whereRef("form.version", "=", "reports.templateVersion")
        .as("formTitle"),
    );

/** Those rows, in Inbox order, for a subquery `page` that gives `seq` and `inboxKey`. */
export const summariesOf = (db, page) =>
  withSummary(db.selectFrom(page.as("page")).crossJoin("reports"))
    .whereRef("reports.seq", "=", "page.seq")
    .orderBy("page.inboxKey", "desc")
    .orderBy("page.seq", "desc");

export function presentSummary(viewer, row) {
  const mine = wroteReport(viewer.user, row);
  const writer = { id: row.authorId, displayName: row.authorName, active: row.authorActive };
  const holder = { id: row.handlerId, displayName: row.handlerName, active: true };
  const author = row.imported ? null : presentAuthor(viewer, row, writer);
  return {
    id: row.id,
    orgId: row.orgId,
    number: row.number,
    clientId: sentReport(viewer.user, row) ? row.clientId : null,
    syncState: "synced",
    templateId: row.templateId,
    templateVersion: row.templateVersion,
    formTitle: row.imported ? null : row.formTitle,
    authorId: author?.id ?? null,
    author,
    // A handler is named even if they are the hidden author, since a gap would point at them.
    handler: row.handlerId && presentPerson(viewer, holder),
    mine,
    confidential: row.confidential,
    managementOnly: row.managementOnly,
    sensitive: Boolean(row.sensitive),
    secondLook: row.secondLookOfId !== null,
    imported: row.imported,
    guest: Boolean(row.guest),
    areaId: row.areaId,
    areaName: row.areaName,
    category: row.category,
    severity: row.severity,
    status: row.status,
    summary: row.summary,
    dangerNow: row.dangerNow,
    hurt: Boolean(row.hurt),
    hazardClass: row.hazardClass,
    topic: row.topic,
    topicLabel: row.topicLabel,
    riskLevel: row.riskLevel,
    overdue: row.nextDueDate !== null && row.nextDueDate < viewer.today,
    needsAction: row.needsAction,
    duplicate: row.duplicateOfId !== null,
    disputed: row.round > 1,
    fixFailed: row.fixWorked === false,
    noFix: Boolean(row.noFix),
    submittedAt: toIso(row.submittedAt),
    receivedAt: toIso(row.receivedAt),
    resolvedAt: toIso(row.resolvedAt),
  };
}
