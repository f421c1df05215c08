import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Occupational Safety Reporting", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.access === "public" ? [] : [{ bearer: [] }];
      return { schema: { ...schema, security, tags: [url.split("/")[1]] }, url };
    },
  });
  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
