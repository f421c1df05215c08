/**
 * A request that is turned down. `key` names its message in `locales/`, and the part after the last
 * colon or dot is the API's error code. `fields` maps a field to a problem, `{ key, ...values }`.
 */
export class Refusal extends Error {
  constructor(status, key, { values, fields, retryAfter, savedId } = {}) {
    super(key);
    Object.assign(this, { status, key, values, fields, retryAfter, savedId });
    this.code = key.split(/[:.]/).at(-1);
  }
}

export const notSignedIn = () => new Refusal(401, "core:not_signed_in");
export const notAllowed = () => new Refusal(403, "core:not_allowed");
export const notFound = () => new Refusal(404, "core:not_found");
export const invalid = (fields) => new Refusal(422, "core:invalid", { fields });
export const tooFast = (retryAfter) => new Refusal(429, "core:too_fast", { retryAfter });
