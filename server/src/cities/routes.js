import { optionalText } from "@talent-booking/domain/schemas/fields";
import * as z from "zod";
import { ANY_USER } from "../accounts/guard.js";
import { found } from "../platform/errors.js";
import { pageOf, pageQuery, pageShape, readCursor } from "../platform/paging.js";
import { ok } from "../platform/shapes.js";
import { findCity, searchCities } from "./gazetteer.js";
import { withCountryName } from "./regions.js";

const cityShape = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  countryName: z.string(),
  currency: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});

export default function cityRoutes(app) {
  app.get("/cities", {
    config: { roles: ANY_USER },
    schema: {
      summary: "Search cities by name",
      querystring: pageQuery.extend({ q: optionalText(100).default("") }),
      response: ok(pageShape(cityShape)),
    },
    handler: ({ ctx, query: { q, cursor, limit } }) => {
      const offset = readCursor(cursor, z.int().min(0).max(250_000)) ?? 0;
      const cities = searchCities(q, { offset, limit: limit + 1 }).map((city) =>
        withCountryName(city, ctx.language),
      );
      return pageOf(cities, limit, () => offset + limit);
    },
  });

  app.get("/cities/:cityId", {
    config: { roles: ANY_USER },
    schema: {
      summary: "One city",
      params: z.object({ cityId: z.string() }),
      response: ok(cityShape),
    },
    handler: ({ ctx, params }) => withCountryName(found(findCity(params.cityId)), ctx.language),
  });
}
