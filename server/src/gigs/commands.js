import { voidsBids } from "@talent-booking/domain/bidPremises";
import { gigSchema } from "@talent-booking/domain/schemas/gigs";
import { and, eq, inArray, notInArray } from "drizzle-orm";
import { bidIsPending } from "../bids/conditions.js";
import { endPendingBids } from "../bids/ending.js";
import { bids } from "../bids/tables.js";
import { bookings } from "../bookings/tables.js";
import { eventOf } from "../cities/places.js";
import { announce, notify } from "../notifications/notify.js";
import { endGigOffers } from "../offers/ending.js";
import { transact } from "../platform/context.js";
import { conflict, invalidField, parseInput } from "../platform/errors.js";
import { schedule } from "../platform/jobs.js";
import { insertInto } from "../platform/statements.js";
import { followSlots, holdsSlot } from "./slots.js";
import { gigNotice, lockOwnGig, moveGig, requireGigAction } from "./state.js";
import { gigs } from "./tables.js";
import { gigTimer } from "./timers.js";

const insertGig = insertInto(gigs);

const columnsOf = (input) => ({
  ...input,
  ...eventOf(input.startAt, input),
  startAt: new Date(input.startAt),
  bidDeadline: new Date(input.bidDeadline),
});

const differs = (before, after, field) => before[field].valueOf() !== after[field].valueOf();

function requireFuture(ctx, gig, ...fields) {
  const past = fields.find((field) => gig[field] <= ctx.clock.now());
  if (past) throw invalidField(past, "inThePast");
}

/** Follows a gig's opening, or a change in what it offers. */
async function publish(ctx, gig) {
  await schedule(ctx, gigTimer(gig, ctx.clock.now()), {
    kind: "discover.alerts",
    subjectId: gig.id,
  });
  await announce(ctx, { organizerId: gig.organizerId });
}

export function postGig(ctx, input) {
  const columns = columnsOf(input);
  requireFuture(ctx, columns, "startAt", "bidDeadline");
  return transact(ctx, async (ctx) => {
    const gig = await insertGig(ctx, {
      ...columns,
      organizerId: ctx.user.id,
      createdAt: ctx.clock.now(),
    });
    await publish(ctx, gig);
    return gig.id;
  });
}

function withChanges(gig, changes) {
  // Hand-set coordinates belong to the old city.
  const leavesCity = changes.cityId && changes.cityId !== gig.cityId;
  const current = {
    ...JSON.parse(JSON.stringify(gig)),
    ...(leavesCity && { lat: undefined, lng: undefined }),
  };
  return columnsOf(parseInput(gigSchema, { ...current, ...changes }));
}

export function editGig(ctx, id, changes) {
  return transact(ctx, async (ctx) => {
    const gig = await lockOwnGig(ctx, id);
    requireGigAction(ctx, gig, "edit", "organizer");
    const next = withChanges(gig, changes);
    requireFuture(
      ctx,
      next,
      ...["startAt", "bidDeadline"].filter((field) => differs(gig, next, field)),
    );
    if (next.slots < gig.slotsFilled)
      throw invalidField("slots", "atLeast", { min: gig.slotsFilled });

    if (voidsBids(gig, next)) {
      if (gig.slotsFilled > 0) throw conflict("gig_has_bookings");
      await endPendingBids(ctx, gig, "gig_changed");
      await endGigOffers(ctx, gig, "gig_changed");
    }
    const edited = await moveGig(ctx, gig, "edit", "organizer", next);
    await followSlots(ctx, edited);
    await publish(ctx, edited);
  });
}

export function closeGig(ctx, id) {
  return transact(ctx, async (ctx) => {
    await moveGig(ctx, await lockOwnGig(ctx, id), "close", "organizer");
    await announce(ctx, { organizerId: ctx.user.id });
  });
}

export function cancelGig(ctx, id) {
  return transact(ctx, async (ctx) => {
    const gig = await moveGig(ctx, await lockOwnGig(ctx, id), "cancel", "organizer");
    await endPendingBids(ctx, gig, "gig_cancelled");
    await endGigOffers(ctx, gig, "gig_cancelled");
    await announce(ctx, { organizerId: gig.organizerId });
  });
}

async function inviteEarlierBidders(ctx, gig) {
  const booked = ctx.db
    .select({ id: bookings.talentId })
    .from(bookings)
    .where(and(eq(bookings.gigId, gig.id), holdsSlot));
  const stillBidding = ctx.db
    .select({ id: bids.talentId })
    .from(bids)
    .where(and(eq(bids.gigId, gig.id), bidIsPending));
  const bidders = await ctx.db
    .selectDistinct({ talentId: bids.talentId })
    .from(bids)
    .where(
      and(
        eq(bids.gigId, gig.id),
        inArray(bids.status, ["declined", "expired"]),
        notInArray(bids.talentId, booked),
        notInArray(bids.talentId, stillBidding),
      ),
    );
  await notify(
    ctx,
    ...bidders.map((to) => gigNotice(gig, "bids.reopened", to, { deadline: gig.bidDeadline })),
  );
}

export function reopenGig(ctx, id, { bidDeadline, inviteEarlierBidders: invite }) {
  return transact(ctx, async (ctx) => {
    const gig = await lockOwnGig(ctx, id);
    requireGigAction(ctx, gig, "reopen", "organizer");
    const next = withChanges(gig, bidDeadline ? { bidDeadline } : {});
    requireFuture(ctx, next, "bidDeadline");
    const reopened = await moveGig(ctx, gig, "reopen", "organizer", next);
    if (invite) await inviteEarlierBidders(ctx, reopened);
    await publish(ctx, reopened);
  });
}
