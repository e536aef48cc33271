import { GIG_MARKS, searchSchema } from "@talent-booking/domain/schemas/discover";
import { id } from "@talent-booking/domain/schemas/fields";
import * as z from "zod";
import { ORGANIZERS, TALENT_SIDE } from "../accounts/guard.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { getMark, listMarkedGigs, setMark } from "./marks.js";
import { discoverGigs } from "./ranking.js";
import {
  gigCardShape,
  invitationShape,
  markShape,
  suggestedActShape,
  wideningShape,
} from "./shapes.js";
import { inviteToBid, suggestActs } from "./suggestions.js";
import { suggestWidening } from "./widening.js";

const mark = z.enum(GIG_MARKS);

export const discoverRoute = {
  config: { roles: TALENT_SIDE },
  schema: {
    summary: "Open gigs by match score, for one act or for all of the user's",
    querystring: searchSchema.safeExtend(pageQuery.shape),
    response: ok(pageShape(gigCardShape)),
  },
  handler: ({ ctx, query }) => discoverGigs(ctx, query),
};

export default function discoverRoutes(app) {
  app.get("/discover", discoverRoute);

  app.get("/discover/widening", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "How many gigs a wider radius would add to one act's search",
      querystring: searchSchema,
      response: ok(wideningShape),
    },
    handler: ({ ctx, query }) => suggestWidening(ctx, query),
  });

  app.get("/discover/marked", {
    config: { roles: TALENT_SIDE },
    schema: {
      summary: "The gigs that this user saved, or hid",
      querystring: searchSchema.safeExtend({ ...pageQuery.shape, mark: mark.default("saved") }),
      response: ok(pageShape(gigCardShape)),
    },
    handler: ({ ctx, query }) => listMarkedGigs(ctx, query),
  });

  app.get("/gigs/:id/mark", {
    config: { roles: TALENT_SIDE },
    schema: { summary: "Whether this user saved or hid a gig", response: ok(markShape) },
    handler: ({ ctx, params }) => getMark(ctx, params.id),
  });

  const command = commandsOn(app, { read: getMark, shape: markShape, roles: TALENT_SIDE });
  command("PUT /gigs/:id/mark", setMark, {
    summary: "Save a gig, hide it, or undo either with null",
    body: z.object({ mark: mark.nullable() }),
  });

  app.get("/gigs/:id/suggested-acts", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "The published acts that suit a gig best",
      querystring: pageQuery,
      response: ok(pageShape(suggestedActShape)),
    },
    handler: ({ ctx, params, query }) => suggestActs(ctx, params.id, query),
  });

  app.post("/gigs/:id/invitations", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "Invite an act to bid",
      body: z.object({ talentId: id }),
      response: ok(invitationShape),
    },
    handler: ({ ctx, params, body }) => inviteToBid(ctx, params.id, body),
  });
}
