import { id } from "@talent-booking/domain/schemas/fields";
import * as z from "zod";
import { REPRESENTATIVES } from "../accounts/guard.js";
import { pageQuery } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { countNeedsByAct, listNeeds } from "./needs.js";
import { getHome } from "./overview.js";
import { homeShape, needsByActShape, needsShape } from "./shapes.js";

const chosenAct = { talentId: id.optional().describe("Narrows the answer to one act") };

export default function homeRoutes(app) {
  app.get("/home", {
    schema: {
      summary: "What needs me most, my figures and my next bookings",
      querystring: z.object(chosenAct),
      response: ok(homeShape),
    },
    handler: ({ ctx, query }) => getHome(ctx, query),
  });

  app.get("/home/needs", {
    schema: {
      summary: "Everything that waits on me, most urgent first",
      querystring: pageQuery.extend(chosenAct),
      response: ok(needsShape),
    },
    handler: ({ ctx, query }) => listNeeds(ctx, query),
  });

  app.get("/home/needs/by-act", {
    config: { roles: REPRESENTATIVES },
    schema: { summary: "How much waits for each act, on one page", response: ok(needsByActShape) },
    handler: async ({ ctx }) => ({ items: await countNeedsByAct(ctx), nextCursor: null }),
  });
}
