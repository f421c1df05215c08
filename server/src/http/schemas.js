import { fieldProblems, id } from "@osr/domain/fields";
import { z } from "zod";
import { invalid, notFound } from "../refusal.js";

export const idParams = z.object({ id });

const compiled = new WeakMap();

/**
 * A schema is compiled at its first use, since most routes share a few schemas and some routes are
 * never called.
 */
function fast(schema) {
  if (!compiled.has(schema)) compiled.set(schema, z.compile(schema));
  return compiled.get(schema);
}

export const validatorCompiler =
  ({ schema, httpPart }) =>
  (data) => {
    const result = fast(schema).safeParse(data ?? {});
    if (result.success) return { value: result.data };
    return { error: httpPart === "params" ? notFound() : invalid(fieldProblems(result.error)) };
  };

/** Parsing drops whatever a reply's schema does not name, so a stray column cannot leak. */
export const serializerCompiler =
  ({ schema }) =>
  (data) =>
    JSON.stringify(fast(schema).parse(data));
