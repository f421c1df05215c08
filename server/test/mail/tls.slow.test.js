import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import test from "node:test";
import { eventually, spawnServer, temporaryFolder } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";
import { startMailServer } from "./smtp.js";

const PASSWORD = "p@ss/wörd:1";
const folder = temporaryFolder();
execFileSync(
  "openssl",
  "req -x509 -newkey rsa:2048 -nodes -keyout key -out cert -subj /CN=test -addext subjectAltName=IP:127.0.0.1".split(
    " ",
  ),
  { cwd: folder, stdio: "ignore" },
);
const [key, cert] = ["key", "cert"].map((name) => readFileSync(join(folder, name)));

/** A mail server that wants a login. `logins` says of each one whether it came encrypted. */
async function guardedMailServer(t, options) {
  const logins = [];
  const { url, inbox } = await startMailServer(t, {
    key,
    cert,
    disabledCommands: [],
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push(secure);
      done(password === PASSWORD ? null : new Error("Wrong password"), { user: username });
    },
    ...options,
  });
  const urlWith = (password) => {
    const address = `safety:${encodeURIComponent(password)}@${new URL(url).host}`;
    return options?.secure ? `smtps://${address}` : `smtp://${address}?requireTLS=true`;
  };
  return { urlWith, inbox, logins };
}

for (const [way, options] of [
  ["TLS from the start", { secure: true }],
  ["STARTTLS", {}],
]) {
  test(`osr serve logs in to a mail server over ${way}`, onSqlite, async (t) => {
    const { urlWith, inbox, logins } = await guardedMailServer(t, options);
    const env = { SMTP_URL: urlWith(PASSWORD), NODE_EXTRA_CA_CERTS: join(folder, "cert") };
    const { guest } = await spawnServer(
      t,
      ["serve", "--allow-new-orgs", "--data", temporaryFolder()],
      { env },
    );
    await guest.post("/auth/code", { email: "ana@south.example" });
    const { to, text } = await eventually(() => inbox[0]);
    await guest.post("/auth/verify", { email: to, code: /\d{6}/.exec(text)[0] });
    assert.deepEqual(logins, [true]);
  });
}

/** How many of three mails still wait after one run of the job. */
async function unsentOfThree(t, smtpUrl) {
  const server = await startServer(t, {
    standIn: false,
    allowNewOrgs: true,
    smtpUrl,
    logger: false,
  });
  for (const name of ["ana", "bo", "luz"]) {
    await server.guest.post("/auth/code", { email: `${name}@south.example` });
  }
  await server.runJobs();
  return (await server.ctx.db.selectFrom("outbox").select("id").execute()).length;
}

test("the password goes to no server with an unknown certificate or without TLS", async (t) => {
  for (const options of [{ secure: true }, {}, { disabledCommands: ["STARTTLS"] }]) {
    const { urlWith, logins } = await guardedMailServer(t, options);
    assert.deepEqual([await unsentOfThree(t, urlWith(PASSWORD)), logins], [3, []]);
  }
});

test("a refused login keeps the mail, and is not repeated for each one", async (t) => {
  const { urlWith, logins } = await guardedMailServer(t);
  const trusting = `${urlWith("mistyped")}&tls.ca=${encodeURIComponent(cert)}`;
  assert.deepEqual([await unsentOfThree(t, trusting), logins], [3, [true]]);
});
