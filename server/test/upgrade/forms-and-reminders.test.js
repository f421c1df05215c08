import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { DAY } from "../../src/time.js";
import { temporaryFolder } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";
import { FIXTURES } from "./record.js";

// These versions had no checklists, and worked out reminder figures anew at each request.
for (const version of ["1.0.0", "1.1.0"]) {
  test(
    `the forms and reminders of version ${version} follow today's rules`,
    onSqlite,
    async (t) => {
      const read = (name) => readFileSync(new URL(`${version}/${name}`, FIXTURES));
      const file = join(temporaryFolder(), "osr.sqlite");
      writeFileSync(file, gunzipSync(read("database.sqlite.gz")));
      const { at } = JSON.parse(read("database.json"));
      const server = await startServer(t, { at, database: { file } });
      const admin = await server.signIn("admin@demo.example");

      const forms = (await admin.get("/templates")).items;
      assert.ok(forms.every(({ starter, language }) => language === (starter && "en")));
      const { questions } = forms.find(({ starter }) => starter === "hazard");
      assert.equal(questions.find(({ meaning }) => meaning === "danger_now").required, true);
      const weekly = forms.find(({ starter }) => starter === "weekly_check").questions;
      const passing = weekly.map(({ passValues }) => passValues).filter(Boolean);
      assert.deepEqual(passing, [[true], [true], [true], [true]]);
      assert.equal((await admin.get("/analytics/checks?days=365")).due, 0);

      const employee = await server.signIn("employee@demo.example");
      assert.equal((await employee.get("/reminders")).items.length, 1);
      const figures = () => admin.get("/analytics/reminders?figure=answered&days=365&limit=100");
      const before = (await figures()).items;
      assert.ok(
        before.length > 0 && before.every(({ due, answered }) => due >= 5 && answered <= due),
      );
      server.clock.advance(7 * DAY);
      await server.runJobs();
      assert.deepEqual((await figures()).items.slice(1), before);
    },
  );
}
