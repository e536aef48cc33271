import { inArray } from "drizzle-orm";
import { blockedDays } from "./tables.js";

export default {
  erase: (ctx, { talentIds }) =>
    ctx.db.delete(blockedDays).where(inArray(blockedDays.talentId, talentIds)),
};
