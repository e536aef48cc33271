import { eq } from "drizzle-orm";
import { conversations } from "./tables.js";

export default {
  erase: (ctx, { userId }) => ctx.db.delete(conversations).where(eq(conversations.userId, userId)),
};
