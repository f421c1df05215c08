import { existsSync } from "node:fs";
import { dialectOf } from "../db/dialect.js";
import { isUpToDate } from "../integrity/migrate.js";
import { rebuildDerived } from "../integrity/rebuild.js";
import { findLosses, findStaleDerived } from "../integrity/verify.js";
import { describe, explained, Failure } from "./failure.js";
import { chosenDatabase, withDatabase } from "./storage.js";

const RESTORE = "Restore the last backup that passes this check.";
const DAMAGED = "The file is damaged. If osr check --repair does not help, restore a backup.";
const REPAIR = "No report is lost. Stop the server and run osr check --repair.";

/** Gives `work` the data as it is at one moment, whatever a server writes meanwhile. */
const atOneMoment = (database, work) =>
  withDatabase({ ...database, readonly: true }, (db) => {
    const reading = db.transaction();
    return (database.url ? reading.setIsolationLevel("repeatable read") : reading).execute(work);
  });

/** The lines that say what is wrong; none if all is well. */
async function faultsOf(db) {
  const damage = await dialectOf(db).damage(db);
  if (damage.length > 0) return [...damage, DAMAGED];
  const losses = await findLosses(db);
  const stale = (await findStaleDerived(db)).map((name) => `Out of step with the reports: ${name}`);
  if (losses.length > 0) return [...losses, ...stale, RESTORE];
  return stale.length > 0 ? [...stale, REPAIR] : [];
}

async function checkDatabase(database, repair) {
  const name = describe(database);
  if (database.file && !existsSync(database.file)) throw new Failure(`${name} does not exist.`);
  if (!(await atOneMoment(database, isUpToDate))) {
    throw new Failure(
      `${name} is from another version. Check it with that one, or upgrade it by starting osr serve.`,
    );
  }
  if (repair) {
    await withDatabase(database, (db) => db.transaction().execute(rebuildDerived));
    console.log("Rebuilt the totals, the analytics facts, the Inbox order and the word index.");
  }
  const faults = await atOneMoment(database, faultsOf);
  if (faults.length > 0) throw new Failure([`${name} is not sound.`, ...faults].join("\n"));
  console.log(`${name} is whole and agrees with itself.`);
}

export function check(options) {
  const database = chosenDatabase(options);
  return explained(database, checkDatabase(database, options.repair));
}
