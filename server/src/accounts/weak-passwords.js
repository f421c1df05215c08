import { plainWorkerId } from "@osr/domain/accounts";
import { fold } from "@osr/domain/text";
import { invalid } from "../refusal.js";

// The library's list is mostly English, and leaves out plain runs of digits.
const SPANISH = /^(contrasena|clave|miclave|colombia|bienvenido|seguridad)\d*$/;
const DIGIT_RUNS = "01234567890123456789 98765432109876543210";
const FEWEST_BESIDE_ID = 4;

async function isCommon(password) {
  const { dictionary } = await import("@zxcvbn-ts/language-common");
  const plain = fold(password);
  return (
    new Set(plain).size === 1 ||
    SPANISH.test(plain) ||
    DIGIT_RUNS.includes(plain) ||
    dictionary["passwords-common"].includes(plain)
  );
}

/** A worker id is easy to guess, so its password must not be. `field` is the one to refuse. */
export async function refuseWeakPassword(field, password, workerId) {
  const refuse = (name) => invalid({ [field]: { key: `accounts:problem.${name}` } });
  const plain = plainWorkerId(password);
  if (workerId && plain.includes(workerId) && plain.length - workerId.length < FEWEST_BESIDE_ID) {
    throw refuse("password_is_id");
  }
  if (await isCommon(password)) throw refuse("common_password");
}
