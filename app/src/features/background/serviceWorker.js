/* global clients, self */
import { restoreSession } from "../../api/session";
import { currentSession } from "../../redux/store";
import { fetchWorkerPass } from "./api/workerPass";
import { sendWaiting } from "./lib/sendWaiting";

/*
 * The part of the service worker that sends with no page open. It is bundled from the app's own
 * modules, with `x.worker.js` in place of any `x.js` that needs a page. It uses a pass and never
 * `api`, whose renewing of the session would race with that of an open page.
 */

const HEAD_START_MS = 10_000;

async function sendQueue() {
  // An open page is sending already. It may yet be closed, so what it leaves is sent from here.
  const pages = await clients.matchAll({ type: "window" });
  if (pages.length > 0) await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  await restoreSession();
  const session = currentSession();
  const done = await sendWaiting(session.userId && fetchWorkerPass(session));
  // This is what makes the browser try again later.
  if (!done) throw new Error("Some reports are still unsent");
}

self.addEventListener("sync", (event) => event.waitUntil(sendQueue()));
