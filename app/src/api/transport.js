import { create, isCancel } from "axios";
import { i18n } from "../locales/i18n";
import { noteReachable } from "./connection";
import { ApiError, errorOfReply } from "./errors";

export const http = create({ timeout: 20_000, validateStatus: null });

/** Stands in for a schema when the reply is a file. */
export const BYTES = Symbol("bytes");

/** One request to `server`. Resolves with what `schema` makes of the reply, or throws an ApiError. */
export async function send({ server, token, schema, headers, ...config }) {
  try {
    const reply = await http
      .request({
        ...config,
        baseURL: server,
        responseType: schema === BYTES ? "arraybuffer" : undefined,
        headers: {
          "Accept-Language": i18n.language,
          ...(token && { Authorization: `Bearer ${token}` }),
          // Android would label an empty POST as a form, which the server refuses.
          ...(config.data === undefined && { "Content-Type": false }),
          ...headers,
        },
      })
      .catch(throwUnanswered);
    const result = read(reply, schema);
    noteReachable(true);
    return result;
  } catch (error) {
    if (error.status || error.kind === "offline") {
      noteReachable(error.kind !== "offline" && error.kind !== "notApi");
    }
    throw error;
  }
}

function throwUnanswered(cause) {
  if (isCancel(cause)) throw cause;
  const timedOut = cause.code === "ECONNABORTED" || cause.code === "ETIMEDOUT";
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
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new ApiError("malformed", { status, cause: parsed.error });
  return parsed.data;
}

function decodeJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}
