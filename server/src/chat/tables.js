import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { instant, primaryId } from "../platform/columns.js";
import { talents } from "../talent/tables.js";

export const threads = pgTable(
  "threads",
  {
    id: primaryId(),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    talentId: uuid()
      .notNull()
      .references(() => talents.id),
    title: text().notNull(),
    // What the thread is about: an offer at first, or a booking.
    subjectType: text().notNull(),
    subjectId: uuid().notNull(),
    readOnly: boolean().notNull().default(false),
    lastSeq: bigint({ mode: "number" }).notNull().default(0),
    activeAt: instant().notNull(),
  },
  (thread) => [
    index().on(thread.organizerId, thread.activeAt, thread.id),
    index().on(thread.talentId, thread.activeAt, thread.id),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    // 1, 2, 3... within the thread. Clocks cannot order messages, nor show that one is missing.
    seq: bigint({ mode: "number" }).notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientTempId: text().notNull(),
    text: text().notNull(),
    imageUrl: text(),
    sentAt: instant().notNull(),
  },
  (message) => [
    unique("messages_order").on(message.threadId, message.seq),
    unique("messages_sent_once").on(message.senderId, message.clientTempId),
    index("messages_images")
      .on(message.imageUrl)
      .where(sql`${message.imageUrl} is not null`),
  ],
);

export const threadReads = pgTable(
  "thread_reads",
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    readSeq: bigint({ mode: "number" }).notNull(),
  },
  (read) => [primaryKey({ columns: [read.threadId, read.userId] })],
);
