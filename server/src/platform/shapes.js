import * as z from "zod";

// Shapes describe answers. An answer is parsed by its shape, so a field left out here cannot leak.

export const ok = (shape) => ({ 200: shape });

export const doneShape = z.object({ ok: z.literal(true) });

export const DONE = { ok: true };

export const warningsShape = z.array(z.object({ code: z.string(), message: z.string() }));

export const eventShape = z.object({
  endAt: z.date(),
  timeZone: z.string(),
  firstDay: z.string(),
  lastDay: z.string(),
  venueName: z.string(),
  cityId: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
});
