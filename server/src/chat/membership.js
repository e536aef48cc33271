import { and, eq } from "drizzle-orm";
import { found } from "../platform/errors.js";
import { firstRow } from "../platform/statements.js";
import { isPartyTo } from "../talent/authority.js";
import { threads } from "./tables.js";

const findThread = firstRow(({ db, user }, { id }) =>
  db
    .select()
    .from(threads)
    .where(and(eq(threads.id, id), isPartyTo(user, threads))),
);

/** Asked on every event and request, so a removed representative loses a thread at once. */
export const requireThread = async (ctx, id) => found(await findThread(ctx, { id }));
