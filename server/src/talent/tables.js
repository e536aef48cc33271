import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { directoryColumns, directoryIndexes } from "../directory/indexing.js";
import { instant, money, primaryId, textList } from "../platform/columns.js";

export const talents = pgTable(
  "talents",
  {
    id: primaryId(),
    ownerUserId: uuid()
      .unique()
      .references(() => users.id),
    stageName: text().notNull(),
    categories: textList(),
    genres: textList(),
    bio: text().notNull().default(""),
    feeMin: money(),
    feeMax: money(),
    currency: text().notNull(),
    setLengthMin: integer(),
    cityId: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    travelRadiusKm: integer().notNull(),
    media: jsonb().notNull().default([]),
    photoUrl: text(),
    riderNotes: text().notNull().default(""),
    published: boolean().notNull().default(false),
    alertThreshold: integer().default(70),
    performedCount: integer().notNull().default(0),
    cancelledCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    ...directoryColumns(),
  },
  directoryIndexes,
);
