import * as z from "zod";

export const actSummaryShape = z.object({
  id: z.string(),
  stageName: z.string(),
  photoUrl: z.string().nullable(),
  categories: z.array(z.string()),
  city: z.string(),
  performedCount: z.number(),
  cancelledCount: z.number(),
});

export const actShape = actSummaryShape.extend({
  ownerUserId: z.string().nullable(),
  managedByRepId: z.string().nullable(),
  agencyName: z.string().nullable(),
  cityId: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  travelRadiusKm: z.number(),
  feeMin: z.number().nullable(),
  feeMax: z.number().nullable(),
  currency: z.string(),
  published: z.boolean(),
  canManage: z.boolean(),
  commissionPct: z.number().optional().describe("Talent side only"),
  alertThreshold: z.number().nullish().describe("Talent side only; null when alerts are off"),
  payoutAccountId: z.string().nullish().describe("Talent side only"),
});

export const profileShape = actShape.extend({
  genres: z.array(z.string()),
  bio: z.string(),
  setLengthMin: z.number().nullable(),
  riderNotes: z.string(),
  media: z.array(
    z.object({
      id: z.string(),
      type: z.string(),
      url: z.string(),
      caption: z.string(),
      order: z.number(),
    }),
  ),
});
