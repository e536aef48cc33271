import { id } from "@talent-booking/domain/schemas/fields";
import { and, asc, desc, lt, sql } from "drizzle-orm";
import * as z from "zod";
import { invalidField } from "./errors.js";
import { statement } from "./statements.js";

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export const pageShape = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The position that a cursor holds, checked against `schema`; undefined on the first page. */
export function readCursor(cursor, schema) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalidField("cursor", "invalid");
  }
}

/** Makes a page from `limit + 1` rows: the extra row only tells that there is more. */
export function pageOf(rows, limit, positionOf, present = (row) => row) {
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(positionOf(rows[limit - 1]))).toString("base64url")
      : null;
  return { items: rows.slice(0, limit).map((row) => present(row)), nextCursor };
}

/**
 * A paged list, newest first by `idColumn`. `build(ctx, filters, choices)` is a `statement` that gives
 * `{ select, where }`; the list is then called with `(ctx, { cursor, limit, ...filters }, choices)`.
 */
export function newestFirstList(idColumn, build, present = (_ctx, row) => row) {
  const rowsOf = statement((ctx, { lastId, rows, ...filters }, choices) => {
    const { select, where } = build(ctx, filters, choices);
    return select
      .where(and(where, lastId && lt(idColumn, lastId)))
      .orderBy(desc(idColumn))
      .limit(rows);
  });
  return async (ctx, { cursor, limit, ...filters }, choices) => {
    const rows = await rowsOf(
      ctx,
      { ...filters, lastId: readCursor(cursor, id), rows: limit + 1 },
      choices,
    );
    return pageOf(
      rows,
      limit,
      (row) => row.id,
      (row) => present(ctx, row),
    );
  };
}

const startAndId = z.tuple([z.iso.datetime().regex(/^2/), id]);

/** Like `newestFirstList`, but soonest first by `table[start]`. The group "past" runs backwards from the latest. */
export function soonestFirstList(table, start, build, present) {
  const rowsOf = statement((ctx, { lastStart, lastId, rows, ...filters }, choices) => {
    const [direction, onward] = choices.group === "past" ? [desc, sql`<`] : [asc, sql`>`];
    const isOnward = sql`(${table[start]}, ${table.id}) ${onward} (${lastStart}, ${lastId})`;
    const { select, where } = build(ctx, filters, choices);
    return select
      .where(and(where, lastId && isOnward))
      .orderBy(direction(table[start]), direction(table.id))
      .limit(rows);
  });
  return async (ctx, { group, cursor, limit, ...filters }) => {
    const [lastStart, lastId] = readCursor(cursor, startAndId) ?? [];
    const rows = await rowsOf(ctx, { ...filters, lastStart, lastId, rows: limit + 1 }, { group });
    return pageOf(
      rows,
      limit,
      (row) => [row[start], row.id],
      (row) => present(ctx, row),
    );
  };
}
