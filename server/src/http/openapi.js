import swagger from "@fastify/swagger";
import { anyCommitteeMember, can } from "@osr/domain/access";
import { ROLES } from "@osr/domain/model";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { manifest } from "../manifest.js";

const TEXT = { type: "string" };
const BYTES = { type: "string", format: "binary" };
const ERROR = {
  type: "object",
  required: ["error"],
  properties: {
    error: {
      type: "object",
      required: ["code", "message"],
      properties: {
        code: TEXT,
        message: { ...TEXT, description: "In the language of Accept-Language" },
        fields: {
          type: "object",
          additionalProperties: TEXT,
          description: "A message for each wrong field, by its name or question id",
        },
        savedId: { ...TEXT, description: "With already_saved, the record that the first try made" },
      },
    },
  },
};

const FAILURE = {
  description: "Refused or failed",
  content: { "application/json": { schema: { $ref: "#/components/schemas/Error" } } },
};

/** A route with no reply schema gives a file if it `produces` one, and otherwise nothing. */
function successesOf({ response, produces }) {
  if (response) return response;
  return produces ? { 200: BYTES } : { 204: { type: "null", description: "Done" } };
}

function whoMayCall(access) {
  if (["public", "identity", "member"].includes(access)) return undefined;
  const committee = can(anyCommitteeMember(), access) ? " Also members of the committee." : "";
  return `Roles: ${ROLES.filter((role) => can({ role }, access)).join(", ")}.${committee}`;
}

function transform(input) {
  const { schema, url } = jsonSchemaTransform(input);
  const { access = "member", needs } = input.route.config ?? {};
  return {
    url,
    schema: {
      ...schema,
      ...(schema.consumes && { body: BYTES }),
      description: [schema.description, whoMayCall(access)].filter(Boolean).join(" "),
      response: { ...successesOf(schema), default: FAILURE },
      security: access === "public" ? [] : [{ bearer: [] }],
      ...(needs && { "x-needs": `${needs.kind}.${needs.verb}` }),
      tags: [url.split("/")[1]],
    },
  };
}

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Occupational Safety Reporting", version: manifest.version },
      components: {
        securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
        schemas: { Error: ERROR },
      },
    },
    transform,
  });
  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
