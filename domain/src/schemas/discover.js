import * as z from "zod";
import { withProblem } from "../problems.js";
import {
  amountOrZero,
  calendarDate,
  category,
  cityId,
  id,
  instant,
  latitude,
  longitude,
  optionalText,
} from "./fields.js";

export const GIG_MARKS = ["saved", "hidden"];

const numberIn = (range) => z.string().trim().min(1).pipe(z.coerce.number()).pipe(range).optional();

const dateOrInstant = z
  .string()
  .refine(
    (value) => [calendarDate, instant].some((form) => form.safeParse(value).success),
    withProblem("date"),
  )
  .optional();

/** Discover's query string. */
export const searchSchema = z
  .object({
    talentId: id.optional(),
    q: optionalText(100).optional(),
    category: category.optional(),
    from: dateOrInstant,
    to: dateOrInstant,
    maxDistanceKm: numberIn(z.number().min(0)),
    minBudget: numberIn(amountOrZero),
    freeOnly: z.stringbool().optional(),
    cityId: cityId.optional(),
    lat: numberIn(latitude),
    lng: numberIn(longitude),
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    withProblem("bothCoordinates", "lng"),
  );

export const availabilitySchema = z
  .object({ firstDay: calendarDate, lastDay: calendarDate, blocked: z.boolean() })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, withProblem("endBeforeStart", "lastDay"));

export const budgetFilterSchema = z.object({ minBudget: amountOrZero.nullable() });
