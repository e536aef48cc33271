import { bidAt, bidTable } from "@talent-booking/domain/states/bid";
import { and, eq } from "drizzle-orm";
import { createBooking } from "../bookings/creation.js";
import { lockGig } from "../gigs/state.js";
import { gigs } from "../gigs/tables.js";
import { notify } from "../notifications/notify.js";
import { newId } from "../platform/columns.js";
import { transact } from "../platform/context.js";
import { conflict, found } from "../platform/errors.js";
import { firstRow, updateById } from "../platform/statements.js";
import { requireTransition } from "../platform/transitions.js";
import { requireAct, sideOf } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { bidNotice, commitment } from "./commitment.js";
import { visibleBids } from "./queries.js";
import { bids } from "./tables.js";

const BID = { table: bidTable, noun: "bid" };

const updateBid = updateById(bids);

const findVisible = firstRow(({ db, user }, { id }) =>
  db
    .select({ gigId: bids.gigId, stageName: talents.stageName })
    .from(bids)
    .innerJoin(gigs, eq(gigs.id, bids.gigId))
    .innerJoin(talents, eq(talents.id, bids.talentId))
    .where(and(eq(bids.id, id), visibleBids(user))),
);

const lockRow = firstRow(({ db }, { id }) =>
  db.select().from(bids).where(eq(bids.id, id)).for("no key update"),
);

const tellBothSides = (ctx, kind, bid) => notify(ctx, bidNotice(kind, bid));

/** Locks the bid's gig, reads the bid again, and checks `action` against the state table. */
async function lockBidFor(ctx, id, action) {
  const seen = await findVisible(ctx, { id });
  const gig = await lockGig(ctx, found(seen).gigId);
  const row = await lockRow(ctx, { id });
  const bid = bidAt({ ...row, ...seen }, gig, ctx.clock.now());
  const status = requireTransition(ctx, BID, action, bid, sideOf(ctx.user));
  const save = (changes) => updateBid(ctx, { id, ...changes, status });
  return { bid, save };
}

export function reviseBid(ctx, id, changes) {
  return transact(ctx, async (ctx) => {
    const { bid, save } = await lockBidFor(ctx, id, "revise");
    const { amount = bid.amount, message } = changes;
    await save({
      message,
      seenAt: null,
      ...commitment(ctx, await requireAct(ctx, bid.talentId), bid.gig, amount),
    });
    await tellBothSides(ctx, "bids.revised", { ...bid, amount });
  });
}

export function withdrawBid(ctx, id) {
  return transact(ctx, async (ctx) => {
    const { bid, save } = await lockBidFor(ctx, id, "withdraw");
    await save();
    await tellBothSides(ctx, "bids.withdrawn", bid);
  });
}

export function declineBid(ctx, id, { note }) {
  return transact(ctx, async (ctx) => {
    const { bid, save } = await lockBidFor(ctx, id, "decline");
    await save({ note });
    await tellBothSides(ctx, note ? "bids.declined_with_note" : "bids.declined", { ...bid, note });
  });
}

export function shortlistBid(ctx, id, { shortlisted }) {
  return transact(ctx, async (ctx) => {
    const { save } = await lockBidFor(ctx, id, "shortlist");
    await save({ shortlisted });
  });
}

/** Returns the new booking's id. */
export function acceptBid(ctx, id, { amount }) {
  return transact(ctx, async (ctx) => {
    const { bid, save } = await lockBidFor(ctx, id, "accept");
    if (amount !== bid.amount)
      throw conflict("amount_changed", { amount: bid.amount, currency: bid.currency });
    const bookingId = newId();
    // Saved first, or taking the last slot would decline this bid with the rest.
    await save({ bookingId });
    const { gig, talentId, repUserId, commissionBp } = bid;
    return createBooking(ctx, {
      id: bookingId,
      origin: "bid",
      gig,
      event: gig,
      organizerId: gig.organizerId,
      talentId,
      repUserId,
      commissionBp,
      fee: amount,
      currency: gig.currency,
    });
  });
}
