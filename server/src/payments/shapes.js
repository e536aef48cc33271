import * as z from "zod";

export const cardShape = z.object({ id: z.string(), last4: z.string(), createdAt: z.date() });

export const payoutAccountShape = cardShape.extend({ approved: z.boolean() });

export const listedAccountShape = payoutAccountShape.extend({
  holderId: z.string().describe("The act, or the representative for their commission"),
  hasFailed: z.boolean().describe("A transfer to it failed and is still owed"),
});

export const payoutAccountsShape = z.object({
  current: payoutAccountShape.nullable(),
  proposed: payoutAccountShape.nullable(),
});

const moneyRecordShape = z.object({
  id: z.string(),
  bookingId: z.string(),
  talentId: z.string(),
  title: z.string(),
  stageName: z.string(),
  performanceAt: z.date(),
  timeZone: z.string(),
  currency: z.string(),
  platformFee: z.number(),
  status: z.string(),
  paidAt: z.date().nullable(),
});

export const invoiceShape = moneyRecordShape.extend({
  number: z.string(),
  organizerName: z.string(),
  amount: z.number().describe("The fee, without the platform fee"),
  deposit: z.number(),
  balance: z.number(),
  total: z.number(),
  refundedAmount: z.number(),
  paymentIntentRef: z.string().nullable(),
  cardLast4: z.string().nullish().describe("Organizer only"),
  issuedAt: z.date(),
});

export const payoutShape = moneyRecordShape.extend({
  repUserId: z.string().nullable(),
  gross: z.number(),
  commission: z.number(),
  net: z.number(),
  transferRef: z.string().nullable(),
  commissionStatus: z.string().nullable(),
  createdAt: z.date(),
});
