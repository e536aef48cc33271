import * as z from "zod";
import { text } from "./fields.js";

export const cardSchema = z.object({ number: text(64) });

export const payoutAccountSchema = z.object({ accountNumber: text(64) });
