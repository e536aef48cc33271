import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns.js";

export const secrets = pgTable("secrets", { name: text().primaryKey(), value: text().notNull() });

export const jobs = pgTable(
  "jobs",
  {
    kind: text().notNull(),
    subjectId: text().notNull(),
    runAt: instant().notNull(),
    failures: integer().notNull().default(0),
    lease: uuid(),
  },
  (job) => [primaryKey({ columns: [job.kind, job.subjectId] }), index().on(job.runAt)],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid().notNull(),
    fingerprint: text().notNull(),
    bodyHash: text().notNull(),
    answer: text(),
    expiresAt: instant().notNull(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.fingerprint] }), index().on(row.expiresAt)],
);
