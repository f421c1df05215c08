import { isIP } from "node:net";
import { Command, InvalidArgumentError, Option } from "commander";
import { Failure } from "./failure.js";
import { manifest } from "./manifest.js";
import { DEFAULT_FOLDER } from "./storage.js";

function port(text) {
  if (/^\d{1,5}$/.test(text) && Number(text) < 2 ** 16) return Number(text);
  throw new InvalidArgumentError("Give a number from 0 to 65535.");
}

function proxies(text) {
  const list = text.split(",").map((entry) => entry.trim());
  if (list.every((entry) => entry === "loopback" || isIP(entry.split("/")[0]))) return list;
  throw new InvalidArgumentError("Give IP addresses, ranges such as 10.0.0.0/8, or loopback.");
}

const option = (flags, variable, description) => new Option(flags, description).env(variable);

const dataOption = () =>
  option("--data <folder>", "OSR_DATA", `where SQLite keeps the data (default: ${DEFAULT_FOLDER})`);

const serverOptions = () => [
  option("--port <number>", "PORT", "0 takes any free port").argParser(port).default(3000),
  option("--host <address>", "OSR_HOST", "0.0.0.0 lets other devices in").default("127.0.0.1"),
  dataOption(),
  option("--public-url <url>", "OSR_PUBLIC_URL", "where people reach the server"),
  option("--trust-proxy <addresses>", "OSR_TRUST_PROXY", "reverse proxies").argParser(proxies),
  new Option("--rate-limit <mode>", "off is for benchmarks").choices(["on", "off"]).default("on"),
  new Option("--log-requests", "log each request's route, status and duration"),
];

const VARIABLES = `
Variables:
  DATABASE_URL  use PostgreSQL: postgres://user:password@host/database
  SMTP_URL      send mail: smtps://user:password@host`;

export async function run(argv) {
  // Whatever this process writes (database, backups, uploads) is for its owner alone.
  process.umask(0o077);
  const program = new Command("osr").description(manifest.description).version(manifest.version);
  program.addHelpText("afterAll", VARIABLES);

  /** A command's module loads only when it runs, which keeps `--help` quick. */
  function command(usage, description, options, load) {
    const added = program.command(usage).description(description);
    for (const each of options) added.addOption(each);
    added.action(async (...given) => (await load())(...given));
  }

  command(
    "serve",
    "run the API and the web app",
    [
      ...serverOptions(),
      option("--mail-from <address>", "MAIL_FROM", "the sender of mail"),
      new Option("--allow-new-orgs", "let people who were not invited create organisations"),
      new Option("--stand-in", "empty, in memory, and open to anyone with the code 000000"),
    ],
    async () => (await import("./serve.js")).serve,
  );

  await program.parseAsync(argv).catch((error) => {
    console.error(error instanceof Failure ? error.message : error);
    process.exit(1);
  });
}
