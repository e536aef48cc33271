import * as z from "zod";
import { organizerShape } from "../accounts/shapes.js";
import { eventShape, warningsShape } from "../platform/shapes.js";
import { actSummaryShape } from "../talent/shapes.js";

const stepShape = z.object({
  status: z.string(),
  at: z.date(),
  side: z.enum(["organizer", "talent", "system"]),
  userId: z.string().nullable(),
  name: z.string().nullable(),
  amount: z.number(),
  note: z.string(),
});

export const offerShape = eventShape.extend({
  id: z.string(),
  organizerId: z.string(),
  talentId: z.string(),
  gigId: z.string().nullable(),
  threadId: z.string(),
  bookingId: z.string().nullable(),
  title: z.string(),
  eventDate: z.date(),
  details: z.string(),
  amount: z.number(),
  counterAmount: z.number().nullable(),
  counterNote: z.string(),
  currency: z.string(),
  expiresAt: z.date(),
  status: z.string(),
  turn: z.enum(["organizer", "talent"]).nullable().describe("The side that must answer"),
  endReason: z.string().nullable().describe("Why it ended, if neither side ended it"),
  placedByUserId: z.string().nullable().describe("Who last answered for the act"),
  createdAt: z.date(),
  distanceKm: z.number().describe("From the act's home"),
  inRadius: z.boolean(),
  availability: z
    .string()
    .nullish()
    .describe("Talent side only, while it is live: free, booked or blocked"),
  commissionPct: z.number().optional().describe("Talent side only"),
  talent: actSummaryShape,
  organizer: organizerShape,
  history: z.array(stepShape),
  actions: z.array(z.string()),
  warnings: warningsShape,
});
