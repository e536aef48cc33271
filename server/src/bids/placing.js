import { voidsBids } from "@talent-booking/domain/bidPremises";
import { gigStatusAt } from "@talent-booking/domain/states/gig";
import { and, eq, sql } from "drizzle-orm";
import { publicName } from "../accounts/users.js";
import { overlapsBooking } from "../availability/labels.js";
import { slotHeldBy } from "../gigs/slots.js";
import { gigs } from "../gigs/tables.js";
import { changeAndNotify } from "../notifications/notify.js";
import { packed, pickColumns } from "../platform/columns.js";
import { conflict, found } from "../platform/errors.js";
import { sharedRead } from "../platform/sharedReads.js";
import { firstRow, rowsFromJson, withDefaults } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import {
  actIdFor,
  activeLink,
  linkIsActive,
  mayActFor,
  representation,
  requireAuthority,
} from "../talent/authority.js";
import { actSummary } from "../talent/queries.js";
import { talents } from "../talent/tables.js";
import { bidNotice, commitment } from "./commitment.js";
import { bidIsPending } from "./conditions.js";
import { gigOfBid, presentBid } from "./queries.js";
import { bids } from "./tables.js";

// Bidding is the busiest write, so it holds no locks between statements: it reads the facts, and
// then inserts only if the gig and the act's roster link are still the versions that it read.

const versionOf = (table) => sql`${table}.xmin::text`;

const readFacts = sharedRead({ gigId: "uuid", talentId: "uuid" }, (ctx, { gigId, talentId }) =>
  ctx.db
    .select({
      act: packed({
        ...actSummary,
        ...pickColumns(talents, "lat", "lng", "travelRadiusKm", "feeMin", "feeMax", "currency"),
        ...representation,
        linkVersion: versionOf(rosterLinks),
        mayAct: mayActFor(ctx.user, talents.id),
        holdsSlot: sql`exists ${slotHeldBy(ctx, gigs.id, talents.id)}`,
        overlaps: overlapsBooking(talents.id, gigs.startAt, gigs.endAt),
      }).as("act"),
      gig: packed({
        ...gigOfBid,
        ...pickColumns(gigs, "organizerId", "category", "cityId", "lat", "lng"),
        ...pickColumns(gigs, "budgetMin", "budgetMax", "currency"),
        version: versionOf(gigs),
      }).as("gig"),
    })
    .from(talents)
    .leftJoin(rosterLinks, activeLink)
    .innerJoin(gigs, eq(gigs.id, gigId))
    .where(eq(talents.id, talentId)),
);

const findPendingBid = firstRow(({ db }, { gigId, talentId }) =>
  db
    .select({ id: bids.id })
    .from(bids)
    .where(and(eq(bids.gigId, gigId), eq(bids.talentId, talentId), bidIsPending)),
);

const insertIfUnchanged = changeAndNotify(
  ({ db }, { json, gigId, gigVersion, talentId, linkVersion }) => {
    const stillThere = (table, condition) =>
      sql`exists (select from ${table} where ${condition} for share)`;
    // The act's lock comes before its link's, as it does when the link is ended.
    const unchanged = [
      stillThere(gigs, sql`${gigs.id} = ${gigId} and ${versionOf(gigs)} = ${gigVersion}`),
      linkVersion && stillThere(talents, eq(talents.id, talentId)),
      linkVersion &&
        stillThere(
          rosterLinks,
          sql`${rosterLinks.talentId} = ${talentId} and ${linkIsActive} and ${versionOf(rosterLinks)} = ${linkVersion}`,
        ),
    ];
    return db
      .insert(bids)
      .select(sql`${rowsFromJson(bids, json)} where ${and(...unchanged.filter(Boolean))}`)
      .onConflictDoNothing()
      .returning({ id: bids.id });
  },
);

/** Answers with the new bid. */
export async function placeBid(ctx, gigId, input) {
  const talentId = actIdFor(ctx, input.talentId);
  const { act, gig } = found(await readFacts(ctx, { gigId, talentId }));
  const { stageName, linkVersion, overlaps } = requireAuthority(act);
  if (gigStatusAt(gig, ctx.clock.now()) !== "open") throw conflict("bidding_closed");
  if (act.holdsSlot) throw conflict("already_booked");
  if (input.madeFor && voidsBids(input.madeFor, gig)) throw conflict("gig_changed");
  const terms = commitment(ctx, act, gig, input.amount);

  const bid = withDefaults(bids, {
    gigId,
    talentId,
    message: input.message,
    currency: gig.currency,
    ...terms,
    createdAt: ctx.clock.now(),
  });
  const notice = bidNotice("bids.placed", { gig, talentId, stageName, amount: bid.amount });
  const isPlaced = await insertIfUnchanged(
    ctx,
    { json: JSON.stringify([bid]), gigId, gigVersion: gig.version, talentId, linkVersion },
    [notice],
  );
  if (!isPlaced) {
    if (await findPendingBid(ctx, { gigId, talentId })) throw conflict("already_bid");
    return placeBid(ctx, gigId, input);
  }
  return presentBid(ctx, {
    gig,
    talent: act,
    placedByName: publicName(ctx.user),
    bookingStatus: null,
    overlaps,
    ...bid,
  });
}
