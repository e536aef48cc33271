import { gigChangesSchema, gigSchema, reopenGigSchema } from "@talent-booking/domain/schemas/gigs";
import * as z from "zod";
import { ORGANIZERS } from "../accounts/guard.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { cancelGig, closeGig, editGig, postGig, reopenGig } from "./commands.js";
import { getGig, listOwnGigs } from "./queries.js";
import { gigDetailShape, ownGigShape } from "./shapes.js";

export default function gigRoutes(app) {
  app.get("/gigs", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "This organizer's gigs, soonest first. The past runs backwards",
      querystring: pageQuery.extend({ group: z.enum(["current", "past"]).optional() }),
      response: ok(pageShape(ownGigShape)),
    },
    handler: ({ ctx, query }) => listOwnGigs(ctx, query),
  });

  app.post("/gigs", {
    config: { roles: ORGANIZERS },
    schema: { summary: "Post a gig", body: gigSchema, response: ok(gigDetailShape) },
    handler: async ({ ctx, body }) => getGig(ctx, await postGig(ctx, body)),
  });

  app.get("/gigs/:id", {
    schema: { summary: "A gig", response: ok(gigDetailShape) },
    handler: ({ ctx, params }) => getGig(ctx, params.id),
  });

  const command = commandsOn(app, { read: getGig, shape: gigDetailShape, roles: ORGANIZERS });
  command("PATCH /gigs/:id", editGig, { summary: "Edit a gig", body: gigChangesSchema });
  command("POST /gigs/:id/close", closeGig, { summary: "Stop taking bids" });
  command("POST /gigs/:id/reopen", reopenGig, {
    summary: "Take bids again",
    body: reopenGigSchema,
  });
  command("POST /gigs/:id/cancel", cancelGig, {
    summary: "Cancel a gig that has no live bookings",
  });
}
