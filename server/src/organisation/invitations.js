import { readInvitee } from "@osr/domain/accounts";
import { problem } from "@osr/domain/fields";
import { addressTaken } from "../accounts/address-change.js";
import { eraseUser } from "../accounts/deletion.js";
import { insertRows } from "../db/insert.js";
import { dropMail, queueMail } from "../mail/outbox.js";
import { Refusal } from "../refusal.js";
import { announcePeople } from "../accounts/announce.js";
import { checkAreaIds } from "../areas/areas.js";
import { findUser, newUserRow } from "../accounts/users.js";

/** The mail is in the inviter's language, since the invitee has not chosen one yet. */
function mailInvitations(tx, users, language) {
  const mail = { key: "mail:invitation", values: { org: tx.org.name }, language };
  const mails = users.filter(({ active }) => active).map(({ id }) => ({ ...mail, userId: id }));
  return queueMail(tx, mails);
}

/** Adds those of `people` whose address no organisation has yet, and gives their users. */
async function addUsers(tx, people, details, language) {
  await checkAreaIds(tx, details.areaIds);
  const rows = people.map((person) => newUserRow(tx.org.id, tx.now, { ...details, ...person }));
  const users = await insertRows(tx.db, "users", rows, "on conflict do nothing returning *");
  await mailInvitations(tx, users, language);
  announcePeople(tx);
  return users;
}

export async function inviteOne(tx, { email, ...details }, language) {
  const [user] = await addUsers(tx, [{ email }], details, language);
  if (!user) throw addressTaken();
  return user;
}

/** One bad address does not hold up the rest: each skipped one comes back with a message's key. */
export async function inviteMany(tx, { emails, ...details }, language) {
  const read = emails.map((typed) => ({ typed, ...readInvitee(typed) }));
  const invited = await addUsers(
    tx,
    read.filter(({ email }) => email),
    details,
    language,
  );
  const added = new Set(invited.map(({ email }) => email));
  const skipped = read
    .filter(({ email }) => !added.has(email))
    .map(({ typed, email }) => ({
      email: typed,
      key: email ? addressTaken().key : problem("email").key,
    }));
  return { invited, skipped };
}

async function findInvitee(tx, id) {
  const user = await findUser(tx, id);
  if (user.joinedAt !== null) throw new Refusal(409, "accounts:already_joined");
  return user;
}

export async function resendInvitation(tx, id, language) {
  const user = await findInvitee(tx, id);
  if (!user.active) throw new Refusal(409, "accounts:invitee_deactivated");
  await dropMail(tx, user, "mail:invitation");
  await mailInvitations(tx, [user], language);
}

/** An invitee may already own an action, so the row is emptied rather than removed. */
export const withdrawInvitation = async (tx, id) => eraseUser(tx, await findInvitee(tx, id));
