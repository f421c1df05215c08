/** Something that the operator can put right. It is shown as one line, with no stack. */
export class Failure extends Error {}

// A refused connection to a name with several addresses has a code and no message.
const reasonOf = (error) => error.message || error.code;

/** A database's name for messages; a URL loses its password. */
export function describe({ url, file }) {
  if (!url) return file;
  const { host, pathname } = new URL(url);
  return `PostgreSQL at ${host}${pathname}`;
}

const isUnusable = (error, { url }) =>
  url ? !(error instanceof TypeError || error instanceof SyntaxError) : /^SQLITE_/.test(error.code);

/** Awaits `opening`, and turns what is wrong with `database` into a Failure. */
export const explained = (database, opening) =>
  opening.catch((error) => {
    if (error.code === "NEWER_DATABASE") throw new Failure(error.message);
    if (error instanceof Failure || !isUnusable(error, database)) throw error;
    throw new Failure(`Cannot use ${describe(database)}: ${reasonOf(error)}.`);
  });
