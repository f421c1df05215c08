import { fieldProblems, id } from "@osr/domain/fields";
import { z } from "zod";
import { invalid, notFound } from "../refusal.js";

export const idParams = z.object({ id });

export const validatorCompiler =
  ({ schema, httpPart }) =>
  (data) => {
    const result = schema.safeParse(data ?? {});
    if (result.success) return { value: result.data };
    return { error: httpPart === "params" ? notFound() : invalid(fieldProblems(result.error)) };
  };

/** Parsing drops whatever a reply's schema does not name, so a stray column cannot leak. */
export const serializerCompiler =
  ({ schema }) =>
  (data) =>
    JSON.stringify(schema.parse(data));
