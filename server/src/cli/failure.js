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

// A fault of a driver or the system, as against a bug, whose stack is worth showing.
const isFault = (error) =>
  error.code ? !/^(ERR|FST|MODULE)_/.test(error.code) : error.constructor === Error;

/** Awaits `work`, and turns what is wrong with `database` or the disk into a Failure. */
export const explained = (database, work, opening = `Cannot use ${describe(database)}`) =>
  work.catch((error) => {
    if (error.code === "NEWER_DATABASE") throw new Failure(error.message);
    throw isFault(error) ? new Failure(`${opening}: ${reasonOf(error)}.`) : error;
  });
