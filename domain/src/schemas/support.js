import * as z from "zod";
import { MAX_MESSAGE_LENGTH } from "./chat.js";
import { id, text } from "./fields.js";

export const supportMessageSchema = z.object({ text: text(MAX_MESSAGE_LENGTH) });

export const newConversationSchema = supportMessageSchema.extend({ bookingId: id.nullish() });
