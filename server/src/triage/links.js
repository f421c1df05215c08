import { ACCESS_FIELDS, seesReport, wroteReport } from "@osr/domain/access";
import { prepared } from "../db/prepared.js";

const MOST_LINKS = 50;
const COLUMNS = ["id", "number", "status", "summary", ...ACCESS_FIELDS];

function relationOf(report, other) {
  if (other.id === report.duplicateOfId) return "original";
  if (other.duplicateOfId === report.id) return "duplicate";
  if (other.id === report.repeatOfId) return "repeated";
  if (other.repeatOfId === report.id) return "repeat";
  return other.id === report.followUpOfId ? "earlier" : "follow_up";
}

/** A follow-up mostly shares its author with the earlier report, so a name on one would betray the other. */
function mayShow(user, report, other) {
  if (!seesReport(user, other)) return false;
  if (!["earlier", "follow_up"].includes(other.relation)) return true;
  const followUp = other.relation === "follow_up" ? other : report;
  return report.confidential === other.confidential || wroteReport(user, followUp);
}

const tiedTo = prepared((db, orgId, id, pointedAt) => {
  const linked = db
    .selectFrom("reports")
    .select([...COLUMNS, "confidential", "duplicateOfId", "followUpOfId", "repeatOfId"]);
  const pointingHere = (column) => linked.where("orgId", "=", orgId).where(column, "=", id);
  return pointingHere("duplicateOfId")
    .union(pointingHere("followUpOfId"))
    .union(pointingHere("repeatOfId"))
    .$if(pointedAt.length > 0, (query) => query.union(linked.where("id", "in", pointedAt)));
});

/** The reports tied to this one, as far as the user may know of them. */
export async function linksOf(db, user, report) {
  const pointedAt = [report.duplicateOfId, report.followUpOfId, report.repeatOfId].filter(Boolean);
  const rows = await tiedTo(db, report.orgId, report.id, pointedAt);
  return rows
    .map((other) => ({ ...other, relation: relationOf(report, other) }))
    .filter((other) => mayShow(user, report, other))
    .sort((a, b) => a.number - b.number)
    .slice(0, MOST_LINKS);
}
