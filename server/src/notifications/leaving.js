import { eq, or } from "drizzle-orm";
import { quotesLeaver } from "./quoting.js";
import { notifications } from "./tables.js";

export default {
  erase: (ctx, leaver) =>
    ctx.db
      .delete(notifications)
      .where(or(eq(notifications.userId, leaver.userId), quotesLeaver(notifications, leaver))),
};
