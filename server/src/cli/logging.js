/*
 * A log holds a route's pattern, never its URL, nor who called or from where: a report's id beside
 * an address would give away the author of a confidential report.
 */
const routeOf = (request) => ({ method: request.method, route: request.routeOptions?.url });

export const logger = {
  level: "warn",
  // A line that cannot be written, as on a full disk, is lost. Unheard, that would end the process.
  stream: process.stderr.on("error", () => {}),
  serializers: { req: routeOf, err: ({ name, stack }) => ({ type: name, stack }) },
};

export function logRequests(app) {
  const log = app.log.child({}, { level: "info" });
  app.addHook("onResponse", async (request, reply) => {
    log.info({ ...routeOf(request), status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
  });
}
