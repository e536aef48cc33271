import * as z from "zod";
import { ok } from "../platform/shapes.js";
import { userOfIdentity } from "./identities.js";
import { finishAuthorization, startAuthorization } from "./openId.js";
import { startSession } from "./sessions.js";
import { credentialsShape } from "./shapes.js";

const CALLBACK = "/auth/social/callback";
const RETURN_ADDRESSES = { app: "talentbooking://signed-in", web: "/signed-in" };

// Each call makes this server call the provider.
const config = { public: true, rateLimit: { max: 120, seconds: 60 } };

const answerPart = z.string().max(4000).optional();
const answerSchema = z.object({
  code: answerPart,
  state: answerPart,
  iss: answerPart,
  error: answerPart,
});

export default function socialRoutes(app, { settings }) {
  app.post("/auth/social/start", {
    config,
    schema: {
      summary: "Begin signing in through a provider",
      body: z.object({ provider: z.string().max(100), client: z.enum(["app", "web"]) }),
      response: ok(z.object({ url: z.string(), ticket: z.string() })),
    },
    handler: ({ ctx, body, protocol, host }) => {
      // A forged Host header gains nothing: providers return only to addresses registered with them.
      const origin = settings.publicUrl ?? `${protocol}://${host}`;
      return startAuthorization(ctx, { ...body, callbackUrl: `${origin}/api${CALLBACK}` });
    },
  });

  app.get(CALLBACK, {
    config: { public: true },
    schema: { summary: "Pass a provider's answer on to the app", querystring: answerSchema },
    handler: ({ query }, reply) => {
      const address = RETURN_ADDRESSES[query.state?.startsWith("app.") ? "app" : "web"];
      return reply.redirect(`${address}?${new URLSearchParams(query)}`);
    },
  });

  app.post("/auth/social/finish", {
    config,
    schema: {
      summary: "Sign in with a provider's answer and the ticket from the start",
      body: z.object({ ticket: z.string().max(4000), answer: answerSchema }),
      response: ok(credentialsShape),
    },
    handler: async ({ ctx, body }) =>
      startSession(ctx, await userOfIdentity(ctx, await finishAuthorization(ctx, body))),
  });
}
