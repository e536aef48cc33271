import { directoryFilterSchema } from "@talent-booking/domain/schemas/directory";
import { calendarDate } from "@talent-booking/domain/schemas/fields";
import * as z from "zod";
import { ORGANIZERS } from "../accounts/guard.js";
import { commandsOn } from "../platform/commandRoutes.js";
import { pageQuery, pageShape } from "../platform/paging.js";
import { DONE, doneShape, ok } from "../platform/shapes.js";
import { addFavourite, listFavourites, removeFavourite } from "./favourites.js";
import { checkDays } from "./freeDays.js";
import { searchDirectory } from "./search.js";
import { listingShape } from "./shapes.js";

const directoryQuery = pageQuery.extend({
  ...directoryFilterSchema.shape,
  maxFee: z.coerce.number().pipe(directoryFilterSchema.shape.maxFee).optional(),
  favourites: z.stringbool().optional(),
});

export default function directoryRoutes(app) {
  app.get("/talent", {
    schema: {
      summary: "Published acts, those with the most performances first",
      querystring: directoryQuery,
      response: ok(pageShape(listingShape)),
    },
    handler: ({ ctx, query }) => searchDirectory(ctx, query),
  });

  app.get("/talent/:id/free", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "Whether a published act is free on an event's days",
      querystring: z.object({ firstDay: calendarDate, lastDay: calendarDate.optional() }),
      response: ok(z.object({ free: z.boolean() })),
    },
    handler: ({ ctx, params, query }) => checkDays(ctx, params.id, query),
  });

  app.get("/me/favourites", {
    config: { roles: ORGANIZERS },
    schema: {
      summary: "The ids of my favourite acts, on one page",
      response: ok(pageShape(z.object({ id: z.string() }))),
    },
    handler: ({ ctx }) => listFavourites(ctx),
  });

  const command = commandsOn(app, { read: () => DONE, shape: doneShape, roles: ORGANIZERS });
  command("PUT /me/favourites/:id", addFavourite, { summary: "Make an act a favourite" });
  command("DELETE /me/favourites/:id", removeFavourite, { summary: "Drop a favourite" });
}
