import { CompiledQuery } from "kysely";
import { notSignedIn } from "../refusal.js";
import { acceptInvitation } from "./joining.js";
import { checkSession } from "./sessions.js";
import { readAccessToken } from "./tokens.js";

const lookups = new WeakMap();

/** Every request runs this query, so it is compiled once. */
async function createLookup({ db, config }) {
  const tables = await db.introspection.getTables();
  const columnsOf = (table) =>
    tables.find(({ name }) => name === table).columns.map(({ name }) => [name, `${table}_${name}`]);
  const parts = ["sessions", "users", "orgs"].map((table) => [table, columnsOf(table)]);
  const { sql } = db
    .selectFrom("sessions")
    .leftJoin("users", "users.authSubject", "sessions.subject")
    .leftJoin("orgs", "orgs.id", "users.orgId")
    .select(
      parts.flatMap(([table, columns]) =>
        columns.map(([name, alias]) => `${table}.${name} as ${alias}`),
      ),
    )
    .where(config.standIn ? "sessions.subject" : "sessions.id", "=", "")
    .limit((eb) => eb.lit(1))
    .compile();

  return async (key) => {
    const [row] = (await db.executeQuery(CompiledQuery.raw(sql, [key]))).rows;
    if (!row) throw notSignedIn();
    return parts.map(([table, columns]) => {
      if (row[`${table}_id`] === null) return null;
      const record = {};
      for (const [name, alias] of columns) record[name] = row[alias];
      return record;
    });
  };
}

/** Who sent a request, read afresh so that a change of role or a sign-out bites at once. */
export async function authenticate(ctx, request) {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? [];
  if (!token) throw notSignedIn();
  const { sid, sub } = await readAccessToken(ctx, token);
  if (!lookups.has(ctx)) lookups.set(ctx, await createLookup(ctx));
  const [session, user, org] = await lookups.get(ctx)(sid ?? sub);
  checkSession(ctx, session, user);
  const identity = {
    sessionId: session.id,
    subject: session.subject,
    email: (user ?? session).email,
  };
  const invitedMeanwhile = !user && (await acceptInvitation(ctx, identity));
  return invitedMeanwhile ? authenticate(ctx, request) : { identity, user, org };
}
