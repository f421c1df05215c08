const finished = (link) => new Promise((resolve) => (link.onload = link.onerror = resolve));

// Browsers have service workers over HTTPS and on localhost only. Without one the app still works,
// but needs a connection to start.
async function installWorkers() {
  await navigator.serviceWorker.register("/app/sw.js");
  await navigator.serviceWorker.ready;
  await navigator.serviceWorker.register("/app/bare-address.js", { scope: "/" });
}

/**
 * Keeps the line busy while the first screen is drawn. The fonts and the second download, which the
 * build lists in the page, are fetched but not run. The service worker's files wait for them.
 */
export function fetchNextFiles() {
  const links = [...(document.querySelector("#next-files")?.content.children ?? [])];
  document.head.append(...links);
  Promise.all(links.map(finished))
    .then(installWorkers)
    .catch(() => {});
}
