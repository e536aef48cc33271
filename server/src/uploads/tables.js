import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { bytes, instant, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const uploads = pgTable(
  "uploads",
  {
    id: primaryId(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    // Set while the image is in this act's gallery, where anyone may see it.
    talentId: uuid().references(() => talents.id),
    contentType: text().notNull(),
    data: bytes().notNull(),
    // Made when first asked for, since only portraits need one.
    thumbnail: bytes(),
    createdAt: instant().notNull(),
  },
  (upload) => [index().on(upload.ownerUserId), index().on(upload.talentId)],
);
