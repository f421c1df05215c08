import { nameFor } from "../accounts/users.js";
import { skipFor } from "./rows.js";

const sameIds = (left, right) => String(left.toSorted()) === String(right.toSorted());

/** The users, of any organisation, who have one of these rows' addresses, and ours with their ids. */
export async function findNamesakes(db, orgId, rows) {
  const valuesOf = (column) => ["", ...rows.map((row) => row[column]).filter(Boolean)];
  const having = (column) =>
    db.selectFrom("users").selectAll().where(column, "in", valuesOf(column));
  const byId = await having("workerId").where("orgId", "=", orgId).execute();
  const byEmail = await having("email").execute();
  return (row) => ({
    sameId: byId.find(({ workerId }) => workerId === row.workerId),
    sameEmail: byEmail.find(({ email }) => email === row.email),
  });
}

/** What a row changes. An empty cell leaves what is there. */
function changesTo(user, row) {
  const differs = (field, value = row[field]) => value && value !== user[field] && [field, value];
  const changes = [
    differs("workerId"),
    differs("role"),
    differs("displayName", nameFor(row) ?? null),
    // Once a person has signed in, only they can change their address.
    user.joinedAt === null && differs("email"),
    row.areaIds.length > 0 && !sameIds(row.areaIds, user.areaIds) && ["areaIds", row.areaIds],
  ];
  return Object.fromEntries(changes.filter(Boolean));
}

/** Gives `{ problem }` for a row to skip, `{ user, changes }` for a known person, or else `{}`. */
export function planRow(admin, row, { sameId, sameEmail }) {
  const user = sameId ?? sameEmail;
  if (!user) return {};
  const isAnother =
    sameEmail &&
    (sameEmail.orgId !== admin.orgId ||
      sameEmail.id !== user.id ||
      (row.workerId && user.workerId && row.workerId !== user.workerId));
  if (isAnother) return { problem: skipFor("address_taken", row.email) };
  if (!user.active) return { problem: skipFor("deactivated", user.displayName) };
  const changes = changesTo(user, row);
  if (user.id === admin.id && changes.role) return { problem: skipFor("own_role") };
  return { user, changes };
}
