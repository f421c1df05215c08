import { can } from "@osr/domain/access";
import { notAllowed, Refusal } from "../refusal.js";

/**
 * Lets a request in by its route's `config.access`: "public", "identity" (signed in, perhaps with
 * no organisation yet), a capability, or by default any active member.
 */
async function admit(request) {
  const { access = "member" } = request.routeOptions.config;
  if (access === "public" || request.is404) return;
  Object.assign(request, await request.server.authenticate(request));
  if (access === "identity") return;
  if (!request.user) throw new Refusal(403, "core:no_organisation");
  if (access !== "member" && !can(request.user, access)) throw notAllowed();
}

/** A refused request counts toward the rate limit too: its sender's if known, else its address's. */
export const guard = (limitRate) => async (request, reply) => {
  try {
    await admit(request);
  } finally {
    if (limitRate && request.routeOptions.config.rateLimit !== false)
      await limitRate(request, reply);
  }
};
