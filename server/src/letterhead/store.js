export async function readLetterhead(db, orgId) {
  const logo = await db
    .selectFrom("logos")
    .select("picture")
    .where("orgId", "=", orgId)
    .executeTakeFirst();
  const documents = await db
    .selectFrom("documentMarks")
    .select(["document", "code", "version"])
    .where("orgId", "=", orgId)
    .orderBy("document")
    .execute();
  return {
    logo: logo ? `data:image/jpeg;base64,${logo.picture.toString("base64")}` : null,
    documents,
  };
}

export const saveLogo = (db, orgId, picture) =>
  db
    .insertInto("logos")
    .values({ orgId, picture })
    .onConflict((conflict) => conflict.column("orgId").doUpdateSet({ picture }))
    .execute();

export const removeLogo = (db, orgId) =>
  db.deleteFrom("logos").where("orgId", "=", orgId).execute();

export const changeMark = (db, orgId, document, changes) =>
  db
    .insertInto("documentMarks")
    .values({ orgId, document, code: "", version: "", ...changes })
    .onConflict((conflict) =>
      conflict.columns(["orgId", "document"]).doUpdateSet({ document, ...changes }),
    )
    .execute();
