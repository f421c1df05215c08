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
 * Checks `config.needs` before the handler runs, and leaves the record in `request.record`. A write
 * calls `request.findRecord(tx.db)`, which reads and checks it again inside the transaction.
 */
export function guardRecords(app) {
  app.decorateRequest("record", null);
  app.decorateRequest("findRecord", function findRecord(db) {
    return findAllowed(db, this.user, this.routeOptions.config.needs, this.params.id);
  });
  async function checkRecord(request) {
    request.record = await request.findRecord(app.ctx.db);
  }
  app.addHook("onRoute", (route) => {
    if (route.config?.needs) route.preHandler = [checkRecord, route.preHandler ?? []].flat();
  });
}
