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
const height = `((travel_radius_km + 1) * ${180 / Math.PI / EARTH_RADIUS_KM}::float8)`;
// Degrees of longitude are narrowest at the circle's edge nearest a pole.
const narrowed = `(${height} / cos(radians(least(abs(lat) + ${height}, 90))))`;
const width = `case when abs(lng) + ${narrowed} < 180 then ${narrowed} else 360 end`;

/** A box of (longitude, latitude) around all that an act travels to. Over a pole or the antimeridian it takes in every longitude. */
export const reachBox = sql.raw(
  `box(point(lng - ${width}, lat - ${height}), point(lng + ${width}, lat + ${height}))`,
);

// Categories and fees in forms that the R-tree can hold, so that it rules acts out without reading their rows.
export const categoryWords = sql`array_to_tsvector(categories)`;
export const acceptableFees = sql`int8range(fee_min, null)`;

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
    over("reach", "gist", reachBox, categoryWords, acceptableFees),
    inverted("name", talent.nameWords),
    inverted("genre", talent.genreWords),
    inverted("category", talent.categories),
  ];
}
