import { Refusal } from "../refusal.js";
import { translatorFor } from "../texts.js";
import { blameEarlierTry } from "./receipts.js";

const DISK_FULL = ["SQLITE_FULL", "ENOSPC", "53100"];

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 404) return new Refusal(404, "core:not_found");
  if (error.statusCode === 413) return new Refusal(413, "core:too_large");
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "core:bad_request");
  }
  if (DISK_FULL.includes(error.code)) return new Refusal(507, "core:storage_full");
  return new Refusal(500, "core:server_error");
}

export function sendError(error, request, reply) {
  const refusal = blameEarlierTry(refusalFor(error), request);
  const { status, code, key, values, fields, retryAfter, savedId } = refusal;
  const t = translatorFor(request.headers["accept-language"]);
  // Only the stack: a driver's other properties can quote the row that failed.
  if (status >= 500) request.log.error({ route: request.routeOptions.url }, error.stack);
  request.server.ctx.health.noteFailure(error);
  if (retryAfter) reply.header("retry-after", Math.ceil(retryAfter));
  // Fastify would hang up, and a proxy that is still sending the body turns that into a 502.
  if (status === 413) reply.removeHeader("connection");
  const worded = ([name, problem]) => [
    name,
    t(problem.key, { replace: problem, count: problem.count }),
  ];
  return reply
    .code(status)
    .type("application/json")
    .serializer(JSON.stringify)
    .send({
      error: {
        code,
        message: t(key, values),
        fields: fields && Object.fromEntries(Object.entries(fields).map(worded)),
        savedId,
      },
    });
}
