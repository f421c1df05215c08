import { DEFAULT_RESPONSE_HOURS } from "@osr/domain/notifications";

export async function responseHoursOf(db, orgId) {
  const saved = db.selectFrom("responseTimes").select("hours").where("orgId", "=", orgId);
  return (await saved.executeTakeFirst())?.hours ?? DEFAULT_RESPONSE_HOURS;
}

export async function saveResponseHours(tx, changes) {
  const merged = { ...(await responseHoursOf(tx.db, tx.org.id)), ...changes };
  const hours = JSON.stringify(merged);
  await tx.db
    .insertInto("responseTimes")
    .values({ orgId: tx.org.id, hours })
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet({ hours }))
    .execute();
  return merged;
}
