import {
  accountChangesSchema,
  onboardingSchema,
  registrationSchema,
  ROLES,
  signInSchema,
} from "@talent-booking/domain/schemas/accounts";
import * as z from "zod";
import { DONE, doneShape, ok } from "../platform/shapes.js";
import { ANY_USER } from "./guard.js";
import { changeAccount, completeOnboarding } from "./onboarding.js";
import { checkPassword, createUser } from "./passwords.js";
import { endSession, renewSession, startSession } from "./sessions.js";
import { configShape, credentialsShape, userShape } from "./shapes.js";
import { findActiveUser, presentUser } from "./users.js";

const refreshSchema = z.object({ refreshToken: z.string().max(1000) });

const reloadUser = async (ctx) => presentUser(await findActiveUser(ctx, ctx.user.id));

export default function accountRoutes(app) {
  app.get("/config", {
    config: { public: true },
    schema: { summary: "What this server offers before sign-in", response: ok(configShape) },
    handler: ({ ctx: { settings, gateway } }) => ({
      demoRoles: settings.demo ? ROLES : [],
      testPayments: Boolean(gateway.isTest),
      mail: Boolean(settings.smtpUrl),
      providers: settings.oidcProviders,
    }),
  });

  app.post("/auth/register", {
    config: { public: true },
    schema: {
      summary: "Create an account",
      body: registrationSchema,
      response: ok(credentialsShape),
    },
    handler: async ({ ctx, body }) => startSession(ctx, await createUser(ctx, body)),
  });

  app.post("/auth/sign-in", {
    config: { public: true },
    schema: {
      summary: "Sign in with a password",
      body: signInSchema,
      response: ok(credentialsShape),
    },
    handler: async ({ ctx, body }) => startSession(ctx, await checkPassword(ctx, body)),
  });

  app.post("/auth/refresh", {
    config: { public: true },
    schema: {
      summary: "Trade a refresh token for new tokens",
      body: refreshSchema,
      response: ok(credentialsShape),
    },
    handler: ({ ctx, body }) => renewSession(ctx, body.refreshToken),
  });

  app.post("/auth/sign-out", {
    config: { public: true },
    schema: { summary: "Revoke a refresh token", body: refreshSchema, response: ok(doneShape) },
    handler: async ({ ctx, body }) => {
      await endSession(ctx, body.refreshToken);
      return DONE;
    },
  });

  app.get("/me", {
    config: { roles: ANY_USER },
    schema: { summary: "The signed-in user", response: ok(userShape) },
    handler: ({ ctx }) => presentUser(ctx.user),
  });

  app.patch("/me", {
    config: { roles: ANY_USER },
    schema: {
      summary: "Change names, language or notifications",
      body: accountChangesSchema,
      response: ok(userShape),
    },
    handler: async ({ ctx, body }) => {
      await changeAccount(ctx, body);
      return reloadUser(ctx);
    },
  });

  app.post("/me/onboarding", {
    config: { roles: ANY_USER },
    schema: { summary: "Choose a role", body: onboardingSchema, response: ok(userShape) },
    handler: async ({ ctx, body }) => {
      await completeOnboarding(ctx, body);
      return reloadUser(ctx);
    },
  });
}
