import { acceptanceSchema } from "@talent-booking/domain/schemas/bids";
import { id } from "@talent-booking/domain/schemas/fields";
import {
  counterSchema,
  declineOfferSchema,
  offerSchema,
} from "@talent-booking/domain/schemas/offers";
import * as z from "zod";
import { ORGANIZERS } from "../accounts/guard.js";
import { getBooking } from "../bookings/detail.js";
import { bookingShape } from "../bookings/shapes.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import {
  acceptOffer,
  counterOffer,
  declineOffer,
  withdrawCounter,
  withdrawOffer,
} from "./answering.js";
import { countLiveOffers, listOffers } from "./lists.js";
import { getOffer } from "./queries.js";
import { sendOffer } from "./sending.js";
import { offerShape } from "./shapes.js";

const scope = { talentId: id.optional(), gigId: id.optional() };

export default function offerRoutes(app) {
  app.post("/offers", {
    config: { roles: ORGANIZERS },
    schema: { summary: "Send a direct offer", body: offerSchema, response: ok(offerShape) },
    handler: async ({ ctx, body }) => getOffer(ctx, await sendOffer(ctx, body)),
  });

  app.get("/offers", {
    schema: {
      summary: "My offers: live ones by expiry, then ended ones newest first",
      querystring: pageQuery.extend({ ...scope, countered: z.stringbool().optional() }),
      response: ok(pageShape(offerShape)),
    },
    handler: ({ ctx, query }) => listOffers(ctx, query),
  });

  app.get("/offers/counts", {
    schema: {
      summary: "How many of my offers are live, by status",
      querystring: z.object(scope),
      response: ok(z.object({ sent: z.number(), countered: z.number() })),
    },
    handler: ({ ctx, query }) => countLiveOffers(ctx, query),
  });

  app.get("/offers/:id", {
    schema: { summary: "An offer, with its history", response: ok(offerShape) },
    handler: ({ ctx, params }) => getOffer(ctx, params.id),
  });

  app.post("/offers/:id/accept", {
    schema: {
      summary: "Accept an offer or its counter, making a draft booking",
      body: acceptanceSchema,
      response: ok(bookingShape),
    },
    handler: async ({ ctx, params, body }) =>
      getBooking(ctx, await acceptOffer(ctx, params.id, body)),
  });

  const command = commandsOn(app, { read: getOffer, shape: offerShape });
  command("POST /offers/:id/counter", counterOffer, {
    summary: "Counter an offer, once",
    body: counterSchema,
  });
  command("POST /offers/:id/decline", declineOffer, {
    summary: "Decline an offer or its counter",
    body: declineOfferSchema,
  });
  command("POST /offers/:id/withdraw", withdrawOffer, { summary: "Withdraw an offer" });
  command("POST /offers/:id/withdraw-counter", withdrawCounter, {
    summary: "As an act's owner, withdraw a counter that a former representative made",
  });
}
