import { may } from "@osr/domain/access";
import { CompiledQuery } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { prepared } from "../db/prepared.js";
import { findReport } from "../reports/store.js";
import { managementForms } from "../templates/queries.js";
import { findTemplateVersion } from "../templates/versions.js";
import { findAuthor } from "./on-behalf.js";

/* This file holds the steps that receiving reports and receiving checks have in common. */

export const LARGEST_BATCH = 64;

export const keyOf = ({ authorId, clientId }) => authorId + clientId;

/**
 * Returns a request's body together with everything about it that can be read before the
 * transaction.
 */
export async function readSubmission(db, user, body) {
  const { clientId, templateId, templateVersion, followUpOfId } = body;
  const template = await findTemplateVersion(db, user.orgId, templateId, templateVersion);
  const earlier = followUpOfId && (await findReport(db, followUpOfId));
  const seesEarlier = earlier && may(user, "takePart", "report", earlier);
  const author = await findAuthor(db, user, body.onBehalfOfId);
  return { authorId: author.id, clientId, user, author, body, template, seesEarlier };
}

/** The ids, by `keyOf`, of the submissions that `table` holds already. */
export async function storedIds(db, table, submissions) {
  const key = ["authorId", "clientId"];
  const stored = new Map();
  for (const { source, values } of dialectOf(db).rowSources(table, key, submissions)) {
    const text = `with sent (author, client) as (${source}) select id, "authorId", "clientId"
      from sent cross join ${table} where "authorId" = author and "clientId" = client`;
    const { rows } = await db.executeQuery(CompiledQuery.raw(text, values));
    for (const row of rows) stored.set(keyOf(row), row.id);
  }
  return stored;
}

const areasOf = prepared((db, orgId) =>
  db.selectFrom("areas").select(["id", "name", "active"]).where("orgId", "=", orgId),
);

/** Loads what `reportFrom` needs to know about the organisation as it is today. */
export const settingOf = async ({ db, org, now }) => ({
  areas: new Map((await areasOf(db, org.id)).map((area) => [area.id, area])),
  managementForms: await managementForms(db, org.id),
  now,
});
