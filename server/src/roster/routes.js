import { commissionPct } from "@talent-booking/domain/schemas/fields";
import { newActSchema } from "@talent-booking/domain/schemas/talent";
import * as z from "zod";
import { REPRESENTATIVES } from "../accounts/guard.js";
import { ok } from "../platform/shapes.js";
import { createManagedAct } from "./managedActs.js";

const linkShape = z.object({
  id: z.string(),
  talentId: z.string(),
  status: z.string(),
  commissionPct: z.number(),
});

export default function rosterRoutes(app) {
  app.post("/roster/talent", {
    config: { roles: REPRESENTATIVES },
    schema: {
      summary: "Create a managed act",
      body: newActSchema.extend({ commissionPct }),
      response: ok(linkShape),
    },
    handler: async ({ ctx, body }) => ({
      ...(await createManagedAct(ctx, body)),
      commissionPct: body.commissionPct,
    }),
  });
}
