import { offerAt, offerTable } from "@talent-booking/domain/states/offer";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { lockGig } from "../gigs/state.js";
import { conflict, found } from "../platform/errors.js";
import { requireTransition } from "../platform/transitions.js";
import { isPartyTo, lockAct, sideOf } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { counterLeftBehind } from "./conditions.js";
import { offers } from "./tables.js";

const OFFER = { table: offerTable, noun: "offer" };

/** Locks an offer, and gives it as stored, with its act's `stageName`. */
export async function lockOffer(ctx, where, extraColumns) {
  const [offer] = await ctx.db
    .select({ ...getTableColumns(offers), stageName: talents.stageName, ...extraColumns })
    .from(offers)
    .innerJoin(talents, eq(talents.id, offers.talentId))
    .where(where)
    .for("no key update", { of: offers });
  return found(offer);
}

/**
 * Locks the offer's gig, its act and the offer, and checks `action` against the state table.
 * `save(changes)` then makes the move, and returns the offer as it has become.
 */
export async function lockOfferFor(ctx, id, action) {
  const mine = and(eq(offers.id, id), isPartyTo(ctx.user, offers));
  const [seen] = await ctx.db
    .select({ gigId: offers.gigId, talentId: offers.talentId })
    .from(offers)
    .where(mine);
  const gig = found(seen).gigId && (await lockGig(ctx, seen.gigId));
  // So that the act cannot change representative, or be removed, halfway through.
  await lockAct(ctx, seen.talentId);
  const stored = await lockOffer(ctx, mine, {
    counterLeftBehind: sql`${counterLeftBehind(ctx.user)}`,
  });
  const offer = offerAt(stored, ctx.clock.now());
  if (action === "counter" && offer.status === "countered") throw conflict("already_countered");
  const status = requireTransition(ctx, OFFER, action, offer, sideOf(ctx.user));

  async function save(changes) {
    await ctx.db
      .update(offers)
      .set({ ...changes, status })
      .where(eq(offers.id, id));
    return { ...offer, ...changes, status };
  }
  return { offer, gig, save };
}
