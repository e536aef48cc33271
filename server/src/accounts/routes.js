import {
  accountChangesSchema,
  onboardingSchema,
  registrationSchema,
  ROLES,
  signInSchema,
} from "@talent-booking/domain/schemas/accounts";
import * as z from "zod";
import { limitFailures } from "../platform/rateLimits.js";
import { DONE, doneShape, ok } from "../platform/shapes.js";
import { deleteAccount, listDeletionObstacles } from "./deletion.js";
import { ANY_USER, APP_USERS } from "./guard.js";
import { orderCode } from "./mailedCodes.js";
import { changeAccount, completeOnboarding } from "./onboarding.js";
import { checkPassword, createUser } from "./passwords.js";
import recoveryRoutes from "./recoveryRoutes.js";
import { endSession, renewSession, startSession } from "./sessions.js";
import { configShape, credentialsShape, deletionShape, userShape } from "./shapes.js";
import socialRoutes from "./socialRoutes.js";
import { findActiveUser, presentUser } from "./users.js";

const refreshSchema = z.object({ refreshToken: z.string().max(1000) });

const reloadUser = async (ctx) => presentUser(await findActiveUser(ctx, ctx.user.id));

const GUESSES_PER_CALLER = { name: "password-caller", max: 300, seconds: 900 };

export default function accountRoutes(app, services) {
  recoveryRoutes(app);
  socialRoutes(app, services);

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
    config: { public: true, rateLimit: { max: 1200, seconds: 60 } },
    schema: {
      summary: "Create an account",
      body: registrationSchema,
      response: ok(credentialsShape),
    },
    handler: async ({ ctx, body }) => {
      const userId = await createUser(ctx, body);
      if (ctx.settings.smtpUrl) await orderCode(ctx, userId, "verify");
      return startSession(ctx, userId);
    },
  });

  app.post("/auth/sign-in", {
    config: { public: true },
    schema: {
      summary: "Sign in with a password",
      body: signInSchema,
      response: ok(credentialsShape),
    },
    handler: async ({ ctx, body, ip }) => {
      const check = () => checkPassword(ctx, body);
      return startSession(ctx, await limitFailures(ctx, GUESSES_PER_CALLER, ip, check));
    },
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

  app.get("/me/deletion", {
    config: { roles: APP_USERS },
    schema: {
      summary: "What stands in the way of deleting my account",
      response: ok(deletionShape),
    },
    handler: async ({ ctx }) => ({ obstacles: await listDeletionObstacles(ctx) }),
  });

  app.delete("/me", {
    config: { roles: APP_USERS },
    schema: { summary: "Delete my account", response: ok(userShape) },
    handler: async ({ ctx }) => presentUser(await deleteAccount(ctx)),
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
