/** Each table and column through which something that a person did points at a report. */
const TRACES = [
  ["reportEvents", "reportId"],
  ["comments", "reportId"],
  ["photos", "reportId"],
  ["incidents", "reportId"],
  ["boardEntries", "reportId"],
  ["reports", "duplicateOfId"],
  ["reports", "followUpOfId"],
];

/** The condition on `reports` that people have worked on one. An import itself leaves no such trace. */
export const wasWorkedOn = (eb) =>
  eb.or(
    TRACES.map(([table, column]) =>
      eb.exists(
        eb
          .selectFrom(`${table} as trace`)
          .select(`trace.${column}`)
          .whereRef(`trace.${column}`, "=", "reports.id")
          .$if(table === "reports", (linked) =>
            linked.whereRef("trace.orgId", "=", "reports.orgId"),
          ),
      ),
    ),
  );

/** Those of these reports' ids that people have worked on. */
export async function workedOnAmong(db, ids) {
  if (ids.length === 0) return new Set();
  const found = await db
    .selectFrom("reports")
    .select("id")
    .where("id", "in", ids)
    .where(wasWorkedOn)
    .execute();
  return new Set(found.map(({ id }) => id));
}
