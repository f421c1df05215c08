import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { osr, temporaryFolder } from "../support/process.js";
import { emptyDatabase, startServer } from "../support/server.js";
import { everyItem, FIXTURES, recordOf } from "./record.js";

/** Stored totals, which a migration may have had to fill, against the lists that they count. */
async function assertCountsAgree(server) {
  for (const role of ["employee", "supervisor", "manager"]) {
    const person = await server.signIn(`${role}@demo.example`);
    for (const query of ["", "mine=true"]) {
      const reports = await everyItem(person, "/reports", query);
      const counts = Object.entries(await person.get(`/reports/counts?${query}`));
      for (const [status, count] of counts) {
        const listed = reports.filter((report) => report.status === status).length;
        assert.equal(count, listed, `${role} ${query} ${status}`);
      }
    }
  }
}

for (const version of readdirSync(FIXTURES)) {
  test(`a database stored by version ${version} opens whole`, async (t) => {
    const read = (name) => readFileSync(new URL(`${version}/${name}`, FIXTURES));
    const { at, record } = JSON.parse(read("database.json"));
    const file = join(temporaryFolder(), "osr.sqlite");
    writeFileSync(file, gunzipSync(read("database.sqlite.gz")));

    const { database, drop } = await emptyDatabase();
    if (database.url) {
      const { code, output } = await osr(["restore", file], {
        env: { DATABASE_URL: database.url },
      });
      assert.equal(code, 0, output);
    }
    const server = await startServer(t, { at, database: database.url ? database : { file } });
    t.after(drop);
    assert.deepEqual(await recordOf(server), record);
    await assertCountsAgree(server);
    const env = database.url ? { DATABASE_URL: database.url } : { OSR_DATA: dirname(file) };
    const checked = await osr(["check"], { env });
    assert.equal(checked.code, 0, checked.output);
  });
}
