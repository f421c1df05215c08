import { organisation } from "@osr/domain/accounts";
import { resolveSites } from "../areas/sites.js";
import { createBatches } from "../batches.js";
import { fixed, prepared } from "../db/prepared.js";
import { notSignedIn } from "../refusal.js";
import { dayOf } from "../time.js";
import { withCovers } from "./covers.js";
import { acceptInvitation } from "./joining.js";
import { checkSession } from "./sessions.js";
import { readAccessToken, readSendingPass } from "./tokens.js";

const columnsOf = (table, names) => names.map((name) => [`${table}_${name}`, [table, name]]);

/** What is read beside the user's own columns, by alias. */
const JOINED = new Map([
  ...columnsOf("sessions", ["id", "accountId", "email", "expiresAt", "ended"]),
  ...columnsOf("orgs", Object.keys(organisation.shape)),
]);

const findSessions = prepared((db, column, keys) =>
  db
    .selectFrom("sessions")
    .leftJoin("users", "users.authSubject", "sessions.accountId")
    .leftJoin("orgs", "orgs.id", "users.orgId")
    .selectAll("users")
    .select([...JOINED].map(([alias, joined]) => `${joined.join(".")} as ${alias}`))
    .select((eb) =>
      eb
        .selectFrom("covers")
        .select((cover) => cover.fn.min("covers.from").as("first"))
        .whereRef("covers.coverId", "=", "users.id")
        .as("coversFrom"),
    )
    .where(`sessions.${column}`, "in", keys),
);

const LARGEST_BATCH = 32;

/** Requests that arrive together share one query, which starts after each of them arrived. */
const findSession = createBatches(async (ctx, keys) => {
  const column = ctx.config.standIn ? "accountId" : "id";
  const rows = await findSessions(ctx.db, fixed(column), [...new Set(keys)]);
  return keys.map((key) => rows.find((row) => row[`sessions_${column}`] === key));
}, LARGEST_BATCH);

async function lookUp(ctx, key) {
  const row = await findSession(ctx, key);
  if (!row) throw notSignedIn();
  const parts = { sessions: {}, users: {}, orgs: {} };
  for (const column in row) {
    const [table, name] = JOINED.get(column) ?? ["users", column];
    parts[table][name] = row[column];
  }
  if (row.id === null) return [parts.sessions, null, null];
  const { sessions, users, orgs } = parts;
  await resolveSites(ctx.db, [users]);
  // Few people ever cover for a colleague, so the query for covers is skipped for the others.
  const [user] = row.coversFrom
    ? await withCovers(ctx.db, orgs.id, [users], dayOf(ctx.now(), orgs.timezone))
    : [users];
  return [sessions, user, orgs];
}

/**
 * Finds who sent a request. The user is read each time, so that a change of role or a sign-out
 * takes effect at once.
 */
export async function authenticate(ctx, request) {
  const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? [];
  if (!token) throw notSignedIn();
  const pass = await readSendingPass(ctx, token);
  const [session, user, org] = await lookUp(ctx, pass ?? (await readAccessToken(ctx, token)));
  checkSession(ctx, session, user);
  const identity = {
    sessionId: session.id,
    accountId: session.accountId,
    email: (user ?? session).email,
    sendsOnly: Boolean(pass),
  };
  const invitedMeanwhile = !user && (await acceptInvitation(ctx, identity));
  return invitedMeanwhile ? authenticate(ctx, request) : { identity, user, org };
}
