import * as z from "zod";
import { withProblem } from "../problems.js";
import { id, optionalText, text } from "./fields.js";

export const MAX_MESSAGE_LENGTH = 4000;

export const newMessageSchema = z
  .object({
    threadId: id,
    clientTempId: text(100),
    text: optionalText(MAX_MESSAGE_LENGTH).default(""),
    imageUrl: text(200).nullish(),
  })
  .refine((message) => message.text || message.imageUrl, withProblem("required", "text"));

export const typingSchema = z.object({ threadId: id });

/** `seq` is the newest message that the reader has seen; without it, all of them. */
export const readSchema = typingSchema.extend({ seq: z.int().min(0).optional() });
