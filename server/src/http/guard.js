import { can, may } from "@osr/domain/access";
import { notAllowed, notFound, Refusal } from "../refusal.js";
import { isOpenToSession } from "./narrow-sessions.js";

/**
 * Lets a request in by its route's `config.access`: "public", "identity" (signed in, perhaps with
 * no organisation yet), a capability, or by default any active member.
 */
async function admit(request) {
  const { access = "member" } = request.routeOptions.config;
  if (access === "public" || request.is404) return;
  Object.assign(request, await request.server.authenticate(request));
  if (!isOpenToSession(request)) throw notAllowed();
  if (access === "identity") return;
  if (!request.user) throw new Refusal(403, "core:no_organisation");
  if (access !== "member" && !can(request.user, access)) throw notAllowed();
}

/**
 * A refused request counts toward the rate limit too. It counts against its sender if they are
 * known, and otherwise against its network address.
 */
export const guard = (limitRate) => async (request, reply) => {
  try {
    await admit(request);
  } finally {
    if (limitRate && request.routeOptions.config.rateLimit !== false)
      await limitRate(request, reply);
  }
};

/**
 * Makes the values of a route's `config.needs` for one kind of record in `domain/access`, as in
 * `needs: onReport("handle")`. `find(db, id)` reads the record that the route's `:id` names.
 */
export const verbsOn = (kind, find) => (verb) => ({ kind, verb, find });

/** The record, or 404 for a user who may not read it and 403 for one who may not do this to it. */
export async function findAllowed(db, user, { kind, verb, find }, id) {
  const record = await find(db, id);
  if (!record || !may(user, "read", kind, record)) throw notFound();
  if (!may(user, verb, kind, record)) throw notAllowed();
  return record;
}

/**
 * Makes a route that changes the record which its `:id` names. One transaction reads the record,
 * checks `needs`, and runs `work(tx, record, request, reply)`, whose result is the reply.
 */
export const changingRecord = (needs, schema, work) => ({
  config: { needs, checkedByHandler: true },
  schema,
  async handler(request, reply) {
    const result = await request.server.ctx.write(request.org.id, async (tx) => {
      const record = await findAllowed(tx.db, request.user, needs, request.params.id);
      return work(tx, record, request, reply);
    });
    return reply.send(result);
  },
});

/** Checks any other route's `config.needs` first, and leaves the record in `request.record`. */
export function guardRecords(app) {
  app.decorateRequest("record", null);
  app.addHook("onRoute", (route) => {
    const { needs, checkedByHandler } = route.config ?? {};
    if (!needs || checkedByHandler) return;
    async function checkRecord(request) {
      request.record = await findAllowed(app.ctx.db, request.user, needs, request.params.id);
    }
    route.preHandler = [checkRecord, route.preHandler ?? []].flat();
  });
}
