import { gigStatusAt, gigTable } from "@talent-booking/domain/states/gig";
import { and, eq } from "drizzle-orm";
import { found } from "../platform/errors.js";
import { requireTransition } from "../platform/transitions.js";
import { gigs } from "./tables.js";

const GIG = { table: gigTable, noun: "gig" };

/** Whatever touches a gig's bids, offers or slots locks the gig first, so locks are always taken in one order. */
export async function lockGig(ctx, id, { strength = "no key update", where } = {}) {
  const [gig] = await ctx.db
    .select()
    .from(gigs)
    .where(and(eq(gigs.id, id), where))
    .for(strength);
  return { ...found(gig), status: gigStatusAt(gig, ctx.clock.now()) };
}

export const lockOwnGig = (ctx, id) =>
  lockGig(ctx, id, { where: eq(gigs.organizerId, ctx.user.id) });

export const requireGigAction = (ctx, gig, action, actor) =>
  requireTransition(ctx, GIG, action, gig, actor);

/** The one place where a gig's status changes. */
export async function moveGig(ctx, gig, action, actor, changes) {
  const status = requireGigAction(ctx, gig, action, actor);
  const [moved] = await ctx.db
    .update(gigs)
    .set({ ...changes, status })
    .where(eq(gigs.id, gig.id))
    .returning();
  return moved;
}

export const gigNotice = (gig, kind, to, values) => ({
  to,
  kind,
  subject: { type: "gig", id: gig.id },
  values: { title: gig.title, currency: gig.currency, timeZone: gig.timeZone, ...values },
});
