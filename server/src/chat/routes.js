import { id } from "@talent-booking/domain/schemas/fields";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { getThread, listMessages, listThreads } from "./queries.js";
import { messageShape, threadShape } from "./shapes.js";

export default function chatRoutes(app) {
  app.get("/threads", {
    schema: {
      summary: "My chats, most recently active first",
      querystring: pageQuery.extend({ talentId: id.optional() }),
      response: ok(pageShape(threadShape)),
    },
    handler: ({ ctx, query }) => listThreads(ctx, query),
  });

  app.get("/threads/:id", {
    schema: { summary: "One chat", response: ok(threadShape) },
    handler: ({ ctx, params }) => getThread(ctx, params.id),
  });

  app.get("/threads/:id/messages", {
    schema: {
      summary: "A chat's messages, newest first; they are sent over the socket",
      querystring: pageQuery,
      response: ok(pageShape(messageShape)),
    },
    handler: ({ ctx, params, query }) => listMessages(ctx, params.id, query),
  });
}
