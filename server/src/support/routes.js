import {
  newConversationSchema,
  supportMessageSchema,
} from "@talent-booking/domain/schemas/support";
import * as z from "zod";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { addSupportMessage, openConversation } from "./commands.js";
import { getConversation, listConversations, listSupportMessages } from "./queries.js";
import { CONVERSATION_STATUSES } from "./tables.js";

const conversationShape = z.object({
  id: z.string(),
  topic: z.string(),
  status: z.enum(CONVERSATION_STATUSES),
  bookingId: z.string().nullable(),
  bookingTitle: z.string().nullable(),
  activeAt: z.date(),
});

const messageShape = z.object({
  id: z.string(),
  conversationId: z.string(),
  fromStaff: z.boolean(),
  text: z.string(),
  sentAt: z.date(),
});

export default function supportRoutes(app) {
  app.get("/support/conversations", {
    schema: {
      summary: "My conversations with support, newest first",
      querystring: pageQuery,
      response: ok(pageShape(conversationShape)),
    },
    handler: ({ ctx, query }) => listConversations(ctx, query),
  });

  app.post("/support/conversations", {
    config: { rateLimit: { max: 30, seconds: 3600 } },
    schema: {
      summary: "Ask support, optionally about one of my bookings",
      body: newConversationSchema,
      response: ok(conversationShape),
    },
    handler: ({ ctx, body }) => openConversation(ctx, body),
  });

  app.get("/support/conversations/:id", {
    schema: { summary: "One conversation with support", response: ok(conversationShape) },
    handler: ({ ctx, params }) => getConversation(ctx, params.id),
  });

  app.get("/support/conversations/:id/messages", {
    schema: {
      summary: "A conversation's messages, newest first",
      querystring: pageQuery,
      response: ok(pageShape(messageShape)),
    },
    handler: ({ ctx, params, query }) => listSupportMessages(ctx, params.id, query),
  });

  app.post("/support/conversations/:id/messages", {
    config: { rateLimit: { max: 60, seconds: 60 } },
    schema: {
      summary: "Write again, reopening the conversation if it was closed",
      body: supportMessageSchema,
      response: ok(messageShape),
    },
    handler: ({ ctx, params, body }) => addSupportMessage(ctx, params.id, body),
  });
}
