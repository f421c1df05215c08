import { create, isCancel } from "axios";
import { logError } from "../helpers/log";
import { i18n } from "../locales/i18n";
import { store } from "../redux/store";
import { APP_VERSION, foundBehind, foundTooOld } from "../redux/version";
import { noteOutcome } from "./connection";
import { ApiError, errorOfReply } from "./errors";
import { parseKnownParts } from "./knownParts";

// The server sets no XSRF cookie, and looking for one costs a browser time on every request.
export const http = create({ timeout: 20_000, validateStatus: null, withXSRFToken: false });

/** Stands in for a schema when the reply is a file. */
export const BYTES = Symbol("bytes");

/** One request to `server`. Resolves with what `schema` makes of the reply, or throws an ApiError. */
export async function send({ server, token, schema, headers, ...config }) {
  const deadline = performance.now() + (config.timeout ?? http.defaults.timeout);
  try {
    const reply = await http
      .request({
        ...config,
        baseURL: server,
        responseType: schema === BYTES ? "arraybuffer" : undefined,
        headers: {
          "Accept-Language": i18n.language,
          "X-App-Version": APP_VERSION,
          ...(token && { Authorization: `Bearer ${token}` }),
          // Android would label an empty POST as a form, which the server refuses.
          ...(config.data === undefined && { "Content-Type": false }),
          ...headers,
        },
      })
      .catch((cause) => throwUnanswered(cause, deadline));
    const result = read(reply, schema);
    noteOutcome();
    return result;
  } catch (error) {
    if (error instanceof ApiError) noteFailure(config, error);
    throw error;
  }
}

function noteFailure({ method = "get", url }, error) {
  noteOutcome(error.kind);
  if (error.kind === "outdated") store.dispatch(foundTooOld());
  // Only the path's plain words: an id could tie a hidden author to a report.
  const route = url.split("?")[0].replace(/\/[^/]*[^a-z/-][^/]*/g, "/:id");
  logError(`${method.toUpperCase()} ${route}`, error);
}

function throwUnanswered(cause, deadline) {
  if (isCancel(cause)) throw cause;
  // Android reports a timeout as a network error, so the time that has passed decides.
  const timedOut =
    performance.now() >= deadline || ["ECONNABORTED", "ETIMEDOUT"].includes(cause.code);
  throw new ApiError(timedOut ? "timeout" : "offline", { cause });
}

function read({ status, headers, data }, schema) {
  const type = headers["content-type"] ?? "";
  const isJson = type.includes("json");
  if (status >= 300) {
    throw errorOfReply(status, headers, schema === BYTES && isJson ? decodeJson(data) : data);
  }
  if (schema === BYTES && !type.includes("html")) return new Uint8Array(data);
  if (!isJson && status !== 204) throw new ApiError("notApi", { status });
  if (schema === null) return null;
  const parsed = parseKnownParts(schema, data);
  if (!parsed.success) throw new ApiError("malformed", { status, cause: parsed.error });
  if (parsed.partial) store.dispatch(foundBehind());
  return parsed.data;
}

function decodeJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}
