import { EARTH_RADIUS_KM } from "@talent-booking/domain/geo";
import { sql } from "drizzle-orm";
import { customType, index } from "drizzle-orm/pg-core";
import { folded } from "../platform/textSearch.js";

/** Spaces and punctuation, in a form that PostgreSQL and JavaScript read alike. */
export const WORD_BREAKS = "[\\s!-/:-@\\[-`{-~\\u00a1\\u00bf\\u2010-\\u2027]+";

const tsvector = customType({ dataType: () => "tsvector" });

// Split by hand, because the text search parser takes "AC/DC" for a file path.
const wordsColumn = (text) =>
  tsvector().generatedAlwaysAs(
    sql`array_to_tsvector(array_remove(regexp_split_to_array(${folded(sql.raw(text))}, '${sql.raw(WORD_BREAKS)}'), ''))`,
  );

/** The columns of `talents` that exist for the directory's sake. */
export const directoryColumns = () => ({
  nameWords: wordsColumn("stage_name"),
  genreWords: wordsColumn("array_to_tsvector(genres)::text"),
});

// The extra kilometre keeps rounding from cutting off a city on the boundary.
const arc = `((travel_radius_km + 1)::float8 / ${EARTH_RADIUS_KM})`;
const halfWidth = `case when abs(radians(lat)) + ${arc} < pi() / 2 then degrees(asin(least(1, sin(${arc}) / cos(radians(lat))))) else 180 end`;

/** A box of (longitude, latitude) around all that an act travels to. It may pass ±180°. */
export const reachBox = sql.raw(
  `box(point(lng - ${halfWidth}, lat - degrees(${arc})), point(lng + ${halfWidth}, lat + degrees(${arc})))`,
);

export function directoryIndexes(talent) {
  const over = (name, method, ...keys) =>
    index(`directory_${name}`)
      .using(method, ...keys)
      .where(sql`${talent.published}`);
  // Reads far outnumber writes, so entries skip the pending list that every read would scan.
  const inverted = (name, column) => over(name, "gin", column).with({ fastupdate: "off" });
  return [
    over("order", "btree", talent.performedCount, talent.id),
    over("fee", "btree", talent.feeMin),
    over("reach", "gist", reachBox),
    inverted("name", talent.nameWords),
    inverted("genre", talent.genreWords),
    inverted("category", talent.categories),
  ];
}
