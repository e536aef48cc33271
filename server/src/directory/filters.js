import { sql } from "drizzle-orm";
import { availabilityOn } from "../availability/labels.js";
import { requireCity } from "../cities/places.js";
import { travelsTo } from "../discover/geoSql.js";
import { given } from "../platform/statementInput.js";
import { folded } from "../platform/textSearch.js";
import { talents } from "../talent/tables.js";
import { acceptableFees, categoryWords, reachBox, WORD_BREAKS } from "./indexing.js";
import { favourites } from "./tables.js";

const MAX_WORDS = 8;

const hasWords = (column, name) =>
  sql`${column} @@ (select ${folded(given(name, "text"))}::tsquery)`;

const city = { lat: given("lat", "float8"), lng: given("lng", "float8") };
const day = given("date", "date");

/**
 * Each filter's conditions, by the name of the value that turns it on. An index can answer
 * `indexed`. `nearby` narrows a search by city inside the R-tree, and `costly` is checked last.
 */
export const FILTERS = {
  nameWords: { indexed: hasWords(talents.nameWords, "nameWords") },
  nameSigns: { indexed: sql`strpos(${talents.stageName}, ${given("nameSigns", "text")}) > 0` },
  genreWords: { indexed: hasWords(talents.genreWords, "genreWords") },
  category: {
    indexed: sql`${talents.categories} @> array[${given("category", "text")}]`,
    nearby: sql`${categoryWords} @@ (select ${given("category", "text")}::tsquery)`,
  },
  maxFee: {
    indexed: sql`(${talents.feeMin} is null or (${talents.feeMin} <= ${given("maxFee", "bigint")}
      and ${talents.currency} = coalesce(${given("currency", "text")}, ${talents.currency})))`,
    nearby: sql`${acceptableFees} @> ${given("maxFee", "bigint")}`,
  },
  userId: {
    indexed: sql`${talents.id} = any(array(select ${favourites.talentId} from ${favourites} where ${favourites.userId} = ${given("userId", "uuid")}))`,
  },
  lat: {
    nearby: sql`${reachBox} @> (select box(point(${city.lng}, ${city.lat})))`,
    costly: travelsTo(talents, city),
  },
  date: { costly: sql`${availabilityOn(talents.id, { firstDay: day, lastDay: day })} = 'free'` },
};

/** A query for text with words that begin with each of these. Quotes are word breaks, so none gets in. */
function prefixQuery(text = "") {
  const words = text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .split(new RegExp(WORD_BREAKS))
    .filter(Boolean);
  if (words.length === 0) return undefined;
  return words
    .slice(0, MAX_WORDS)
    .map((word) => `'${word}':*`)
    .join(" & ");
}

export function filterValues(ctx, { q, genre, category, cityId, date, maxFee, ...query }) {
  const nameWords = prefixQuery(q);
  const place = cityId ? requireCity(cityId) : undefined;
  return {
    category,
    date,
    maxFee,
    currency: query.currency ?? null,
    nameWords,
    // A name such as "!!!" has no words to look up.
    nameSigns: q && !nameWords ? q : undefined,
    genreWords: prefixQuery(genre),
    lat: place?.lat,
    lng: place?.lng,
    userId: query.favourites ? ctx.user.id : undefined,
  };
}
