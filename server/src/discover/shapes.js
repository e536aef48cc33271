import { GIG_MARKS } from "@talent-booking/domain/schemas/discover";
import * as z from "zod";
import { gigShape } from "../gigs/shapes.js";
import { actSummaryShape } from "../talent/shapes.js";

const mark = z.enum(GIG_MARKS).nullable();

const standing = {
  score: z.number(),
  availability: z.enum(["free", "booked", "blocked"]),
  bidStatus: z.enum(["pending", "accepted"]).nullable(),
};

export const gigCardShape = gigShape.extend({
  score: z.number().describe("The best of its acts' scores, unrounded"),
  mark,
  acts: z
    .array(z.object({ talentId: z.string(), stageName: z.string(), ...standing }))
    .describe("The acts that it suits best, at most 12"),
});

export const markShape = z.object({ gigId: z.string(), mark });

export const wideningShape = z.object({
  radiusKm: z.number(),
  addedKm: z.number(),
  count: z.number(),
});

export const suggestedActShape = actSummaryShape.extend({
  ...standing,
  distanceKm: z.number(),
  budgetFit: z.string(),
  invited: z.boolean(),
});

export const invitationShape = z.object({ gigId: z.string(), talentId: z.string() });
