import * as z from "zod";
import { withProblem } from "../problems.js";
import { readCode } from "../rosterCodes.js";
import { commissionPct, optionalText, text } from "./fields.js";
import { newActSchema } from "./talent.js";

export const rateSchema = z.object({ commissionPct });

export const managedActSchema = newActSchema.extend(rateSchema.shape);

export const invitationSchema = rateSchema.extend({ label: optionalText(80).default("") });

export const typedCodeSchema = z.object({
  code: text(300).refine(readCode, withProblem("invalid")),
});
