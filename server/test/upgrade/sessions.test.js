import assert from "node:assert/strict";
import { createHmac, scryptSync } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { DAY, MINUTE } from "../../src/time.js";
import { refresh, verify } from "../accounts/helpers.js";
import { temporaryFolder } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";
import { FIXTURES } from "./record.js";

const EMAIL = "employee@demo.example";
const PASSWORD = "a long password";

/** Adds a password, a live session and an ended one to a database, as version 1.1.0 stored them. */
function signInAsBefore(file) {
  const db = new Database(file);
  const secret = db.prepare("select value from secrets where name = 'accounts'").pluck().get();
  const subject = db.prepare('select "authSubject" from users where email = ?').pluck().get(EMAIL);
  const key = scryptSync(PASSWORD, "salt", 32, { N: 16384, r: 8, p: 5 }).toString("base64url");
  db.prepare("insert into passwords values (?, ?)").run(subject, `16384$8$5$salt$${key}`);
  const addSession = db.prepare("insert into sessions values (?, ?, null, 0, ?)");
  addSession.run("live", subject, Date.now() + DAY);
  addSession.run("ended", subject, Date.now() - MINUTE);
  db.prepare("update users set email = ? where email = ?").run("ana@xn--pea-8ma.example", EMAIL);
  db.close();
  return (...parts) => createHmac("sha256", secret).update(parts.join("\n")).digest("base64url");
}

test(
  "the passwords and sessions of version 1.1.0 go on working, and ended ones stay ended",
  onSqlite,
  async (t) => {
    const file = join(temporaryFolder(), "osr.sqlite");
    writeFileSync(file, gunzipSync(readFileSync(new URL("1.1.0/database.sqlite.gz", FIXTURES))));
    const digest = signInAsBefore(file);
    const tokenOf = (id, purpose) => `${id}.0.${digest(purpose, id, 0)}`;
    const server = await startServer(t, { standIn: false, database: { file } });

    const { body } = await verify(server, { email: "ana@peña.example", password: PASSWORD });
    assert.equal((await refresh(server, tokenOf("live", "refresh"))).body.userId, body.user.id);
    const cookie = `osr_refresh=${tokenOf("live", "cookie")}; osr_pass=${digest("pass", "live")}`;
    assert.equal((await server.guest.post("/auth/refresh", {}, { cookie })).userId, body.user.id);
    server.clock.advance(-DAY);
    assert.equal((await refresh(server, tokenOf("ended", "refresh"))).status, 401);
  },
);
