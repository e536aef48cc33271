import { id } from "@talent-booking/domain/schemas/fields";
import * as z from "zod";
import { countUnreadThreads } from "../chat/unread.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { DONE, doneShape, ok } from "../platform/shapes.js";
import { countUnreadNotifications, listNotifications, markRead } from "./inbox.js";

const notificationShape = z.object({
  id: z.string(),
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  subject: z.object({ type: z.string(), id: z.string().nullish() }),
  talentId: z.string().nullable(),
  createdAt: z.date(),
  readAt: z.date().nullable(),
});

export default function notificationRoutes(app) {
  app.get("/notifications", {
    schema: {
      summary: "Notifications, newest first",
      querystring: pageQuery,
      response: ok(pageShape(notificationShape)),
    },
    handler: ({ ctx, query }) => listNotifications(ctx, query),
  });

  app.post("/notifications/read", {
    schema: {
      summary: "Mark one notification as read, or all",
      body: z.object({ id: id.optional() }),
      response: ok(doneShape),
    },
    handler: async ({ ctx, body }) => {
      await markRead(ctx, body);
      return DONE;
    },
  });

  app.get("/me/badges", {
    schema: {
      summary: "Counts of unread notifications and chats",
      response: ok(z.object({ notifications: z.number(), chats: z.number() })),
    },
    handler: async ({ ctx }) => {
      const [notifications, chats] = await Promise.all([
        countUnreadNotifications(ctx),
        countUnreadThreads(ctx),
      ]);
      return { notifications, chats };
    },
  });
}
