import { randomBytes } from "node:crypto";
import { areasOf } from "../areas/areas.js";
import { problem } from "@osr/domain/fields";
import { invalid, notFound, Refusal } from "../refusal.js";

/* A poster's key is printed for anyone to see. It opens a guest's session and nothing else. */

export async function addPoster({ db, org, now }, areaId) {
  const area = await areasOf(db, org.id).select("id").where("id", "=", areaId).executeTakeFirst();
  if (!area) throw invalid({ areaId: problem("answer_area") });
  const poster = { key: randomBytes(10).toString("hex"), orgId: org.id, areaId, createdAt: now };
  await db.insertInto("posters").values(poster).execute();
  return poster;
}

export const withdrawPoster = ({ db, org }, key) =>
  db
    .deleteFrom("posters")
    .where((eb) => eb.and({ key, orgId: org.id }))
    .returning("key")
    .executeTakeFirstOrThrow(notFound);

/** The poster, unless its key is unknown or withdrawn, or its organisation takes no guests. */
export const findOpenPoster = (db, key) =>
  db
    .selectFrom("posters")
    .innerJoin("orgs", "orgs.id", "posters.orgId")
    .innerJoin("areas", "areas.id", "posters.areaId")
    .select(["key", "posters.orgId", "areaId", "orgs.name as orgName", "areas.name as areaName"])
    .where("key", "=", key)
    .where("guestReports", "=", true)
    .executeTakeFirst();

export const posterClosed = () => new Refusal(403, "guests:poster_closed");

export async function requireOpenPoster(db, key) {
  const poster = await findOpenPoster(db, key);
  if (!poster) throw posterClosed();
  return poster;
}
