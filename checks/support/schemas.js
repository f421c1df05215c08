import { subscribe } from "node:diagnostics_channel";
import { parse } from "node:querystring";

const schemas = new Map();

// Fastify announces each new server here, before it has any routes.
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url, schema }) => {
    schemas.set(`${method} ${url.replace(/:(\w+)/g, "{$1}")}`, schema);
  }),
);

function jsonOf(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Whether a route's schema refuses this query or JSON body, so that its handler never sees them. */
export function schemaRefuses(route, { path, body }) {
  const schema = schemas.get(route);
  const refuses = (part, value) => Boolean(part) && !part.safeParse(value ?? {}).success;
  const query = { ...parse(path.slice(path.indexOf("?") + 1)) };
  return refuses(schema.querystring, query) || refuses(schema.body, jsonOf(body));
}
