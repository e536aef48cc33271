import * as z from "zod";
import { errorShape } from "../platform/errors.js";
import { actSummaryShape, profileShape } from "../talent/shapes.js";

const termsShape = z.object({
  id: z.string(),
  repUserId: z.string(),
  talentId: z.string().nullable().describe("Null until an invitation is accepted"),
  status: z.string(),
  commissionPct: z.number(),
  proposedCommissionPct: z.number().nullable().describe("A higher rate that waits for the owner"),
  createdAt: z.date(),
});

export const linkShape = termsShape.extend({
  inviteCode: z.string().nullable(),
  claimCode: z.string().nullable(),
  expiresAt: z.date().nullable().describe("When the code expires"),
  label: z.string().describe("The representative's note of whom an invitation is for"),
  upcomingCount: z.number(),
  earned: z
    .array(z.object({ currency: z.string(), amount: z.number() }))
    .describe("This representative's commission on the act's settled bookings"),
  payoutIsStuck: z.boolean().describe("Money is waiting for a working payout account"),
  talent: profileShape.omit({ agencyName: true, timeZone: true, canManage: true }).nullable(),
});

const agencyShape = z.object({ agencyName: z.string(), representativeName: z.string() });

const obstacle = errorShape.nullable().describe("Why it would be refused now");

export const codeShape = agencyShape.extend({
  kind: z.enum(["invitation", "claim"]),
  code: z.string(),
  expiresAt: z.date(),
  commissionPct: z.number(),
  talent: actSummaryShape.nullable().describe("The managed act that a claim code hands over"),
  currency: z.string().describe("In which to show an example of the rate"),
  obstacle,
});

export const removalShape = z.object({
  managed: z.boolean(),
  liveBookings: z.number(),
  commissionedBookings: z.number().describe("Live bookings that still pay this representative"),
  payoutsOwed: z.number(),
  pendingBids: z.number(),
  openOffers: z.number(),
  obstacle,
});

export const representationShape = z.object({
  link: termsShape.extend(agencyShape.shape).nullable(),
  leftPending: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(["bid", "counter"]),
      subjectId: z.string().describe("The bid's gig, or the countered offer"),
      title: z.string(),
      startAt: z.date(),
      timeZone: z.string(),
      amount: z.number(),
      currency: z.string(),
      commissionPct: z.number(),
      agencyName: z.string(),
    }),
  ),
});

export const activityShape = z.object({
  id: z.string(),
  talentId: z.string(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  subject: z.object({ type: z.string(), id: z.string() }),
  actorUserId: z.string(),
  actorName: z.string(),
  createdAt: z.date(),
});
