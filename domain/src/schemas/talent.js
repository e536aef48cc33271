import * as z from "zod";
import { withProblem } from "../problems.js";
import {
  amountOrZero,
  category,
  cityId,
  currency,
  optionalText,
  radiusKm,
  text,
  webLink,
} from "./fields.js";

export const MAX_MEDIA_ITEMS = 30;

export const UPLOAD_URL = /^\/api\/uploads\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const newActSchema = z.object({
  stageName: text(80),
  categories: z.array(category).min(1).max(12),
  cityId,
  travelRadiusKm: radiusKm,
});

export const mediaItemSchema = z
  .object({
    type: z.enum(["photo", "audio", "video"]),
    url: text(2000),
    caption: optionalText(200).default(""),
    order: z.int().min(0).optional(),
  })
  .refine(
    ({ type, url }) => (type === "photo" && UPLOAD_URL.test(url)) || webLink.safeParse(url).success,
    withProblem("link", "url"),
  );

export const hasOrderedFees = ({ feeMin, feeMax }) =>
  feeMin == null || feeMax == null || feeMin <= feeMax;

export const profileChangesSchema = newActSchema
  .extend({
    genres: z.array(text(40)).max(12),
    bio: optionalText(1000),
    feeMin: amountOrZero.nullable(),
    feeMax: amountOrZero.nullable(),
    currency,
    setLengthMin: z.int().min(1).max(1440).nullable(),
    media: z.array(mediaItemSchema).max(MAX_MEDIA_ITEMS),
    riderNotes: optionalText(4000),
    published: z.boolean(),
    alertThreshold: z.int().min(0).max(100).nullable(),
  })
  .partial()
  .refine(hasOrderedFees, withProblem("belowMinimum", "feeMax"));
