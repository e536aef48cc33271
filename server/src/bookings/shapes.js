import * as z from "zod";
import { organizerShape } from "../accounts/shapes.js";
import { invoiceShape, payoutShape } from "../payments/shapes.js";
import { eventShape, warningsShape } from "../platform/shapes.js";
import { actSummaryShape } from "../talent/shapes.js";

export const savedTermsShape = z.object({
  depositPct: z.number(),
  cancelWindowHours: z.number(),
  cancelFeePct: z.number(),
  clauses: z.array(z.string()),
});

const signatureShape = z.object({
  side: z.string(),
  name: z.string(),
  userId: z.string(),
  onBehalfOf: z.string(),
  version: z.number(),
  textHash: z.string(),
  signedAt: z.date(),
});

export const contractShape = savedTermsShape.extend({
  bookingId: z.string(),
  version: z.number(),
  fee: z.number(),
  deposit: z.number(),
  balance: z.number(),
  setTimes: z.string(),
  rider: z.string(),
  sections: z.array(z.object({ heading: z.string(), paragraphs: z.array(z.string()) })),
  language: z.string().nullable(),
  textHash: z.string(),
  signedByTalentAt: z.date().nullable(),
  signedByOrganizerAt: z.date().nullable(),
  signerNames: z.object({ talent: z.string().nullable(), organizer: z.string().nullable() }),
  signatures: z.array(signatureShape),
  createdAt: z.date(),
});

export const bookingRowShape = eventShape.extend({
  id: z.string(),
  gigId: z.string().nullable(),
  organizerId: z.string(),
  talentId: z.string(),
  repUserId: z.string().nullable(),
  threadId: z.string(),
  title: z.string(),
  performanceAt: z.date(),
  fee: z.number(),
  currency: z.string(),
  status: z.string(),
  contractVersion: z.number(),
  charging: z.boolean().describe("A charge is waiting for the gateway's answer"),
  turn: z.enum(["organizer", "talent", "both", "support"]).nullable(),
  talent: actSummaryShape,
  organizer: organizerShape,
  actions: z.array(z.string()),
  warnings: warningsShape,
  createdAt: z.date(),
});

const timelineEventShape = z.object({
  action: z.string(),
  status: z.string(),
  side: z.string(),
  actorUserId: z.string().nullable(),
  actorName: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  at: z.date(),
});

const sharesShape = z.object({
  charge: z.number(),
  award: z.number(),
  refund: z.number(),
  platform: z.number(),
});

export const quoteShape = sharesShape.extend({ currency: z.string() });

export const bookingShape = bookingRowShape.extend({
  contract: contractShape,
  changesSinceSigned: z
    .object({
      version: z.number(),
      changes: z.array(z.object({ term: z.string(), before: z.unknown(), after: z.unknown() })),
    })
    .nullable(),
  freeCancellationUntil: z.date(),
  completesAt: z.date(),
  money: sharesShape.extend({
    settled: z.boolean(),
    commissionPct: z.number().optional(),
    commission: z.number().optional(),
    net: z.number().optional(),
  }),
  timeline: z.array(timelineEventShape),
  invoice: invoiceShape.nullable(),
  payout: payoutShape.nullish().describe("Talent side only"),
});
