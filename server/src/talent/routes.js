import { profileChangesSchema } from "@talent-booking/domain/schemas/talent";
import { pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { changeProfile } from "./commands.js";
import { getProfile, listMyActs } from "./queries.js";
import { actShape, profileShape } from "./shapes.js";

export default function talentRoutes(app) {
  app.get("/me/acts", {
    schema: {
      summary: "Every act that this user may act for, on one page",
      response: ok(pageShape(actShape)),
    },
    handler: async ({ ctx }) => ({ items: await listMyActs(ctx), nextCursor: null }),
  });

  app.get("/talent/:id", {
    schema: { summary: "An act's profile", response: ok(profileShape) },
    handler: ({ ctx, params }) => getProfile(ctx, params.id),
  });

  app.patch("/talent/:id", {
    schema: {
      summary: "Change or publish a profile",
      body: profileChangesSchema,
      response: ok(profileShape),
    },
    handler: async ({ ctx, params, body }) => {
      await changeProfile(ctx, params.id, body);
      return getProfile(ctx, params.id);
    },
  });
}
