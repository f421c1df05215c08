import { usersOf, wantsMail } from "../accounts/users.js";
import { queueMail } from "../mail/outbox.js";
import { responseHoursOf } from "../notifications/response-times.js";
import { loadStaff } from "../notifications/staff.js";
import { dayOf, HOUR, localIso } from "../time.js";
import { switchPathOf } from "./switch.js";

const WAITING = new URL("waiting.js", import.meta.url).href;
// By the organisation's clock. A server that was down all morning leaves that day out.
const FROM = "07:00";
const UNTIL = "12:00";
// Its figures are of this morning, so a mail that is held up for longer is dropped.
const KEPT_FOR = 12 * HOUR;
const PEOPLE_A_STEP = 50;

const notYetOn = (day) => (eb) => eb("digestDay", "is", null).or("digestDay", "!=", day);

/** An organisation's first digest comes on the first morning that it sees from the start. */
function isMorning({ timezone, createdAt }, now) {
  const local = localIso(now, timezone);
  const at = (time) => `${dayOf(now, timezone)}T${time}`;
  return localIso(createdAt, timezone) < at(FROM) && at(FROM) <= local && local < at(UNTIL);
}

async function mailsFor(ctx, org, users, { now, today }) {
  // The staff list knows whose areas a person covers today.
  const staff = await loadStaff({ db: ctx.db, org, now });
  const waiting = await ctx.offload(WAITING, "waitingForEach", {
    users: users.map((user) => staff.find(user.id) ?? user),
    ...{ now, today, hours: await responseHoursOf(ctx.db, org.id) },
  });
  const mails = [];
  for (const [at, user] of users.entries()) {
    if (waiting[at].length === 0) continue;
    const values = { lines: waiting[at], stopPath: await switchPathOf(ctx, user) };
    mails.push({ userId: user.id, key: "digest:mail", values, expiresAt: now + KEPT_FOR });
  }
  return mails;
}

/** Whichever process marks a person's day queues their mail. Gives whether more people may be left. */
async function digestNextPeople(ctx, org) {
  const now = ctx.now();
  const today = dayOf(now, org.timezone);
  const users = await usersOf(ctx.db, org.id)
    .selectAll()
    .where(wantsMail)
    .where("digestEnabled", "=", true)
    .where(notYetOn(today))
    .limit(PEOPLE_A_STEP)
    .execute();
  if (users.length === 0) return false;
  const mails = await mailsFor(ctx, org, users, { now, today });
  const ids = users.map(({ id }) => id);
  await ctx.write(org.id, async (tx) => {
    const marked = await tx.db
      .updateTable("users")
      .set({ digestDay: today })
      .where("id", "in", ids)
      .where(notYetOn(today))
      .returning("id")
      .execute();
    const own = mails.filter(({ userId }) => marked.some(({ id }) => id === userId));
    await queueMail(tx, own);
  });
  return true;
}

export async function sendDigests(ctx, stopping) {
  const orgs = await ctx.db.selectFrom("orgs").select(["id", "timezone", "createdAt"]).execute();
  for (const org of orgs) {
    let more = true;
    while (more && !stopping.aborted && isMorning(org, ctx.now())) {
      more = await digestNextPeople(ctx, org);
    }
  }
}
