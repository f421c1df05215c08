import { prepared } from "./prepared.js";

/*
 * How many bytes someone has stored under a `key`, which ends in a space and their id. The count
 * starts again when its `period` changes, so no row needs clearing and a corrected clock does no harm.
 */

const usedRows = prepared((db, key, period) =>
  db.selectFrom("allowances").select("bytes").where("key", "=", key).where("period", "=", period),
);

export const bytesUsed = async (db, { key, period }) =>
  (await usedRows(db, key, period))[0]?.bytes ?? 0;

const addedRows = prepared((db, key, period, bytes) =>
  db
    .insertInto("allowances")
    .values({ key, period, bytes })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((eb) => ({
        period,
        bytes: eb
          .case()
          .when("allowances.period", "=", period)
          .then(eb("allowances.bytes", "+", eb.ref("excluded.bytes")))
          .else(eb.ref("excluded.bytes"))
          .end(),
      })),
    )
    .returning("bytes"),
);

/** Adds to what is used, and gives the new total. */
export const addBytesUsed = async (db, { key, period }, bytes) =>
  (await addedRows(db, key, period, bytes))[0].bytes;

/** Deletes a user's counts, since they could reveal which reports the person added to. */
export const forgetAllowances = ({ db }, user) =>
  db.deleteFrom("allowances").where("key", "like", `% ${user.id}`).execute();
