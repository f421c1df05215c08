// Browsers have service workers over HTTPS and on localhost only. Without one the app still works,
// but needs a connection to start. It waits for the page, so as not to slow the first screen.
addEventListener("load", () => installWorkers().catch(() => {}));

async function installWorkers() {
  await navigator.serviceWorker.register("/app/sw.js");
  await navigator.serviceWorker.ready;
  await navigator.serviceWorker.register("/app/bare-address.js", { scope: "/" });
}
