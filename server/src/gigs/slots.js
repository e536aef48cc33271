import { and, eq, sql } from "drizzle-orm";
import { endPendingBids } from "../bids/ending.js";
import { bookings } from "../bookings/tables.js";
import { endGigOffers } from "../offers/ending.js";
import { conflict } from "../platform/errors.js";
import { firstRow } from "../platform/statements.js";
import { moveGig, updateGig } from "./state.js";

// Each of these takes a gig that the caller has locked.

/** Gives a gig the status that its slots call for. Filling it answers every bid and offer still waiting. */
export async function followSlots(ctx, gig) {
  const isFull = gig.slotsFilled === gig.slots;
  if (isFull === (gig.status === "filled")) return;
  await moveGig(ctx, gig, isFull ? "fill" : "vacate", "system");
  if (!isFull) return;
  // Whoever accepted for the last act is not acting for its rivals, who must not learn their name.
  const ending = ctx.user.id === gig.organizerId ? ctx : { ...ctx, user: null };
  await endPendingBids(ending, gig, "filled");
  await endGigOffers(ending, gig, "filled");
}

async function countSlots(ctx, gig, slotsFilled) {
  await updateGig(ctx, { id: gig.id, slotsFilled });
  await followSlots(ctx, { ...gig, slotsFilled });
}

/** Written out, not bound, so that prepared plans can use the index of held slots. */
export const holdsSlot = sql`${bookings.status} <> 'cancelled'`;

export const slotHeldBy = ({ db }, gigId, talentId) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.gigId, gigId), eq(bookings.talentId, talentId), holdsSlot));

const slotHeld = firstRow((ctx, { gigId, talentId }) => slotHeldBy(ctx, gigId, talentId));

export async function requireNoSlot(ctx, gig, talentId) {
  if (gig.slotsFilled > 0 && (await slotHeld(ctx, { gigId: gig.id, talentId })))
    throw conflict("already_booked");
}

export function requireRoom(gig) {
  if (gig.status === "cancelled") throw conflict("gig_cancelled");
  if (gig.status === "filled") throw conflict("gig_filled");
}

export async function takeSlot(ctx, gig, talentId) {
  requireRoom(gig);
  await requireNoSlot(ctx, gig, talentId);
  await endGigOffers(ctx, gig, "already_booked", talentId);
  await countSlots(ctx, gig, gig.slotsFilled + 1);
}

export const freeSlot = (ctx, gig) => countSlots(ctx, gig, gig.slotsFilled - 1);
