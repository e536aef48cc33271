import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import { sql } from "drizzle-orm";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import pTimeout from "p-timeout";
import { guardRoutes } from "./accounts/guard.js";
import { Refusal } from "./platform/errors.js";
import { loadFromFeatures } from "./platform/features.js";
import { completeSchema, useHttpConventions } from "./platform/http.js";
import { replayRepeatedPosts } from "./platform/idempotency.js";
import { registerRateLimits } from "./platform/rateLimits.js";
import { DONE, doneShape, ok } from "./platform/shapes.js";
import { registerWebApp } from "./platform/webApp.js";
import { requireActsNamedIn } from "./talent/authority.js";

const HEALTHY_WITHIN_MS = 5000;

const OPENAPI = {
  openapi: "3.1.0",
  info: { title: "Talent Booking API", version: "1" },
  components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
  security: [{ token: [] }],
};

function serviceRoutes(app) {
  app.get(
    "/health",
    {
      config: { public: true },
      schema: { summary: "Whether the server and its database answer", response: ok(doneShape) },
    },
    async ({ ctx }) => {
      const answer = Promise.resolve(ctx.db.execute(sql`select 1`));
      await pTimeout(answer, { milliseconds: HEALTHY_WITHIN_MS }).catch(() => {
        throw new Refusal(503, "database_unavailable");
      });
      return DONE;
    },
  );

  app.get("/openapi.json", { config: { public: true }, schema: { summary: "This document" } }, () =>
    app.swagger(),
  );
}

async function registerApi(api, services) {
  // Tokens travel in a header, never in a cookie, so another origin gains nothing by calling.
  await api.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 86400 });
  await api.register(helmet, {
    hsts: false,
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  api.addHook("onRequest", guardRoutes(services));
  await registerRateLimits(api, services);

  for (const [feature, routes] of [
    ["service", serviceRoutes],
    ...(await loadFromFeatures("routes.js")),
  ]) {
    api.register(async (scope) => {
      scope.addHook("onRoute", completeSchema(feature));
      scope.addHook("onRoute", replayRepeatedPosts(requireActsNamedIn));
      await routes(scope, services);
    });
  }
}

/** Adds the API under /api, each feature's own web pages, and the built web app. */
export async function registerApp(app, services) {
  app.decorateRequest("ctx", null);
  useHttpConventions(app);
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  await app.register((api) => registerApi(api, services), { prefix: "/api" });
  for (const [, pages] of await loadFromFeatures("pages.js")) {
    await app.register(async (scope) => pages(scope, services));
  }
  await registerWebApp(app, services.settings);
}
