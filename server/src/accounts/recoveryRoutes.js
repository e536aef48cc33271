import {
  addressSchema,
  mailedCodeSchema,
  passwordResetSchema,
} from "@talent-booking/domain/schemas/accountCodes";
import { DONE, doneShape, ok } from "../platform/shapes.js";
import { ANY_USER } from "./guard.js";
import {
  requestPasswordReset,
  requestVerification,
  resetPassword,
  verifyAddress,
} from "./recovery.js";
import { startSession } from "./sessions.js";
import { credentialsShape, userShape } from "./shapes.js";
import { presentUser } from "./users.js";

export default function recoveryRoutes(app) {
  app.post("/me/verification-code", {
    config: { roles: ANY_USER, outsideTransaction: true },
    schema: { summary: "Mail a code that verifies my address", response: ok(doneShape) },
    handler: async ({ ctx }) => {
      await requestVerification(ctx);
      return DONE;
    },
  });

  app.post("/me/verify-email", {
    config: { roles: ANY_USER, outsideTransaction: true },
    schema: { summary: "Verify my address", body: mailedCodeSchema, response: ok(userShape) },
    handler: async ({ ctx, body }) => {
      await verifyAddress(ctx, body.code);
      return presentUser({ ...ctx.user, emailVerified: true });
    },
  });

  app.post("/auth/forgot-password", {
    config: { public: true, rateLimit: { max: 60, seconds: 3600 } },
    schema: {
      summary: "Mail a code that resets a password",
      body: addressSchema,
      response: ok(doneShape),
    },
    handler: async ({ ctx, body }) => {
      await requestPasswordReset(ctx, body.email);
      return DONE;
    },
  });

  app.post("/auth/reset-password", {
    config: { public: true },
    schema: {
      summary: "Set a new password with a mailed code, and sign in",
      body: passwordResetSchema,
      response: ok(credentialsShape),
    },
    handler: async ({ ctx, body }) => startSession(ctx, await resetPassword(ctx, body)),
  });
}
