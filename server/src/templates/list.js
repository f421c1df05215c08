import { can } from "@osr/domain/access";
import { id } from "@osr/domain/fields";
import { sql } from "kysely";
import { z } from "zod";
import { bytesOf, pageSizeOf } from "../db/by-bytes.js";
import { fixed, prepared } from "../db/prepared.js";
import { readCursor, toPage } from "../http/paging.js";
import { currentTemplates } from "./queries.js";

const PLACE = z.tuple([id]);

/** Only management is offered the form for findings. Its reports are read like any other. */
const isNoFinding = (eb) => eb("starter", "is", null).or("starter", "!=", "finding");

const offered = (db, { orgId, withRetired, withSensitive, withFinding, after }, most) =>
  currentTemplates(db, orgId)
    .$if(!withRetired, (query) => query.where("active", "=", true))
    .$if(!withSensitive, (query) => query.where("sensitive", "=", false))
    .$if(!withFinding, (query) => query.where(isNoFinding))
    .$if(Boolean(after), (query) => query.where("templates.id", ">", after[0]))
    .orderBy("templates.id")
    .limit(sql.lit(most));

const formsOffered = prepared(offered);
const sizesOffered = prepared((db, offer, most) =>
  offered(db, offer, most).clearSelect().select(bytesOf("questions").as("bytes")),
);

/** A page of the forms that this user is offered, oldest first. */
export async function listTemplates(db, user, { limit, cursor }) {
  const offer = {
    orgId: user.orgId,
    withRetired: can(user, "manageSchedules"),
    withSensitive: !user.guestKey,
    withFinding: can(user, "recordFindings"),
    after: readCursor(cursor, PLACE),
  };
  const size = pageSizeOf(await sizesOffered(db, offer, fixed(limit)));
  return toPage(await formsOffered(db, offer, fixed(size + 1)), size, (row) => [row.id]);
}
