import { toBasisPoints } from "@talent-booking/domain/money";
import { transact } from "../platform/context.js";
import { createAct } from "../talent/commands.js";
import { rosterLinks } from "./tables.js";

/** Creates an act with no owner on this representative's roster, and returns its link. */
export function createManagedAct(ctx, { commissionPct, ...profile }) {
  return transact(ctx, async (ctx) => {
    const act = await createAct(ctx, profile);
    const [link] = await ctx.db
      .insert(rosterLinks)
      .values({
        repUserId: ctx.user.id,
        talentId: act.id,
        commissionBp: toBasisPoints(commissionPct),
        status: "active",
        createdAt: ctx.clock.now(),
      })
      .returning();
    return link;
  });
}
