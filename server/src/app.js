import { fileURLToPath } from "node:url";
import { fastifyAutoload } from "@fastify/autoload";
import cookie from "@fastify/cookie";
import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import helmet from "helmet";
import { authenticate } from "./accounts/authenticate.js";
import { resolveSiteFilters } from "./areas/sites.js";
import { createContext, withDefaults } from "./context.js";
import { refuseOldApps } from "./http/app-version.js";
import { sendError } from "./http/errors.js";
import { guard, guardRecords } from "./http/guard.js";
import { describeApi } from "./http/openapi.js";
import { keepReceipts } from "./http/receipts.js";
import { serializerCompiler, validatorCompiler } from "./http/schemas.js";
import { takeTurns } from "./http/turns.js";
import { webApp } from "./http/web.js";
import { signalSettings } from "./live/settings.js";
import { notFound, tooFast } from "./refusal.js";

const BODY_BYTES = 1024 * 1024;
const REQUESTS_A_MINUTE = 3000;

// Fastify's own plugin would work the policy out again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", "data:", "blob:"],
      connectSrc: ["'self'", "data:", "blob:"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", "data:"],
      // A plant may serve plain HTTP on its own network.
      upgradeInsecureRequests: null,
    },
  },
});

/** The whole server, not yet listening and with `app.ctx.jobs` not yet started. */
export async function buildApp(options = {}) {
  const config = withDefaults(options);
  const app = Fastify({
    logger: config.logger,
    trustProxy: config.trustProxy,
    bodyLimit: BODY_BYTES,
    // On a busy machine, loading the routes can take longer than the default ten seconds.
    pluginTimeout: 0,
    frameworkErrors: sendError,
    // Given here, they also keep Fastify from loading its own compilers.
    schemaController: {
      compilersFactory: {
        buildValidator: () => validatorCompiler,
        buildSerializer: () => serializerCompiler,
      },
    },
  });
  const ctx = await createContext(config, app.log);
  app.decorate("ctx", ctx).addHook("onClose", () => ctx.close());
  // The guard and the live connection lie below `accounts` in the stack, so they are handed this.
  app.decorate("authenticate", (request) => authenticate(ctx, request));
  for (const name of ["identity", "user", "org"]) app.decorateRequest(name, null);

  // Many clients name the JSON type on every request, also on one with no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));

  app.addHook("onRequest", (request, reply, done) => {
    // A browser's disk cache would keep reports after sign-out. The web app's files set their own.
    reply.header("cache-control", "no-store");
    setSecurityHeaders(request.raw, reply.raw, done);
  });
  app.addHook("onRequest", refuseOldApps(config.oldestApp));
  await app.register(cookie);
  await app.register(rateLimit, {
    global: false,
    max: REQUESTS_A_MINUTE,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (request, { ttl }) => tooFast(ttl / 1000),
  });
  app.addHook("onRequest", guard(config.rateLimit && app.rateLimit()));
  takeTurns(app, { limitEach: config.rateLimit });
  guardRecords(app);
  resolveSiteFilters(app);

  keepReceipts(app);
  signalSettings(app);

  await describeApi(app);
  await app.register(fastifyAutoload, {
    dir: fileURLToPath(new URL(".", import.meta.url)),
    matchFilter: /routes\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
  });
  await app.register(webApp);
  return app;
}
