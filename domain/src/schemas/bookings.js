import * as z from "zod";
import { withProblem } from "../problems.js";
import { amount, amountOrZero, id, optionalText, percent, text } from "./fields.js";

export const MAX_CLAUSES = 30;

const version = z.int().min(1).max(1_000_000);

/** The terms that do not depend on one act or fee, which an organizer can save for the next booking. */
export const savedTermsSchema = z.object({
  depositPct: percent(100),
  cancelWindowHours: z.int().min(0).max(8760),
  cancelFeePct: percent(100),
  clauses: z.array(text(2000)).max(MAX_CLAUSES),
});

export const termsSchema = savedTermsSchema.extend({
  fee: amount,
  setTimes: optionalText(1000),
  rider: optionalText(4000),
});

export const contractChangesSchema = termsSchema.partial().extend({ version });

export const signatureSchema = z.object({
  version,
  name: text(120),
  agreed: z.boolean().refine((agreed) => agreed, withProblem("mustAgree")),
});

/** `invoiceId`, when given, is the invoice that was on screen; paying a newer one is refused. */
export const paymentSchema = z.object({ cardId: id, invoiceId: id.optional() });

export const cancellationSchema = z.object({
  refund: z.int().min(0).optional(),
  reason: optionalText(1000).default(""),
});

export const disputeSchema = z.object({ reason: text(2000) });

export const resolutionSchema = z.object({ award: amountOrZero, reason: text(2000) });
