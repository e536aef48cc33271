import { id } from "@talent-booking/domain/schemas/fields";
import { and, desc, sql } from "drizzle-orm";
import * as z from "zod";
import { prepared } from "../platform/context.js";
import { pageOf, readCursor } from "../platform/paging.js";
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

const conditionsOf = (names, ...parts) =>
  names.flatMap((name) => parts.map((part) => FILTERS[name][part]));

const actsInOrder = (db, conditions) =>
  db
    .select()
    .from(talents)
    .where(
      and(
        sql`${published}`,
        sql`(${talents.performedCount}, ${talents.id}) < (${sql.placeholder("afterCount")}::int, ${sql.placeholder("afterId")}::uuid)`,
        ...conditions,
      ),
    )
    .orderBy(...order);

const pageFrom = (db, acts, conditions) =>
  db
    .select(listingColumns)
    .from(acts.as("talents"))
    .where(and(...conditions))
    .orderBy(...order)
    .limit(sql.placeholder("pageSize"));

const STRATEGIES = {
  leading: (db, names) =>
    pageFrom(db, actsInOrder(db, []).limit(LEADING_ACTS), conditionsOf(names, "indexed", "costly")),
  // The offset keeps the costly checks outside, where they stop once the page is full.
  indexed: (db, names) =>
    pageFrom(
      db,
      actsInOrder(db, conditionsOf(names, "indexed", "prefilter")).offset(sql`0`),
      conditionsOf(names, "costly"),
    ),
};

function fetchPage(ctx, strategy, names, values) {
  const combination = Object.keys(FILTERS).map((name) => Number(names.includes(name)));
  const build = (db) => STRATEGIES[strategy](db, names);
  return prepared(`directory_${strategy}_${combination.join("")}`, build)(ctx, values);
}

/** Published acts, those with the most performances first, then the newest. */
export async function searchDirectory(ctx, { cursor, limit, ...query }) {
  const [afterCount, afterId] = readCursor(cursor, position) ?? START;
  const wanted = filterValues(ctx, query);
  const names = Object.keys(FILTERS).filter((name) => wanted[name] !== undefined);
  const values = { ...wanted, afterCount, afterId, pageSize: limit + 1 };

  let acts = query.favourites ? [] : await fetchPage(ctx, "leading", names, values);
  if (acts.length <= limit) acts = await fetchPage(ctx, "indexed", names, values);
  return pageOf(acts, limit, (act) => [act.performedCount, act.id]);
}
