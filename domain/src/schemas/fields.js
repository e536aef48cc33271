import * as z from "zod";
import { CATEGORIES } from "../categories.js";
import { isCurrency } from "../currencies.js";
import { MAX_RADIUS_KM } from "../geo.js";
import { MAX_AMOUNT, toBasisPoints, toPercent } from "../money.js";
import { withProblem } from "../problems.js";
import { DAY, MAX_EVENT_DAYS } from "../time.js";

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const optionalText = (max) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), withProblem("unreadableCharacter"));

export const text = (max) => optionalText(max).min(1);

export const id = z.guid().toLowerCase();

export const cityId = text(20);

export const amountOrZero = z
  .int()
  .min(0)
  .refine((value) => value <= MAX_AMOUNT, withProblem("amountTooLarge"));

export const amount = amountOrZero.positive();

export const percent = (max) =>
  z
    .number()
    .min(0)
    .max(max)
    .refine(
      (value) => toPercent(toBasisPoints(value)) === value,
      withProblem("tooPrecise", null, { digits: 2 }),
    );

export const commissionPct = percent(50);

export const currency = z.string().trim().toUpperCase().refine(isCurrency, withProblem("currency"));

const inThisMillennium = [(value) => value.startsWith("2"), withProblem("yearOutOfRange")];

// ISO 8601 lets a time stop at its minutes; zod's format does not.
const withSeconds = (value) => value.replace(/(T\d\d:\d\d)([Z+-])/, "$1:00$2");

export const instant = z
  .string()
  .overwrite(withSeconds)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .refine(...inThisMillennium);

export const calendarDate = z.iso.date({ abort: true }).refine(...inThisMillennium);

export const category = z.enum(CATEGORIES);

export const radiusKm = z.int().min(1).max(MAX_RADIUS_KM);

export const latitude = z.number().min(-90).max(90);

export const longitude = z.number().min(-180).max(180);

export const webLink = text(2000).refine(
  (value) => /^https?:\/\/[^\s/]+\S*$/i.test(value),
  withProblem("link"),
);

/** Adds the rules of an event's length to an object schema, given the name of its start field. */
export function withEventSpan(schema, startField) {
  const length = (event) => new Date(event.endAt) - new Date(event[startField]);
  return schema
    .refine((event) => !(length(event) <= 0), withProblem("endBeforeStart", "endAt"))
    .refine(
      (event) => !(length(event) > MAX_EVENT_DAYS * DAY),
      withProblem("eventTooLong", "endAt", { max: MAX_EVENT_DAYS }),
    );
}
