import { sql } from "drizzle-orm";
import { transfers } from "./tables.js";

/** Written out, not bound, so that prepared plans can use the index of transfers owed. */
export const transferIsOwed = sql`${transfers.status} <> 'paid'`;
