import {
  acceptanceSchema,
  bidChangesSchema,
  bidSchema,
  declineBidSchema,
} from "@talent-booking/domain/schemas/bids";
import { id } from "@talent-booking/domain/schemas/fields";
import { BID_STATUSES } from "@talent-booking/domain/states/bid";
import * as z from "zod";
import { TALENT_SIDE } from "../accounts/guard.js";
import { getBooking } from "../bookings/detail.js";
import { bookingShape } from "../bookings/shapes.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { acceptBid, declineBid, reviseBid, shortlistBid, withdrawBid } from "./commands.js";
import { listGigBids } from "./onGig.js";
import { placeBid } from "./placing.js";
import { getBid, listMyBids } from "./queries.js";
import { bidShape } from "./shapes.js";

const bidsQuery = pageQuery.extend({
  status: z.enum(BID_STATUSES).optional(),
  answered: z.stringbool().optional(),
});

export default function bidRoutes(app) {
  app.get("/gigs/:id/bids", {
    schema: {
      summary: "All of a gig's bids for its organizer; their own for the talent side",
      querystring: bidsQuery.extend({
        sort: z.enum(["newest", "match", "lowest"]).default("newest"),
        shortlisted: z.stringbool().optional(),
      }),
      response: ok(pageShape(bidShape)),
    },
    handler: ({ ctx, params, query }) => listGigBids(ctx, params.id, query),
  });

  app.post("/gigs/:id/bids", {
    config: { roles: TALENT_SIDE },
    schema: { summary: "Place a bid", body: bidSchema, response: ok(bidShape) },
    handler: ({ ctx, params, body }) => placeBid(ctx, params.id, body),
  });

  app.get("/bids", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "My bids, newest first",
      querystring: bidsQuery.extend({ talentId: id.optional() }),
      response: ok(pageShape(bidShape)),
    },
    handler: ({ ctx, query }) => listMyBids(ctx, query),
  });

  app.get("/bids/:id", {
    schema: { summary: "A bid", response: ok(bidShape) },
    handler: ({ ctx, params }) => getBid(ctx, params.id),
  });

  app.post("/bids/:id/accept", {
    schema: {
      summary: "Accept a bid, making a draft booking",
      body: acceptanceSchema,
      response: ok(bookingShape),
    },
    handler: async ({ ctx, params, body }) =>
      getBooking(ctx, await acceptBid(ctx, params.id, body)),
  });

  const command = commandsOn(app, { read: getBid, shape: bidShape });
  command("PATCH /bids/:id", reviseBid, {
    summary: "Revise a pending bid",
    body: bidChangesSchema,
  });
  command("POST /bids/:id/withdraw", withdrawBid, { summary: "Withdraw a bid" });
  command("POST /bids/:id/decline", declineBid, {
    summary: "Decline a bid",
    body: declineBidSchema,
  });
  command("PUT /bids/:id/shortlist", shortlistBid, {
    summary: "Put a bid on the shortlist, or take it off",
    body: z.object({ shortlisted: z.boolean() }),
  });
}
