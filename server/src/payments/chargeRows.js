import { and, eq } from "drizzle-orm";
import { firstRow, insertInto, statement } from "../platform/statements.js";
import { charges } from "./tables.js";

export const insertCharge = insertInto(charges);

export const findCharge = firstRow(({ db }, { key }) =>
  db.select().from(charges).where(eq(charges.key, key)),
);

export const chargesOf = statement(({ db }, { bookingId }) =>
  db.select().from(charges).where(eq(charges.bookingId, bookingId)),
);

/** Gives nothing if the charge already has its outcome. */
export const storeOutcome = firstRow(({ db }, { key, status, ref }) =>
  db
    .update(charges)
    .set({ status, ref })
    .where(and(eq(charges.key, key), eq(charges.status, "pending")))
    .returning(),
);
