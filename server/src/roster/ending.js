import { and, eq, notInArray } from "drizzle-orm";
import { bidIsPending } from "../bids/conditions.js";
import { endBidsOfActs } from "../bids/ending.js";
import { bids } from "../bids/tables.js";
import { bookings } from "../bookings/tables.js";
import { calendarFeeds } from "../calendar/tables.js";
import { offerIsLive } from "../offers/conditions.js";
import { endOffersWhere } from "../offers/ending.js";
import { offers } from "../offers/tables.js";
import { dropProposedAccount } from "../payments/accounts.js";
import { transferIsOwed } from "../payments/conditions.js";
import { transfers } from "../payments/tables.js";
import { transact } from "../platform/context.js";
import { conflict, found } from "../platform/errors.js";
import { requireAct } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { NO_CODE } from "./codes.js";
import { lockLink, tellOwner, tellRepresentative, updateLink } from "./links.js";

export const ENDED = { status: "removed", proposedBp: null, ...NO_CODE };

/** What depends on an act's link. */
async function countStakes(ctx, act) {
  const isLive = and(
    eq(bookings.talentId, act.id),
    notInArray(bookings.status, ["cancelled", "paid_out"]),
  );
  const [stakes] = await ctx.db
    .select({
      liveBookings: ctx.db.$count(bookings, isLive),
      commissionedBookings: ctx.db.$count(
        bookings,
        and(isLive, eq(bookings.repUserId, act.repUserId)),
      ),
      payoutsOwed: ctx.db.$count(transfers, and(eq(transfers.holderId, act.id), transferIsOwed)),
      pendingBids: ctx.db.$count(bids, and(eq(bids.talentId, act.id), bidIsPending)),
      openOffers: ctx.db.$count(offers, and(eq(offers.talentId, act.id), offerIsLive(ctx))),
    })
    .from(talents)
    .where(eq(talents.id, act.id));
  return stakes;
}

/** Nobody would be left to answer for a managed act's bookings, or to collect its money. */
function obstacleOf(act, { liveBookings, payoutsOwed }) {
  if (act.ownerUserId) return null;
  if (liveBookings > 0) return "act_has_bookings";
  return payoutsOwed > 0 ? "act_is_owed_money" : null;
}

export async function previewRemoval(ctx, talentId) {
  const act = await requireAct(ctx, talentId);
  found(act.repUserId);
  const stakes = await countStakes(ctx, act);
  const obstacle = obstacleOf(act, stakes);
  return {
    ...stakes,
    managed: !act.ownerUserId,
    obstacle: obstacle && { code: obstacle, message: ctx.t(`errors:${obstacle}`) },
  };
}

async function retireManagedAct(ctx, act) {
  await ctx.db.update(talents).set({ published: false }).where(eq(talents.id, act.id));
  await endBidsOfActs(ctx, [act.id]);
  await endOffersWhere(ctx, eq(offers.talentId, act.id), "act_left");
  // Counted last: ending a deal waits for anyone who is accepting it, so their booking is seen here.
  const obstacle = obstacleOf(act, await countStakes(ctx, act));
  if (obstacle) throw conflict(obstacle);
}

/** Ends an act's link, as its representative or its owner, and returns the link. */
export function endLink(ctx, talentId) {
  return transact(ctx, async (ctx) => {
    const { act, link } = await lockLink(ctx, talentId);
    if (!act.ownerUserId) await retireManagedAct(ctx, act);
    const ended = await updateLink(ctx, link, ENDED);
    await dropProposedAccount(ctx, act.id);
    await ctx.db
      .delete(calendarFeeds)
      .where(and(eq(calendarFeeds.userId, link.repUserId), eq(calendarFeeds.talentId, act.id)));
    await (ctx.user.id === link.repUserId
      ? tellOwner(ctx, act, "removed")
      : tellRepresentative(ctx, { ...act, id: null }, link, "left"));
    return ended;
  });
}
