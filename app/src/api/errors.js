import { i18n } from "../locales/i18n";

/**
 * The one error of the API modules. Its `kind` is:
 *   offline       no network, or the connection was refused or dropped
 *   timeout       no answer in time; the server may still have done the work
 *   notApi        something else answered, such as a captive portal
 *   malformed     the API answered, but not in the shape that was expected
 *   unauthorized  401, after a refresh was tried
 *   keychain      the phone would not give up the tokens, so nothing was sent
 *   outdated      426: the server no longer serves this version of the app
 *   rateLimited   429, with `retryAfterMs`
 *   server        5xx
 *   validation    422, with `fields`
 *   refused       any other 4xx
 */
export class ApiError extends Error {
  constructor(kind, { status, code, reason, fields = {}, retryAfterMs, savedId, cause } = {}) {
    super(reason ?? kind, { cause });
    Object.assign(this, { name: "ApiError", kind, status, code, reason, fields, retryAfterMs });
    this.savedId = savedId;
  }
}

const DEFAULT_WAIT_MS = 30_000;
const NETWORK_SIGN_IN_REQUIRED = 511;

function waitOf(retryAfter) {
  const wait = /^\d+$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - Date.now();
  return wait >= 0 ? wait : DEFAULT_WAIT_MS;
}

function kindOf(status, fromApi) {
  if (status === 429) return "rateLimited";
  // A proxy answers these two on the server's behalf.
  if (status >= 500 && status !== NETWORK_SIGN_IN_REQUIRED) return "server";
  if (status === 413) return "refused";
  if (!fromApi) return "notApi";
  return { 401: "unauthorized", 422: "validation", 426: "outdated" }[status] ?? "refused";
}

export function errorOfReply(status, headers, body) {
  const fromApi = typeof body?.error?.code === "string";
  const { code, message, fields, savedId } = fromApi ? body.error : {};
  const retryAfterMs = status === 429 ? waitOf(headers["retry-after"]) : undefined;
  return new ApiError(kindOf(status, fromApi), {
    status,
    code,
    reason: message,
    fields,
    savedId,
    retryAfterMs,
  });
}

/** What to tell the user about any error. The server's own reasons arrive in the user's language. */
export function errorText(error) {
  if (!(error instanceof ApiError)) return i18n.t("error.unknown");
  const [fieldMessage] = Object.values(error.fields);
  return fieldMessage ?? error.reason ?? i18n.t(`error.${error.kind}`);
}
