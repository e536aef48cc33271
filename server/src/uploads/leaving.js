import { and, eq, inArray, isNull, or } from "drizzle-orm";
import { uploads } from "./tables.js";

export default {
  // A photo that a representative put in an owned act's gallery is that act's, and stays.
  erase: (ctx, { userId, talentIds }) =>
    ctx.db
      .delete(uploads)
      .where(
        or(
          inArray(uploads.talentId, talentIds),
          and(eq(uploads.ownerUserId, userId), isNull(uploads.talentId)),
        ),
      ),
};
