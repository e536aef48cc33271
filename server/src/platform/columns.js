import { MAX_EVENT_DAYS } from "@talent-booking/domain/time";
import { getTableColumns, sql } from "drizzle-orm";
import {
  bigint,
  check,
  customType,
  date,
  doublePrecision,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { v7 } from "uuid";
import { defaultId } from "./statements.js";

/** Version 7 ids sort by creation, so "newest first" needs no index of its own. */
export const newId = v7;

export const primaryId = () => uuid().primaryKey().$defaultFn(defaultId);

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const money = () => bigint({ mode: "number" });

export const bytes = customType({
  dataType: () => "bytea",
  fromDriver: (value) => Buffer.from(value),
});

export const textList = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

/** `column in (...)` with the values written out, as constraints and partial indexes need. */
export const isOneOf = (column, values) =>
  sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`;

export const oneOf = (name, column, values) => check(name, isOneOf(column, values));

/** Where an event is and when it ends. Gigs, offers and bookings each have their own name for its start. */
export const eventColumns = () => ({
  endAt: instant().notNull(),
  timeZone: text().notNull(),
  firstDay: date().notNull(),
  lastDay: date().notNull(),
  venueName: text().notNull(),
  cityId: text().notNull(),
  city: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});

/** True of any event still running at `moment`. It lets an index on `start` skip the history. */
export const mayRunAt = (start, moment) =>
  sql`${start} > ${moment}::timestamptz - interval '${sql.raw(String(MAX_EVENT_DAYS + 1))} days'`;

/** A table's columns without the generated ones, which exist only to be indexed. */
export const storedColumns = (table) =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated),
  );

export const pickColumns = (table, ...keys) =>
  Object.fromEntries(keys.map((key) => [key, table[key]]));

/** Selects many values as one object. The driver's cost goes by the number of columns, not their size. */
export function packed(fields) {
  const entries = Object.entries(fields);
  const values = sql.join(Object.values(fields), sql`, `);
  return sql`json_build_array(${values})`.mapWith((row) => {
    const record = { ...fields };
    entries.forEach(([key, { dataType }], position) => {
      const value = row[position];
      record[key] = dataType === "date" && value !== null ? new Date(value) : value;
    });
    return record;
  });
}
