import { handlesReport, overseesReport } from "@osr/domain/access";
import { prepared } from "../db/prepared.js";

const incidentsOf = prepared((db, reportId) =>
  db.selectFrom("incidents").selectAll().where("reportId", "=", reportId),
);

export const findIncident = async (db, reportId) => (await incidentsOf(db, reportId))[0];

// An investigation's account names the injured person and the injury as surely as the record does.
const WITHHELD = { injured: null, investigation: null, filingNumber: null };

/** A report's event as the user may know it. Having written the report gives no right to it. */
export async function incidentFor(db, user, report) {
  const incident = overseesReport(user, report) && (await findIncident(db, report.id));
  if (!incident) return null;
  return handlesReport(user, report) ? incident : { ...incident, ...WITHHELD };
}
