import { resourceOf } from "@osr/domain/live";

/*
 * A reply that was asked for before the live connection opened may miss a change, and has to be
 * asked for again. So an app that has a saved copy to show lets its first reads wait for the
 * connection, and makes each of them once.
 */
const MOST_WAIT_MS = 2000;

const resourcesRead = new Set();
let held = null;

/** Makes reads wait until the returned function is called, or until they have waited too long. */
export function holdReads() {
  let release;
  held = new Promise((resolve) => (release = resolve));
  const timer = setTimeout(release, MOST_WAIT_MS);
  return () => {
    clearTimeout(timer);
    release();
  };
}

/** Resolves when a read of `url` may be sent. */
export async function clearToRead(url) {
  await held;
  resourcesRead.add(resourceOf(url));
}

/** The resources that have been read since this was last called. */
export function takeResourcesRead() {
  const resources = [...resourcesRead];
  resourcesRead.clear();
  return resources;
}
