import { EventEmitter } from "node:events";
import { connect } from "./db/connect.js";
import { dialectOf } from "./db/dialect.js";
import { createHealth, requireWritable } from "./db/health.js";
import { migrate } from "./integrity/migrate.js";
import { createOffload } from "./db/offload.js";
import { prepared } from "./db/prepared.js";
import { followAccess } from "./duty/access.js";
import { createLine } from "./http/line.js";
import { createJobs } from "./jobs.js";

const DEFAULTS = {
  /** `{ url }`, `{ file }`, or `{}` for memory. */
  database: {},
  /** Where a SQLite file is backed up every day; without it, nowhere. */
  backupFolder: undefined,
  standIn: false,
  allowNewOrgs: false,
  rateLimit: true,
  /** scrypt's N, r and p: OWASP's for 16 MiB of memory. A hash records them, so they can be raised. */
  passwordCost: [2 ** 14, 8, 5],
  /** How many threads do long reads. With none, the main thread does them. */
  readerThreads: 2,
  /** Raise it in a release whose API earlier apps would misread. */
  oldestApp: "1.1.0",
  smtpUrl: undefined,
  mailFrom: undefined,
  /** Where people reach the server, for links in mail. */
  publicUrl: undefined,
  trustProxy: false,
  /** Fastify's `logger` option. */
  logger: false,
  now: () => Date.now(),
  /** Shows a line to the operator. */
  print: (line) => console.log(line),
};

export const withDefaults = (options) => ({
  ...DEFAULTS,
  ...Object.fromEntries(Object.entries(options).filter(([, value]) => value !== undefined)),
});

const lockOrg = prepared((db, id) =>
  dialectOf(db).lockRows(db.selectFrom("orgs").selectAll().where("id", "=", id)),
);

/** What every feature works with: the database, the clock, the settings and background jobs. */
export async function createContext(config, log) {
  const db = await connect(config.database);
  await migrate(db)
    .then(() => requireWritable(db))
    .catch(async (error) => {
      await db.destroy();
      throw error;
    });
  const offload = createOffload(db, config);

  // A write that waits for its organisation's lock holds a connection, so a crowd of them would
  // leave none for anyone else. Only the next one waits there, and the rest wait here.
  const writers = createLine({ each: 2 });
  async function inTurn(orgId, work) {
    let leave;
    if (orgId) await new Promise((start) => (leave = writers.join(orgId, 1, start)));
    return db
      .transaction()
      .execute(work)
      .finally(() => leave?.());
  }

  /**
   * Runs `work(tx)` in one transaction. Writes of one organisation take turns, on PostgreSQL as on
   * SQLite, so what `work` reads stays true until it commits. Inside, query `tx.db` only: `ctx.db`
   * would wait for this very transaction. `orgId` is null for writes outside any organisation.
   */
  async function write(orgId, work) {
    const committed = [];
    const result = await inTurn(orgId, async (transaction) => {
      const org = orgId && (await lockOrg(transaction, orgId))[0];
      const afterCommit = (step) => committed.push(step);
      const accessChanged = new Set();
      const tx = { ctx, db: transaction, org, now: ctx.now(), afterCommit, accessChanged };
      const outcome = await work(tx);
      if (accessChanged.size > 0) await followAccess(tx);
      return outcome;
    });
    for (const step of committed) {
      try {
        await step();
      } catch (error) {
        log.error(error.stack);
      }
    }
    return result;
  }

  const ctx = {
    config,
    log,
    db,
    now: config.now,
    write,
    offload: offload.run,
    health: createHealth(db),
    jobs: createJobs(log, config.now),
    /** Each `(tx, changes)` runs inside every transaction that changes reports. */
    reportWatchers: [],
    /** Tells other features of this process what was committed. */
    events: new EventEmitter(),
    async close() {
      await ctx.jobs.stop();
      await offload.close();
      await db.destroy();
    },
  };
  return ctx;
}
