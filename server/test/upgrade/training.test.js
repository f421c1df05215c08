import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { temporaryFolder } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";
import { FIXTURES } from "./record.js";

const [OLDEST] = readdirSync(FIXTURES).sort();

test(
  "an upgrade joins typed topics to the listed ones, and ends courses with no open action",
  onSqlite,
  async (t) => {
    const file = join(temporaryFolder(), "osr.sqlite");
    writeFileSync(
      file,
      gunzipSync(readFileSync(new URL(`${OLDEST}/database.sqlite.gz`, FIXTURES))),
    );
    const stored = new Database(file);
    const courses = stored.prepare("select id, status from courses order by id").all();
    assert.ok(courses.some(({ status }) => status === "done"));
    stored.exec("update courses set status = 'open'");
    const typed = stored.prepare("update reports set topic = 'first aid' where topic is not null");
    assert.ok(typed.run().changes > 0);
    stored.close();

    const { db } = (await startServer(t, { database: { file } })).ctx;
    const topics = db
      .selectFrom("reports")
      .select("topic")
      .distinct()
      .where("topic", "is not", null);
    assert.deepEqual(await topics.execute(), [{ topic: "first_aid" }]);
    const ended = db.selectFrom("courses").select(["id", "status"]).orderBy("id");
    assert.deepEqual(await ended.execute(), courses);
  },
);
