import { sql } from "drizzle-orm";
import { bids } from "./tables.js";

/** Written out, not bound, so that prepared plans can use the index of pending bids. */
export const bidIsPending = sql`${bids.status} = 'pending'`;
