import * as z from "zod";
import { organizerShape } from "../accounts/shapes.js";
import { bidShape } from "../bids/shapes.js";
import { eventShape } from "../platform/shapes.js";
import { actSummaryShape } from "../talent/shapes.js";

export const gigShape = eventShape.extend({
  id: z.string(),
  organizerId: z.string(),
  title: z.string(),
  category: z.string(),
  startAt: z.date(),
  budgetMin: z.number(),
  budgetMax: z.number(),
  currency: z.string(),
  description: z.string(),
  requirements: z.string(),
  bidDeadline: z.date(),
  slots: z.number(),
  slotsFilled: z.number(),
  bidCount: z.number(),
  status: z.string(),
  createdAt: z.date(),
});

const ownCountsShape = z.object({
  pendingCount: z.number(),
  unseenCount: z.number(),
  shortlistCount: z.number(),
});

export const ownGigShape = gigShape.extend({
  ...ownCountsShape.shape,
  actions: z.array(z.string()),
});

const facingActShape = actSummaryShape.extend({
  talentId: z.string(),
  commissionPct: z.number(),
  score: z.number(),
  availability: z.enum(["free", "booked", "blocked"]),
  lastMessage: z.string(),
  bid: bidShape.nullable(),
});

const slotShape = z.object({
  bookingId: z.string(),
  status: z.string(),
  fee: z.number(),
  talent: actSummaryShape,
});

export const gigDetailShape = gigShape.extend({
  ...ownCountsShape.partial().shape,
  actions: z.array(z.string()),
  organizer: organizerShape,
  acts: z.array(facingActShape).optional().describe("Talent side only"),
  lineup: z.array(slotShape).optional().describe("Its organizer only"),
  committed: z
    .number()
    .optional()
    .describe("The lineup's fees with the platform fee; its organizer only"),
});
