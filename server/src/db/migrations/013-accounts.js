export async function up(db) {
  await db.schema.alterTable("signInCodes").renameColumn("tries", "triesLeft").execute();
  await db
    .updateTable("signInCodes")
    .set((eb) => ({ triesLeft: eb(eb.lit(5), "-", eb.ref("triesLeft")) }))
    .execute();

  await db.schema.alterTable("schedules").addColumn("deletedAt", "bigint").execute();
}
