import { setTimeout as sleep } from "node:timers/promises";
import { v7 as newId } from "uuid";
import { Refusal } from "../../refusal.js";

/*
 * An import decides what is new before it stores anything, so an organisation's imports and undos
 * take turns, also across processes. The holder of the turn counts a beat in the database. If the
 * count stands still, its process has died, and no clock is needed to tell.
 */
const BEAT = 2000;
const SILENCE = 10_000;
const POLL = 200;

async function takeTurn(ctx, orgId, holder) {
  let [heard, since] = [null, 0];
  async function tryToTake({ db }) {
    const turn = await db
      .selectFrom("importTurns")
      .selectAll()
      .where("orgId", "=", orgId)
      .executeTakeFirst();
    const sound = turn && `${turn.holder} ${turn.beat}`;
    if (sound !== heard) [heard, since] = [sound, performance.now()];
    if (turn && performance.now() - since < SILENCE) return false;
    await db.deleteFrom("importTurns").where("orgId", "=", orgId).execute();
    await db.insertInto("importTurns").values({ orgId, holder, beat: 0 }).execute();
    return true;
  }
  while (!(await ctx.write(orgId, tryToTake))) await sleep(POLL);
}

/** Runs `work(write)` in the organisation's turn. `write` is `ctx.write` for as long as that lasts. */
export async function inTurn(ctx, orgId, work) {
  const holder = newId();
  const isOurs = (eb) => eb.and({ orgId, holder });
  const write = (step) =>
    ctx.write(orgId, async (tx) => {
      const { numUpdatedRows } = await tx.db
        .updateTable("importTurns")
        .set((eb) => ({ beat: eb("beat", "+", 1) }))
        .where(isOurs)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) throw new Refusal(409, "transfer:overtaken");
      return step(tx);
    });
  await takeTurn(ctx, orgId, holder);
  // A beat that fails will fail the work's next write too.
  const beating = setInterval(() => write(() => {}).catch(() => {}), BEAT).unref();
  try {
    return await work(write);
  } finally {
    clearInterval(beating);
    await ctx.write(orgId, ({ db }) => db.deleteFrom("importTurns").where(isOurs).execute());
  }
}
