import { id } from "@talent-booking/domain/schemas/fields";
import { calendarPeriodSchema } from "@talent-booking/domain/schemas/periods";
import * as z from "zod";
import { TALENT_SIDE } from "../accounts/guard.js";
import { pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { listEntries } from "./entries.js";
import { listFeeds, openFeed, resolveFeed, revokeFeed } from "./feeds.js";
import { writeFeed } from "./iCalendar.js";

const entryShape = z.object({
  id: z.string(),
  kind: z.enum(["confirmed", "pending", "blocked"]),
  source: z.enum(["booking", "offer", "bid", "block"]),
  subjectId: z.string().describe("The booking, the offer, the bid's gig or the block"),
  talentId: z.string(),
  stageName: z.string(),
  firstDay: z.string(),
  lastDay: z.string(),
  clash: z.boolean(),
  status: z.string().nullable().describe("This and the fields below are null for blocked days"),
  title: z.string().nullable(),
  venueName: z.string().nullable(),
  city: z.string().nullable(),
  timeZone: z.string().nullable(),
  startAt: z.date().nullable(),
  endAt: z.date().nullable(),
});

const feedShape = z.object({
  id: z.string(),
  talentId: z.string().nullable().describe("Null for the whole roster"),
  url: z.string(),
  createdAt: z.date(),
});

const config = { roles: TALENT_SIDE };

export default function calendarRoutes(app) {
  app.get("/calendar", {
    config,
    schema: {
      summary: "Bookings, offers, bids and blocked days between two venue dates, on one page",
      querystring: calendarPeriodSchema.safeExtend({ talentId: id.optional() }),
      response: ok(pageShape(entryShape).extend({ truncated: z.boolean() })),
    },
    handler: ({ ctx, query }) => listEntries(ctx, query),
  });

  app.get("/calendar/feeds", {
    config,
    schema: { summary: "My iCalendar feeds, on one page", response: ok(pageShape(feedShape)) },
    handler: async ({ ctx }) => ({ items: await listFeeds(ctx), nextCursor: null }),
  });

  app.post("/calendar/feeds", {
    config,
    schema: {
      summary: "Open a private feed for an act, or with no talentId for the roster",
      body: z.object({ talentId: id.nullish() }),
      response: ok(feedShape),
    },
    handler: ({ ctx, body }) => openFeed(ctx, body.talentId ?? ctx.user.talentId),
  });

  app.delete("/calendar/feeds/:id", {
    config,
    schema: { summary: "Revoke a feed", response: ok(feedShape) },
    handler: ({ ctx, params }) => revokeFeed(ctx, params.id),
  });

  app.get("/calendar/feeds/:token/calendar.ics", {
    config: { public: true, rateLimit: { max: 600, seconds: 60 } },
    schema: { summary: "A feed, for calendar programs; its address is the secret" },
    handler: async (request, reply) => {
      const { ctx, feed } = await resolveFeed(request.ctx, request.params.token);
      const text = await writeFeed(ctx, feed);
      return reply
        .type("text/calendar; charset=utf-8")
        .header("cache-control", "no-store")
        .send(text);
    },
  });
}
