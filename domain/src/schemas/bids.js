import * as z from "zod";
import { formatMoney } from "../money.js";
import { withProblem } from "../problems.js";
import { amount, id, optionalText } from "./fields.js";
import { gigPremisesSchema } from "./gigs.js";

const BUDGET_MULTIPLE = 3;

export const bidMessage = optionalText(1000);

export const bidSchema = z.object({
  talentId: id.optional(),
  amount,
  message: bidMessage.default(""),
  madeFor: gigPremisesSchema
    .optional()
    .describe("The gig as it was read. If it differs now, the bid is refused with `gig_changed`."),
});

export const bidChangesSchema = z.object({ amount, message: bidMessage }).partial();

export const highestBid = (gig) => gig.budgetMax * BUDGET_MULTIPLE;

/** The amounts that may be bid on this gig. */
export const bidAmountFor = (gig, locale) =>
  amount.refine(
    (value) => value <= highestBid(gig),
    withProblem("bidTooHigh", null, { max: formatMoney(highestBid(gig), gig.currency, locale) }),
  );

/** Accepting names the amount that was on screen. */
export const acceptanceSchema = z.object({ amount });

export const declineBidSchema = z.object({ note: optionalText(500).default("") });
