import * as z from "zod";
import { premisesOf } from "../bidPremises.js";
import { withProblem } from "../problems.js";
import {
  amount,
  amountOrZero,
  category,
  cityId,
  currency,
  instant,
  latitude,
  longitude,
  optionalText,
  text,
  withEventSpan,
} from "./fields.js";

const MAX_SLOTS = 200;

const gigFields = z.object({
  title: text(120),
  category,
  startAt: instant,
  endAt: instant,
  venueName: text(120),
  cityId,
  lat: latitude.optional(),
  lng: longitude.optional(),
  budgetMin: amountOrZero,
  budgetMax: amount,
  currency,
  description: optionalText(4000),
  requirements: optionalText(2000).optional(),
  bidDeadline: instant,
  slots: z.int().min(1).max(MAX_SLOTS).optional(),
});

export const gigSchema = withEventSpan(gigFields, "startAt")
  .refine((gig) => gig.budgetMin <= gig.budgetMax, withProblem("belowMinimum", "budgetMax"))
  .refine(
    (gig) => !(new Date(gig.bidDeadline) > new Date(gig.startAt)),
    withProblem("afterStart", "bidDeadline"),
  )
  .refine(
    (gig) => (gig.lat === undefined) === (gig.lng === undefined),
    withProblem("bothCoordinates", "lng"),
  );

/** The server checks the gig as a whole, with these changes applied, against `gigSchema`. */
export const gigChangesSchema = gigFields.partial();

export const gigPremisesSchema = z.object(premisesOf(gigFields.shape)).required();

export const reopenGigSchema = z.object({
  bidDeadline: instant.optional(),
  inviteEarlierBidders: z.boolean().default(false),
});
