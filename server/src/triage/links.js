import { ACCESS_FIELDS, hidesAuthor, seesReport, wroteReport } from "@osr/domain/access";
import { prepared } from "../db/prepared.js";

const MOST_LINKS = 50;
const COLUMNS = ["id", "number", "status", "summary", ...ACCESS_FIELDS];

/** Each column that points at another report: what that one is to this, and what this is to that. */
const RELATIONS = {
  duplicateOfId: ["original", "duplicate"],
  repeatOfId: ["repeated", "repeat"],
  followUpOfId: ["earlier", "follow_up"],
  secondLookOfId: ["first_look", "second_look"],
};
const POINTERS = Object.keys(RELATIONS);

function relationOf(report, other) {
  for (const [column, [pointedAt, pointing]] of Object.entries(RELATIONS)) {
    if (report[column] === other.id) return pointedAt;
    if (other[column] === report.id) return pointing;
  }
}

/** A follow-up mostly shares its author with the earlier report, so a name on one would betray the other. */
function mayShow(user, report, other) {
  if (!seesReport(user, other)) return false;
  if (!["earlier", "follow_up"].includes(other.relation)) return true;
  const followUp = other.relation === "follow_up" ? other : report;
  return hidesAuthor(user, report) === hidesAuthor(user, other) || wroteReport(user, followUp);
}

const tiedTo = prepared((db, orgId, id, pointedAt) => {
  const linked = db.selectFrom("reports").select([...COLUMNS, "confidential", ...POINTERS]);
  const pointingHere = (column) => linked.where("orgId", "=", orgId).where(column, "=", id);
  const [first, ...rest] = POINTERS.map(pointingHere);
  return first
    .union(rest)
    .$if(pointedAt.length > 0, (query) => query.union(linked.where("id", "in", pointedAt)));
});

/** The condition, in a query on `reports`, that a report points at another or another at it. */
export const hasLinks = (eb) =>
  eb.or(
    POINTERS.flatMap((column) => [
      eb(`reports.${column}`, "is not", null),
      eb.exists(
        eb
          .selectFrom("reports as other")
          .select("other.orgId")
          .whereRef("other.orgId", "=", "reports.orgId")
          .whereRef(`other.${column}`, "=", "reports.id"),
      ),
    ]),
  );

/** The reports tied to this one, as far as the user may know of them. */
export async function linksOf(db, user, report) {
  const pointedAt = POINTERS.map((column) => report[column]).filter(Boolean);
  const rows = await tiedTo(db, report.orgId, report.id, pointedAt);
  return rows
    .map((other) => ({ ...other, relation: relationOf(report, other) }))
    .filter((other) => mayShow(user, report, other))
    .sort((a, b) => a.number - b.number)
    .slice(0, MOST_LINKS);
}
