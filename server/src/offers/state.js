import { offerAt, offerTable } from "@talent-booking/domain/states/offer";
import { and, eq, getTableColumns } from "drizzle-orm";
import { lockGig } from "../gigs/state.js";
import { conflict, found } from "../platform/errors.js";
import { firstRow, updateById } from "../platform/statements.js";
import { requireTransition } from "../platform/transitions.js";
import { isPartyTo, lockAct, sideOf } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { counterLeftBehind } from "./conditions.js";
import { offers } from "./tables.js";

const OFFER = { table: offerTable, noun: "offer" };

/** A job reaches every offer; a user, only their own. */
const reachable = ({ user }, id) =>
  and(eq(offers.id, id), user ? isPartyTo(user, offers) : undefined);

const partiesOf = firstRow((ctx, { id }) =>
  ctx.db
    .select({ gigId: offers.gigId, talentId: offers.talentId })
    .from(offers)
    .where(reachable(ctx, id)),
);

const lockedOffer = firstRow((ctx, { id }) =>
  ctx.db
    .select({
      ...getTableColumns(offers),
      stageName: talents.stageName,
      counterLeftBehind: counterLeftBehind(ctx.user),
    })
    .from(offers)
    .innerJoin(talents, eq(talents.id, offers.talentId))
    .where(reachable(ctx, id))
    .for("no key update", { of: offers }),
);

const updateOffer = updateById(offers);

/** Locks an offer, and gives it as the clock has it, with its act's `stageName`. */
export const lockOffer = async (ctx, id) =>
  offerAt(found(await lockedOffer(ctx, { id })), ctx.clock.now());

/**
 * Locks the offer's gig, its act and the offer, and checks `action` against the state table.
 * `save(changes)` then makes the move, and returns the offer as it has become.
 */
export async function lockOfferFor(ctx, id, action) {
  const seen = found(await partiesOf(ctx, { id }));
  const gig = seen.gigId && (await lockGig(ctx, seen.gigId));
  // So that the act cannot change representative, or be removed, halfway through.
  await lockAct(ctx, seen.talentId);
  const offer = await lockOffer(ctx, id);
  if (action === "counter" && offer.status === "countered") throw conflict("already_countered");
  const status = requireTransition(ctx, OFFER, action, offer, sideOf(ctx.user));

  const save = async (changes) => ({
    ...offer,
    ...(await updateOffer(ctx, { id, ...changes, status })),
  });
  return { offer, gig, save };
}
