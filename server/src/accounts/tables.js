import { ROLES } from "@talent-booking/domain/schemas/accounts";
import { boolean, doublePrecision, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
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
  },
  (user) => [oneOf("users_role", user.role, [...ROLES, "support"])],
);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    generation: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);
