import { toIso } from "../time.js";

export const presentUser = (row) => ({ ...row, invited: row.joinedAt === null });

export const presentOrganisation = (row) => ({ ...row, createdAt: toIso(row.createdAt) });
