import { actionsResolve } from "@osr/domain/status";
import { sql } from "kysely";
import { signal } from "../live/signals.js";
import { todayOf } from "./store.js";

/** Ends a course whose actions have all ended one by one: as held if any was done. */
export async function settleCourse(tx, courseId) {
  const actions = await tx.db
    .selectFrom("actions")
    .select("status")
    .where("courseId", "=", courseId)
    .execute();
  if (actions.some(({ status }) => status === "open")) return;
  const today = todayOf(tx);
  const asDone = {
    status: "done",
    date: sql`case when date > ${today} then ${today} else date end`,
  };
  const course = await tx.db
    .updateTable("courses")
    .set(actionsResolve(actions) ? asDone : { status: "cancelled" })
    .where("id", "=", courseId)
    .returning(["plannerId", "ownerId"])
    .executeTakeFirst();
  signal(tx, [course.plannerId, course.ownerId], "training");
}
