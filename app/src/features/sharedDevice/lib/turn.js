import { durableStorage } from "../../../helpers/durableStorage";

/*
 * A turn is one person's time on a shared device: `{ endsAt, reported }`. It is stored, so that a
 * reload or a second tab does not start it again.
 */
const SHARED_KEY = "osr:shared-device";
const TURN_KEY = "osr:shared-turn";

const IDLE_MS = 2 * 60_000;
/** Long enough to read that a report was sent, and to ask to stay. */
export const LAST_CALL_MS = 15_000;

export const isShared = async () => (await durableStorage.getItem(SHARED_KEY)) === "true";

export const forgetTurn = () => durableStorage.multiRemove([TURN_KEY]);

export async function setShared(shared) {
  await forgetTurn();
  await durableStorage.setItem(SHARED_KEY, String(shared));
}

const fresh = () => ({ endsAt: Date.now() + IDLE_MS });

/** A clock that was set back must not make a turn last. */
function timeLeftOf({ endsAt }) {
  const left = endsAt - Date.now();
  return left > 2 * IDLE_MS ? 0 : left;
}

/** Changes the turn, unless it is over, and gives the milliseconds that are left of it. */
async function changeTurn(change) {
  let turn;
  await durableStorage.update(TURN_KEY, (text) => {
    const stored = JSON.parse(text) ?? fresh();
    turn = timeLeftOf(stored) > 0 ? change(stored) : stored;
    return JSON.stringify(turn);
  });
  return timeLeftOf(turn);
}

export const readTimeLeft = () => changeTurn((turn) => turn);
/** After a report, a touch may be the next person's. */
export const noteActivity = () => changeTurn((turn) => (turn.reported ? turn : fresh()));
export const noteReport = () =>
  changeTurn(() => ({ endsAt: Date.now() + LAST_CALL_MS, reported: true }));
export const prolongTurn = () => changeTurn(fresh);
