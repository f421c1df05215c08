import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { HOUR } from "../server/src/time.js";
import { startMailServer } from "../server/test/mail/smtp.js";
import { startServer } from "../server/test/support/server.js";

test("a mail server that acknowledges after 25 seconds gets one copy", async (t) => {
  let copies = 0;
  const onData = (stream, session, done) =>
    stream.resume().on("end", () => (copies += 1) && sleep(25_000).then(() => done()));
  const { url } = await startMailServer(t, { onData });
  const server = await startServer(t, { smtpUrl: url });
  const admin = await server.signIn("ana@south.example");
  await admin.post("/orgs", { name: "South", country: "CO", firstArea: "Yard" });
  await admin.post("/users", { email: "luz@south.example" });
  await server.runJobs();
  server.clock.advance(HOUR);
  await server.runJobs();
  assert.equal(copies, 1);
});
