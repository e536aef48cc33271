import { id } from "@talent-booking/domain/schemas/fields";
import { and, desc, sql } from "drizzle-orm";
import * as z from "zod";
import { pageOf, readCursor } from "../platform/paging.js";
import { given } from "../platform/statementInput.js";
import { statement } from "../platform/statements.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { FILTERS, filterValues } from "./filters.js";

/**
 * A broad search fills its page from the first acts in order. One that cannot must be narrow,
 * so the filters' own indexes leave few rows to sort. Neither depends on the planner's estimates.
 */
export const LEADING_ACTS = 1500;

const position = z.tuple([z.int32(), id]);
const START = [2 ** 31 - 1, "ffffffff-ffff-ffff-ffff-ffffffffffff"];

const order = [desc(talents.performedCount), desc(talents.id)];
const { genres, feeMin, feeMax, currency, travelRadiusKm, published } = talents;
const listingColumns = {
  ...actSummary,
  genres,
  feeMin,
  feeMax,
  currency,
  travelRadiusKm,
  published,
};

const conditionsOf = (values, ...parts) =>
  Object.keys(FILTERS)
    .filter((name) => values[name])
    .flatMap((name) => parts.map((part) => FILTERS[name][part]));

const afterCursor = sql`(${talents.performedCount}, ${talents.id}) < (${given("afterCount", "int")}, ${given("afterId", "uuid")})`;

const actsInOrder = (db, conditions = []) =>
  db
    .select()
    .from(talents)
    .where(and(sql`${published}`, afterCursor, ...conditions))
    .orderBy(...order);

const pageFrom = (db, acts, conditions) =>
  db
    .select(listingColumns)
    .from(acts.as("talents"))
    .where(and(...conditions))
    .orderBy(...order)
    .limit(given("pageSize", "int"));

const amongLeadingActs = statement(({ db }, values) =>
  pageFrom(
    db,
    actsInOrder(db).limit(sql.raw(String(LEADING_ACTS))),
    conditionsOf(values, "indexed", "costly"),
  ),
);

// The offset keeps the costly checks outside, where they stop once the page is full.
const throughIndexes = statement(({ db }, values) =>
  pageFrom(
    db,
    actsInOrder(db, conditionsOf(values, "indexed", values.lat && "nearby")).offset(sql`0`),
    conditionsOf(values, "costly"),
  ),
);

/** Published acts, those with the most performances first, then the newest. */
export async function searchDirectory(ctx, { cursor, limit, ...query }) {
  const [afterCount, afterId] = readCursor(cursor, position) ?? START;
  const values = { ...filterValues(ctx, query), afterCount, afterId, pageSize: limit + 1 };
  let acts = query.favourites ? [] : await amongLeadingActs(ctx, values);
  if (acts.length <= limit) acts = await throughIndexes(ctx, values);
  return pageOf(acts, limit, (act) => [act.performedCount, act.id]);
}
