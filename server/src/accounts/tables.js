import { ROLES } from "@talent-booking/domain/schemas/accounts";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, oneOf, primaryId, textList } from "../platform/columns.js";

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull().default(false),
    passwordHash: text(),
    role: text(),
    displayName: text().notNull(),
    agencyName: text(),
    organizationName: text(),
    cityId: text(),
    city: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    language: text().notNull().default("en"),
    mutedGroups: textList(),
    paidCount: integer().notNull().default(0),
    cancelledCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
    // The acts to erase with a deleted account, noted before its roster links end.
    departingActIds: textList(),
  },
  (user) => [oneOf("users_role", user.role, [...ROLES, "support"])],
);

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: userId(),
    generation: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);

export const identities = pgTable(
  "identities",
  { issuer: text().notNull(), subject: text().notNull(), userId: userId() },
  (identity) => [
    primaryKey({ columns: [identity.issuer, identity.subject] }),
    index().on(identity.userId),
  ],
);

export const mailedCodes = pgTable(
  "mailed_codes",
  {
    userId: userId(),
    purpose: text().notNull(),
    // Null until the code has been drawn and mailed.
    codeHash: text(),
    guesses: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (code) => [primaryKey({ columns: [code.userId, code.purpose] })],
);
