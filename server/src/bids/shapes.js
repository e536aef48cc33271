import * as z from "zod";
import { warningsShape } from "../platform/shapes.js";
import { actSummaryShape } from "../talent/shapes.js";

export const bidShape = z.object({
  id: z.string(),
  gigId: z.string(),
  talentId: z.string(),
  placedByUserId: z.string(),
  placedByName: z.string(),
  amount: z.number(),
  currency: z.string(),
  message: z.string(),
  score: z.number(),
  distanceKm: z.number(),
  status: z.string(),
  endReason: z.string().nullable(),
  note: z.string().describe("The organizer's note on declining"),
  bookingId: z.string().nullable(),
  bookingStatus: z.string().nullable(),
  seenAt: z.date().nullable(),
  createdAt: z.date(),
  shortlisted: z.boolean().optional().describe("Organizer only"),
  commissionPct: z.number().optional().describe("Talent side only"),
  talent: actSummaryShape,
  gig: z.object({
    id: z.string(),
    title: z.string(),
    startAt: z.date(),
    endAt: z.date(),
    timeZone: z.string(),
    venueName: z.string(),
    city: z.string(),
  }),
  actions: z.array(z.string()),
  warnings: warningsShape,
});
