import { can } from "@osr/domain/access";
import { toIso } from "../time.js";

export const presentUser = (row) => ({
  ...row,
  invited: row.joinedAt === null,
  guest: Boolean(row.guestKey),
  emailConfirmed: Boolean(row.emailConfirmed),
});

/** A worker id can be a national id, so it is not left on the screen of a shared phone. */
export const presentSelf = (row) =>
  presentUser(can(row, "manageOrganisation") ? row : { ...row, workerId: undefined });

export const presentOrganisation = (row) => ({
  ...row,
  guestReports: Boolean(row.guestReports),
  createdAt: toIso(row.createdAt),
});
