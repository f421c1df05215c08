import { handledAreas } from "@osr/domain/access";

/** `handlesReport` as a condition on any table with `orgId` and `areaId`. */
export const handledBy =
  (user, table = "reports") =>
  (eb) => {
    const areas = handledAreas(user);
    const inOrg = eb(`${table}.orgId`, "=", user.orgId);
    if (areas === null) return inOrg;
    return areas.length > 0 ? inOrg.and(`${table}.areaId`, "in", areas) : eb.lit(false);
  };

/** `seesReport` as a condition on `reports`. */
export const seenBy = (user) => (eb) =>
  eb.or([handledBy(user)(eb), eb("reports.authorId", "=", user.id)]);
