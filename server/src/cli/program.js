import { isIP } from "node:net";
import { LANGUAGES } from "@osr/domain/model";
import { Command, InvalidArgumentError, Option } from "commander";
import { addAdmin } from "./add-admin.js";
import { backup, moveToPostgres, restore } from "./backup.js";
import { check } from "./check.js";
import { Failure } from "./failure.js";
import { manifest } from "../manifest.js";
import { demo, serve } from "./serve.js";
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

const force = (description) => new Option("--force", description);

const COMMANDS = [
  {
    usage: "serve",
    description: "run the API and the web app",
    options: [
      ...serverOptions(),
      option(
        "--backup-folder <folder>",
        "OSR_BACKUP_FOLDER",
        "for SQLite's daily backups (default: backups in the data folder)",
      ),
      new Option("--backups <mode>", "off makes none").choices(["daily", "off"]).default("daily"),
      option("--mail-from <address>", "MAIL_FROM", "the sender of mail"),
      new Option("--allow-new-orgs", "let people who were not invited create organisations"),
      new Option("--stand-in", "empty, in memory, and open to anyone with the code 000000"),
    ],
    action: serve,
  },
  {
    usage: "demo",
    description: "run the stand-in with a sample organisation",
    options: [
      ...serverOptions(),
      new Option("--language <code>", "of its forms and reports").choices(LANGUAGES).default("en"),
    ],
    action: demo,
  },
  {
    usage: "backup <file>",
    description: "write everything to one file, also while serving",
    options: [dataOption(), force("replace the file if it exists")],
    action: backup,
  },
  {
    usage: "restore <file>",
    description: "bring a backup back, with the server stopped",
    options: [dataOption(), force("replace the data that is there")],
    action: restore,
  },
  {
    usage: "check",
    description: "verify that the data is whole and agrees with itself, also while serving",
    options: [dataOption(), new Option("--repair", "rebuild all that is derived from reports")],
    action: check,
  },
  {
    usage: "add-admin <email>",
    description: "make an address an administrator and show its sign-in code, also while serving",
    options: [dataOption(), new Option("--org <name>", "its name or id, if there are several")],
    action: addAdmin,
  },
  {
    usage: "move-to-postgres",
    description: "copy the data folder into DATABASE_URL, with the server stopped",
    options: [dataOption(), force("replace the data that PostgreSQL holds")],
    action: moveToPostgres,
  },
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

  for (const { usage, description, options, action } of COMMANDS) {
    const command = program.command(usage).description(description).action(action);
    for (const each of options) command.addOption(each);
  }
  await program.parseAsync(argv).catch((error) => {
    console.error(error instanceof Failure ? error.message : error);
    process.exit(1);
  });
}
