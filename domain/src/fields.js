import punycode from "punycode.js";
import { z } from "zod";
import { hasOverloadedCharacter, lengthOf, tidy } from "./text.js";

/*
 * A problem is `{ key, ...values }`: a translation key and what its message needs. The server and
 * the app both word it with `t(problem.key, problem)`.
 */
export const problem = (name, values) => ({ key: `domain:problem.${name}`, ...values });

/** Reports a problem from inside a zod refinement. */
export const addProblem = (context, params, path) =>
  context.addIssue({ code: "custom", params, path });

// Databases refuse NUL and mangle half a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;
// As long as the longest emoji, so a text of nothing else still fits.
const UNITS_PER_CHARACTER = 16;

/** What is wrong with a text that has been through `tidy`, if anything. */
export function textProblem(value, min, max) {
  if (UNSTORABLE.test(value)) return problem("unreadable");
  if (value === "") return min > 0 ? problem("required") : null;
  if (value.length > max * UNITS_PER_CHARACTER) return problem("too_long", { max });
  if (hasOverloadedCharacter(value)) return problem("piled_marks");
  if (min > 1 && lengthOf(value) < min) return problem("too_short", { min });
  return value.length > max && lengthOf(value) > max ? problem("too_long", { max }) : null;
}

/** Tidied text of `min` to `max` characters. Every text that a person types goes through this. */
export const text = (min, max) =>
  z
    .string()
    .overwrite(tidy)
    .superRefine((value, context) => {
      const found = textProblem(value, min, max);
      if (found) addProblem(context, found);
    })
    .meta({ minLength: min, maxLength: max });

export const id = z.guid().toLowerCase();
export const day = z.iso.date().refine((value) => value >= "1970-01-01" && value < "2100");
export const rangeDays = z.coerce
  .number()
  .int()
  .min(1)
  .max(3660)
  .describe("The length of the range when `from` is not given");
export const instant = z.iso.datetime({ offset: true });
// What RFC 5322 allows without quotes, at a domain in any script. Zod's own rule refuses `r&d@`.
const ADDRESS_WORD = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = String.raw`[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*`;
const ADDRESS = new RegExp(
  String.raw`^${ADDRESS_WORD}(\.${ADDRESS_WORD})*@(${DOMAIN_LABEL}\.)+\p{L}${DOMAIN_LABEL}$`,
  "u",
);

/** A browser's email field turns `peña` into `xn--pea-8ma`, and both must find one account. */
function readableAddress(address) {
  try {
    return address.replace(/@.{1,253}$/, punycode.toUnicode).normalize();
  } catch {
    return "";
  }
}

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .overwrite(readableAddress)
  .check(z.email({ pattern: ADDRESS }));
export const person = z.object({ id: id.nullable(), displayName: z.string() });

/** In a query string: `true` or `false`, and values with commas between them. */
export const flag = z.stringbool();
export const listOf = (item) =>
  z
    .string()
    .transform((value) => [...new Set(value.split(","))])
    .pipe(z.array(item).max(20));

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(25),
  cursor: z.string().max(1000).optional(),
});
export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

function problemOf(issue) {
  if (issue.params?.key) return issue.params;
  if (issue.format === "email") return problem("email");
  if (issue.format === "date") return problem("date");
  if (issue.code === "invalid_value") return problem("choose");
  if (issue.received === "NaN") return problem("number");
  if (issue.expected === "int") return problem("whole_number");
  if (issue.code === "invalid_type") return problem("missing");
  if (issue.code === "too_big") {
    const name = { array: "too_many", string: "too_long" }[issue.origin] ?? "too_big";
    return problem(name, { max: Number(issue.maximum) });
  }
  if (issue.code === "too_small") {
    const name = { array: "too_few", string: "too_short" }[issue.origin] ?? "too_small";
    return problem(name, { min: Number(issue.minimum) });
  }
  return problem("invalid");
}

/** The first problem of each field in a ZodError, by dotted path. */
export function fieldProblems(error) {
  const problems = {};
  for (const issue of error.issues) problems[issue.path.join(".") || "body"] ??= problemOf(issue);
  return problems;
}
