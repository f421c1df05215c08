import assert from "node:assert/strict";
import test from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { createJobs } from "../../src/jobs.js";
import { DAY, MINUTE } from "../../src/time.js";

test("after the clock jumps, jobs wait for it to settle unless they run on any clock", async (t) => {
  let [elapsed, error] = [0, 0];
  t.mock.method(performance, "now", () => elapsed);
  const jobs = createJobs(console, () => elapsed + error);
  const ran = [];
  jobs.add("deletes", DAY, () => ran.push("deletes"));
  jobs.add("rings", DAY, () => ran.push("rings"), { onAnyClock: true });
  jobs.start();
  t.after(jobs.stop);

  async function runAfter(time, clockError) {
    [elapsed, error] = [elapsed + time, clockError];
    for (const name of ["deletes", "rings"]) jobs.wake(name);
    await settle();
    return ran.splice(0);
  }
  assert.deepEqual(await runAfter(0, 0), ["deletes", "rings"]);
  assert.deepEqual(await runAfter(MINUTE, 30 * DAY), ["rings"]);
  assert.deepEqual(await runAfter(5000, 0), ["rings"]);
  assert.deepEqual(await runAfter(2 * MINUTE, 0), ["deletes", "rings"]);
  assert.deepEqual(await runAfter(MINUTE, DAY), ["rings"]);
  assert.deepEqual(await runAfter(2 * MINUTE, DAY), ["deletes", "rings"]);
});
