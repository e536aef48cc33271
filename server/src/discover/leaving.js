import { eq } from "drizzle-orm";
import { gigMarks } from "./tables.js";

export default {
  erase: (ctx, { userId }) => ctx.db.delete(gigMarks).where(eq(gigMarks.userId, userId)),
};
