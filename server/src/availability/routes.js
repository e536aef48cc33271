import { availabilitySchema } from "@talent-booking/domain/schemas/discover";
import * as z from "zod";
import { TALENT_SIDE } from "../accounts/guard.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { ok } from "../platform/shapes.js";
import { getAvailability, setAvailability } from "./blocks.js";

const daysShape = z.object({ id: z.string(), firstDay: z.string(), lastDay: z.string() });

const shape = z.object({
  talentId: z.string(),
  blocked: z.array(daysShape),
  booked: z.array(daysShape.extend({ title: z.string() })),
});

export default function availabilityRoutes(app) {
  app.get("/talent/:id/availability", {
    config: { roles: TALENT_SIDE },
    schema: { summary: "An act's coming blocked days and confirmed bookings", response: ok(shape) },
    handler: ({ ctx, params }) => getAvailability(ctx, params.id),
  });

  const command = commandsOn(app, { read: getAvailability, shape, roles: TALENT_SIDE });
  command("PUT /talent/:id/availability", setAvailability, {
    summary: "Block a run of days, or free it",
    body: availabilitySchema,
  });
}
