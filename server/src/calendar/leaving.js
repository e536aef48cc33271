import { eq } from "drizzle-orm";
import { calendarFeeds } from "./tables.js";

export default {
  close: (ctx, { userId }) => ctx.db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId)),
};
