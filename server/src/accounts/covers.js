import { ownAreas } from "@osr/domain/access";
import { resolveSites } from "../areas/sites.js";
import { prepared } from "../db/prepared.js";

const coveredOn = prepared((db, orgId, today) =>
  db
    .selectFrom("covers")
    .innerJoin("users", "users.id", "covers.userId")
    .selectAll("users")
    .select("covers.coverId")
    .where("covers.orgId", "=", orgId)
    .where("covers.from", "<=", today)
    .where("covers.to", ">=", today),
);

/** Gives `coveredAreaIds` to those of an organisation's users who cover for someone today. */
export async function withCovers(db, orgId, users, today) {
  const covered = await coveredOn(db, orgId, today);
  await resolveSites(db, covered);
  return users.map((user) => {
    const areaIds = covered.filter(({ coverId }) => coverId === user.id).flatMap(ownAreas);
    return areaIds.length > 0 ? { ...user, coveredAreaIds: [...new Set(areaIds)].sort() } : user;
  });
}
