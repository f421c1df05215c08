import { NO_TARGETS } from "@osr/domain/indicators";

const COUNTRY_DEADLINES = { CO: { notifyDays: 2, investigateDays: 15 } };
const NO_DEADLINES = { notifyDays: null, investigateDays: null };

const settingsOf = (db, orgId) =>
  db.selectFrom("incidentSettings").selectAll().where("orgId", "=", orgId).executeTakeFirst();

/** Stores the organisation's `deadlines` or its `targets`. */
export function saveSetting(tx, name, value) {
  const column = { [name]: JSON.stringify(value) };
  return tx.db
    .insertInto("incidentSettings")
    .values({ orgId: tx.org.id, ...column })
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet(column))
    .execute();
}

export async function deadlinesOf(db, org) {
  const ofCountry = COUNTRY_DEADLINES[org.country];
  if (ofCountry) return { ...ofCountry, fixed: true };
  return { ...NO_DEADLINES, ...(await settingsOf(db, org.id))?.deadlines, fixed: false };
}

export const targetsOf = async (db, orgId) => ({
  ...NO_TARGETS,
  ...(await settingsOf(db, orgId))?.targets,
});
