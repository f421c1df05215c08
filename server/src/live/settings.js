import { anyCommitteeMember, can } from "@osr/domain/access";
import { resourceOf } from "@osr/domain/live";
import { ROLES } from "@osr/domain/model";
import { COMMITTEE, roomsOfRoles } from "./signals.js";

const OPEN = [undefined, "public", "identity", "member"];

const rolesAdmitted = ({ config: { access } = {} }) => [
  ...ROLES.filter((role) => OPEN.includes(access) || can({ role }, access)),
  ...(can(anyCommitteeMember(), access) ? [COMMITTEE] : []),
];

/**
 * A write that only managers or admins may make changes how the organisation is set up. Each such
 * route signals the first word of its path by itself, to the roles that may read that path.
 */
export function signalSettings(app) {
  const readers = new Map();
  app.addHook("onRoute", (route) => {
    const resource = resourceOf(route.url);
    const roles = rolesAdmitted(route);
    const [, , below] = route.url.split("/");
    if (route.method === "GET" && !below) readers.set(resource, roles);
    // Under a report's path, who may know of a write depends on the report and not on a role.
    const aboutReport = ["reports", "actions"].includes(resource);
    if (["GET", "HEAD"].includes(route.method) || roles.includes("supervisor") || aboutReport) {
      return;
    }
    async function signal({ org }, { statusCode }) {
      if (statusCode >= 300) return;
      const rooms = roomsOfRoles(org.id, readers.get(resource) ?? roles);
      app.ctx.events.emit("liveSignal", rooms, [resource]);
    }
    // Not onResponse, which never runs for a caller who has hung up.
    route.onSend = [...(route.onSend ?? []), signal];
  });
}
