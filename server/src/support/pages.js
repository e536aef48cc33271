import { readFileSync } from "node:fs";
import cookie from "@fastify/cookie";
import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import { signInSchema } from "@talent-booking/domain/schemas/accounts";
import { contextFor } from "../platform/context.js";
import { describeRefusal, parseInput, Refusal } from "../platform/errors.js";
import { requestedLanguage } from "../platform/i18n.js";
import { registerRateLimits } from "../platform/rateLimits.js";
import { bookingPages } from "./console/bookingPages.js";
import { conversationPages } from "./console/conversationPages.js";
import { formHandler, render, seeOther } from "./console/render.js";
import { findStaffSession, requireOwnForm, signInStaff, signOutStaff } from "./console/session.js";

const STYLES = readFileSync(new URL("console/styles.css", import.meta.url));

// The console runs no script at all.
const CONTENT_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    formAction: "'self'",
    frameAncestors: "'none'",
  },
};

const showSignIn = (_request, reply, more) => render(reply, "signIn", more);

async function staffPages(app) {
  app.addHook("preValidation", async (request, reply) => {
    if (!request.staffSession) return seeOther(reply, "/sign-in");
    if (request.method === "POST") requireOwnForm(request);
  });
  app.post("/sign-out", async ({ ctx, staffSession }, reply) => {
    await signOutStaff(ctx, reply, staffSession.id);
    return seeOther(reply, "/sign-in");
  });
  conversationPages(app);
  bookingPages(app);
}

async function supportConsole(app, services) {
  await app.register(cookie);
  await app.register(formBody);
  await app.register(helmet, { hsts: false, contentSecurityPolicy: CONTENT_POLICY });
  app.decorateRequest("staffSession", null);

  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  app.addHook("onRequest", async (request, reply) => {
    const language = requestedLanguage(request.headers["accept-language"]);
    request.staffSession = await findStaffSession(services, request.cookies);
    request.ctx = contextFor(services, request.staffSession?.user, language);
    reply.header("cache-control", "no-store");
  });
  await registerRateLimits(app, services);
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof Refusal)) throw error;
    return render(reply.code(error.status), "layout", {
      error: describeRefusal(error, request.ctx.t),
    });
  });

  app.get("/styles.css", (_request, reply) => reply.type("text/css").send(STYLES));
  app.get("/sign-in", showSignIn);
  app.post(
    "/sign-in",
    formHandler(async ({ ctx, body }, reply) => {
      await signInStaff(ctx, reply, parseInput(signInSchema, body));
      return seeOther(reply, "");
    }, showSignIn),
  );
  await app.register(staffPages);
}

export default (app, services) =>
  app.register((scope) => supportConsole(scope, services), { prefix: "/support" });
