import * as z from "zod";
import { daysBetween } from "../periods.js";
import { withProblem } from "../problems.js";
import { calendarDate } from "./fields.js";

/** Two dates, both included. */
const periodOfAtMost = (maxDays) =>
  z
    .object({ from: calendarDate, to: calendarDate })
    .refine(({ from, to }) => !(to < from), withProblem("endBeforeStart", "to"))
    .refine(
      ({ from, to }) => !(daysBetween(from, to) >= maxDays),
      withProblem("periodTooLong", "to", { max: maxDays }),
    );

export const calendarPeriodSchema = periodOfAtMost(366);

export const statementPeriodSchema = periodOfAtMost(5 * 366);
