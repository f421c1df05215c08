import { randomUUID } from "node:crypto";

/** The rows of the access table for the letterhead, given its groups of people. */
export const letterheadRows = ({ members, admins }) => [
  ["GET /letterhead", members],
  ["PUT /letterhead/logo", admins, null, (scene) => scene.picture],
  ["DELETE /letterhead/logo", admins],
  [
    "PATCH /letterhead/documents/{document}",
    admins,
    "document",
    () => ({ code: randomUUID().slice(0, 8) }),
  ],
];
