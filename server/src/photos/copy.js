import { v7 as newId } from "uuid";

/** Gives a report its own copy of the photos sent with another, whose readers may differ. */
export async function copyPhotos(tx, from, to) {
  const photos = await tx.db
    .selectFrom("photos")
    .selectAll()
    .where("reportId", "=", from.id)
    .where("actionId", "is", null)
    .orderBy("id")
    .execute();
  for (const photo of photos) {
    await tx.db
      .insertInto("photos")
      .values({ ...photo, id: newId(), reportId: to.id })
      .execute();
  }
}
