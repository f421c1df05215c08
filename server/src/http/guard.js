import { can } from "@osr/domain/access";
import { authenticate } from "../accounts/authenticate.js";
import { notAllowed, Refusal } from "../refusal.js";

/**
 * Lets a request in by its route's `config.access`: "public", "identity" (signed in, perhaps with
 * no organisation yet), a capability, or by default any active member.
 */
export const guard = (ctx) => async (request) => {
  const { access = "member" } = request.routeOptions.config;
  if (access === "public" || request.is404) return;
  Object.assign(request, await authenticate(ctx, request));
  if (access === "identity") return;
  if (!request.user) throw new Refusal(403, "core:no_organisation");
  if (access !== "member" && !can(request.user, access)) throw notAllowed();
};
