import { readInvitee } from "@osr/domain/accounts";
import { problem } from "@osr/domain/fields";
import { issueActivationCode } from "../accounts/activation-codes.js";
import { addressTaken } from "../accounts/address-change.js";
import { eraseUser } from "../accounts/deletion.js";
import { insertRows } from "../db/insert.js";
import { dropMail, queueMail } from "../mail/outbox.js";
import { Refusal } from "../refusal.js";
import { announcePeople } from "../accounts/announce.js";
import {
  checkPlacement,
  findUser,
  hasWorkerId,
  newUserRow,
  workerIdTaken,
} from "../accounts/users.js";
import { toIso } from "../time.js";

/** The mail is in the inviter's language, since the invitee has not chosen one yet. */
function mailInvitations(tx, users, language) {
  const mail = { key: "mail:invitation", values: { org: tx.org.name }, language };
  const mails = users
    .filter(({ active, email }) => active && email)
    .map(({ id }) => ({ ...mail, userId: id }));
  return queueMail(tx, mails);
}

/** Adds those of `people` whose address and worker id are free, and gives their users. */
export async function addUsers(tx, people, language) {
  const rows = people.map((person) => newUserRow(tx.org.id, tx.now, person, language));
  const users = await insertRows(tx.db, "users", rows, "on conflict do nothing returning *");
  await mailInvitations(tx, users, language);
  announcePeople(tx);
  return users;
}

/** Someone who is enrolled by worker id comes back with an `activationCode`. */
export async function inviteOne(tx, admin, person, language) {
  await checkPlacement(tx, person);
  if (person.workerId && (await hasWorkerId(tx, person.workerId))) throw workerIdTaken();
  const [user] = await addUsers(tx, [person], language);
  if (!user) throw addressTaken();
  if (!user.workerId || !user.active) return user;
  const { activationCode, expiresAt } = await issueActivationCode(tx, admin, user);
  return { ...user, activationCode, expiresAt: toIso(expiresAt) };
}

/** Corrects the address of someone who has never signed in, and invites them there. */
export async function readdressInvitation(tx, invitee, email, language) {
  await dropMail(tx, invitee);
  await tx.db.updateTable("users").set({ email }).where("id", "=", invitee.id).execute();
  await mailInvitations(tx, [{ ...invitee, email }], language);
  announcePeople(tx);
}

/** One bad address does not hold up the rest: each skipped one comes back with a message's key. */
export async function inviteMany(tx, { emails, ...details }, language) {
  const read = emails.map((typed) => ({ typed, ...readInvitee(typed) }));
  await checkPlacement(tx, details);
  const people = read.filter(({ email }) => email).map((person) => ({ ...details, ...person }));
  const invited = await addUsers(tx, people, language);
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
