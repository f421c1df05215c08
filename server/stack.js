import { readdirSync } from "node:fs";

/**
 * The folders of `src/`, from the top down. A folder may import only from the rows below its own.
 * Put a new folder in the lowest row that lies above everything it imports, or give it a new row.
 */
const STACK = [
  ["cli"],
  ["app.js", "demo"],
  ["payroll", "committee", "privacy"],
  ["context.js", "intake", "transfer", "organisation", "upkeep", "guests", "letterhead"],
  ["duty", "hazards", "indicators"],
  ["sign-in", "triage", "training", "analytics"],
  ["photos", "digest", "integrity"],
  ["actions", "checklists"],
  ["workflow", "incidents"],
  ["reminders", "board"],
  ["notifications"],
  ["reports", "sites"],
  ["accounts", "templates", "facts", "posters"],
  ["shifts"],
  ["areas", "sensitive"],
  ["http", "live", "mail"],
  ["db"],
];

const entries = readdirSync(new URL("src", import.meta.url), { withFileTypes: true });
const unlisted = entries.filter(({ name }) => ![...STACK.flat(), "locales"].includes(name));
const newFolder = unlisted.find((entry) => entry.isDirectory());
if (newFolder) throw new Error(`Add server/src/${newFolder.name} to the stack in server/stack.js.`);

const pathOf = (name) => `./server/src/${name}`;
const zone = (name, forbidden) => ({
  target: pathOf(name),
  from: forbidden.map(pathOf),
  message: "A folder imports only from the rows below its own in server/stack.js.",
});

/** The stack as zones of `import/no-restricted-paths`. Loose files such as time.js lie below it. */
export const SERVER_STACK = [
  ...STACK.flatMap((row, depth) =>
    row.map((name) =>
      zone(
        name,
        STACK.slice(0, depth + 1)
          .flat()
          .filter((other) => other !== name),
      ),
    ),
  ),
  ...unlisted.map(({ name }) => zone(name, STACK.flat())),
  {
    target: pathOf("db/migrations"),
    from: "./server/src",
    except: ["./db/columns.js", "./db/dialect.js", "./db/insert.js"],
    message: "A released migration must never change, so it keeps its own copy of what it needs.",
  },
].filter(({ from }) => from.length > 0);
