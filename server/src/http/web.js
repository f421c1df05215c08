import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { notFound } from "../refusal.js";

const root = fileURLToPath(new URL("../../../app/dist", import.meta.url));
const HAS_CONTENT_HASH = /[-.][0-9a-f]{32}(@\dx)?\./;

/** The web app under /app/. Any path that is not a file is one of its screens. */
export async function webApp(app) {
  const options = { config: { access: "public", rateLimit: false }, schema: { hide: true } };
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  app.get("/", options, (request, reply) => reply.redirect("/app/"));
  app.get("/app", options, (request, reply) => reply.redirect("/app/"));
  app.get("/app/*", options, (request, reply) => {
    const path = request.params["*"];
    if (path.includes("\0")) throw notFound();
    const caching = HAS_CONTENT_HASH.test(path) ? { maxAge: "1y", immutable: true } : {};
    reply.header("vary", "accept-encoding");
    // A service worker can otherwise answer only for addresses in its own folder.
    if (path === "bare-address.js") reply.header("service-worker-allowed", "/");
    return reply.sendFile(/\.\w+$/.test(path) ? path : "index.html", caching);
  });
}
