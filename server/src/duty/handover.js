import { problem } from "@osr/domain/fields";
import { findUser } from "../accounts/users.js";
import { changeAction } from "../actions/change.js";
import { checkOwner, findAction } from "../actions/queries.js";
import { inBatches } from "../batches.js";
import { idsOf, loadStaff } from "../notifications/staff.js";
import { invalid } from "../refusal.js";
import { findCourse } from "../training/courses.js";
import { changeCourse } from "../training/service.js";
import { giveReports, releaseReports, reportsHeldBy } from "./handlers.js";

// New reports wait for the step under way.
const PIECES_A_STEP = 20;

const idsFrom = async (query) => idsOf(await query.execute()).sort();

async function countOf(query) {
  const counting = query.clearSelect().select((eb) => eb.fn.countAll().as("count"));
  return (await counting.executeTakeFirstOrThrow()).count;
}

const ownedIn = (db, table, { id }) =>
  db
    .selectFrom(table)
    .select("id")
    .where((eb) => eb.and({ ownerId: id, status: "open" }));

/**
 * What a user has open, as `read` gives each kind from its query. The actions of a course that they
 * run go with that course.
 */
async function workOf(db, user, read = idsFrom) {
  const courses = ownedIn(db, "courses", user).where("orgId", "=", user.orgId);
  const actions = ownedIn(db, "actions", user).where((eb) =>
    eb("courseId", "is", null).or("courseId", "not in", courses),
  );
  return {
    reports: await read(reportsHeldBy(db, [user.id]).select("id")),
    courses: await read(courses),
    actions: await read(actions),
  };
}

export const countWork = async (db, org, userId) =>
  workOf(db, await findUser({ db, org }, userId), countOf);

/* Each of these moves those pieces that have not changed hands meanwhile, and says how each counts. */

async function moveReports(tx, { by, userId, toId }, ids) {
  const staff = await loadStaff(tx);
  const found = await tx.db
    .selectFrom("reports")
    .selectAll()
    .where("id", "in", ids)
    .orderBy("seq")
    .execute();
  const held = found.filter(({ handlerId }) => handlerId === userId);
  const given = held.filter((report) => staff.handlersAmong([toId], report).length > 0);
  const released = held.filter((report) => !given.includes(report));
  await giveReports(tx, by, given, toId);
  await releaseReports(tx, staff, released, by);
  return [...given.map(() => "reports"), ...released.map(() => "released")];
}

const ownedMover =
  (kind, find, change) =>
  async (tx, { by, userId, toId }, ids) => {
    const moved = [];
    for (const id of ids) {
      const piece = await find(tx.db, id);
      if (piece?.ownerId !== userId || piece.status !== "open") continue;
      await change(tx, by, piece, { ownerId: toId });
      moved.push(kind);
    }
    return moved;
  };

const MOVERS = {
  reports: [moveReports, PIECES_A_STEP],
  courses: [ownedMover("courses", findCourse, changeCourse), 1],
  actions: [ownedMover("actions", findAction, changeAction), PIECES_A_STEP],
};

/**
 * The user `by` moves all that someone has open to another, by the same steps as one at a time. A
 * report that the other may not handle is left with nobody. A few pieces move in each transaction,
 * so a handover that is cut short has moved some, and another moves the rest.
 */
export async function handOver(ctx, by, userId, toId) {
  const reader = { db: ctx.db, org: { id: by.orgId } };
  const work = await workOf(ctx.db, await findUser(reader, userId));
  if (toId === userId) throw invalid({ toId: problem("someone_else") });
  await checkOwner(reader, toId, "toId");

  const counts = { reports: 0, released: 0, courses: 0, actions: 0 };
  for (const [kind, [move, size]] of Object.entries(MOVERS)) {
    const step = (ids) =>
      ctx.write(by.orgId, async (tx) => {
        await checkOwner(tx, toId, "toId");
        return move(tx, { by, userId, toId }, ids);
      });
    for (const counted of await inBatches(work[kind], size, step)) counts[counted] += 1;
  }
  return counts;
}
