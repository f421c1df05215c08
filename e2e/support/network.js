import { listen, outlastSignals } from "../../server/test/notifications/listen.js";

/** The server gets the page's next write to a matching address, and its reply is lost on the way. */
export async function loseNextReply(page, address) {
  async function lose(route) {
    if (route.request().method() === "GET") return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unroute(address, lose);
  }
  await page.route(address, lose);
}

/** As behind a proxy that passes no WebSocket: the page hears of nobody else's changes. */
export const blockLiveUpdates = (page) => page.routeWebSocket(/socket\.io/, (line) => line.close());

/**
 * Call this before opening a page whose requests are counted. Otherwise the page may hear of the
 * test's own preparations, and rightly ask again.
 */
export async function letSignalsPass(server, { org, admin }) {
  const line = await listen(null, server, admin);
  await outlastSignals({ server, org }, [line], "prepared");
  line.socket.disconnect();
}
