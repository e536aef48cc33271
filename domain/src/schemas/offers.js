import * as z from "zod";
import { withProblem } from "../problems.js";
import {
  amount,
  cityId,
  currency,
  id,
  instant,
  optionalText,
  text,
  withEventSpan,
} from "./fields.js";

const note = optionalText(500).default("");

const offerFields = z.object({
  talentId: id,
  gigId: id.nullish(),
  title: optionalText(120).default(""),
  amount,
  currency,
  eventDate: instant,
  endAt: instant,
  venueName: text(120),
  cityId,
  details: optionalText(4000).default(""),
  expiresAt: instant,
});

export const offerSchema = withEventSpan(offerFields, "eventDate").refine(
  (offer) => !(new Date(offer.expiresAt) > new Date(offer.eventDate)),
  withProblem("afterStart", "expiresAt"),
);

export const counterSchema = z.object({ amount, note });

export const declineOfferSchema = z.object({ reason: note });
