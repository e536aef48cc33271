import * as z from "zod";
import { organizerShape } from "../accounts/shapes.js";
import { actSummaryShape } from "../talent/shapes.js";

export const messageShape = z.object({
  id: z.string(),
  threadId: z.string(),
  seq: z.number(),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  sentAt: z.date(),
  readBy: z.array(z.string()).describe("The members, other than the sender, who have read it"),
  clientTempId: z.string(),
});

export const threadShape = z.object({
  id: z.string(),
  title: z.string(),
  organizerId: z.string(),
  talentId: z.string(),
  organizer: organizerShape,
  talent: actSummaryShape,
  subject: z.object({ type: z.enum(["offer", "booking"]), id: z.string() }),
  readOnly: z.boolean(),
  activeAt: z.date(),
  unreadCount: z.number(),
  lastMessage: messageShape.pick({ senderId: true, text: true, imageUrl: true }).nullable(),
});
