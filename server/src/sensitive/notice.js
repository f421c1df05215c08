import { Refusal } from "../refusal.js";

/** That version of the organisation's privacy notice, or its latest; undefined if it has none. */
export const findNotice = (db, orgId, version) =>
  db
    .selectFrom("privacyNotices")
    .select(["version", "publishedAt", "text"])
    .where("orgId", "=", orgId)
    .$if(version !== undefined, (query) => query.where("version", "=", version))
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();

/** Adds a version, unless the text is unchanged. Earlier ones stay, since consents name them. */
export async function publishNotice(tx, { text, baseVersion }) {
  const current = await findNotice(tx.db, tx.org.id);
  if (current?.text === text) return current;
  const latest = current?.version ?? 0;
  if ((baseVersion ?? latest) !== latest) throw new Refusal(409, "privacy:notice_changed");
  const notice = { version: latest + 1, publishedAt: tx.now, text };
  await tx.db
    .insertInto("privacyNotices")
    .values({ orgId: tx.org.id, ...notice })
    .execute();
  return notice;
}
