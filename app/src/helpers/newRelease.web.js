const bundlesOf = (page) =>
  [...page.querySelectorAll("script[src*='/_expo/']")].map((script) => script.getAttribute("src"));

/** Reloads the page if the server has a newer release, which no longer has this one's files. */
export async function reloadIfReplaced() {
  const reply = await fetch("/app/", { cache: "no-cache" });
  const latest = bundlesOf(new DOMParser().parseFromString(await reply.text(), "text/html"));
  const running = bundlesOf(document);
  if (latest.every((bundle) => running.includes(bundle))) return;
  location.reload();
  // The caller goes on showing that it is loading.
  await new Promise(() => {});
}

/** Has the service worker fetch the newest release, and starts it. */
export async function installUpdate() {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  while (worker && !["activated", "redundant"].includes(worker.state)) {
    await new Promise((resolve) => worker.addEventListener("statechange", resolve, { once: true }));
  }
  location.reload();
}
