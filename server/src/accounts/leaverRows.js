import { eq, inArray, or } from "drizzle-orm";

/** Rows of `table`, which has an `organizerId` and a `talentId`, to which the leaver is a party. */
export const withLeaver = (table, { userId, talentIds }) =>
  or(eq(table.organizerId, userId), inArray(table.talentId, talentIds));
