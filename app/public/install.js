// Browsers have service workers over HTTPS and on localhost only. Without one the app still works,
// but needs a connection to start. It waits for the page, so as not to slow the first screen.
addEventListener("load", () => navigator.serviceWorker?.register("/app/sw.js").catch(() => {}));

// Asks the browser not to evict unsent reports. In a mere tab, Firefox would show a prompt.
if (matchMedia("(display-mode: standalone)").matches) navigator.storage?.persist();
