import { gigStatusAt, gigTable } from "@talent-booking/domain/states/gig";
import { eq } from "drizzle-orm";
import { storedColumns } from "../platform/columns.js";
import { found } from "../platform/errors.js";
import { firstRow, updateById } from "../platform/statements.js";
import { requireTransition } from "../platform/transitions.js";
import { gigs } from "./tables.js";

const GIG = { table: gigTable, noun: "gig" };

export const updateGig = updateById(gigs);

const lockRow = firstRow(({ db }, { id }) =>
  db.select(storedColumns(gigs)).from(gigs).where(eq(gigs.id, id)).for("no key update"),
);

/** Whatever touches a gig's bids, offers or slots locks the gig first, so locks are always taken in one order. */
export async function lockGig(ctx, id) {
  const gig = found(await lockRow(ctx, { id }));
  return { ...gig, status: gigStatusAt(gig, ctx.clock.now()) };
}

export async function lockOwnGig(ctx, id) {
  const gig = await lockGig(ctx, id);
  return found(gig.organizerId === ctx.user.id && gig);
}

export const requireGigAction = (ctx, gig, action, actor) =>
  requireTransition(ctx, GIG, action, gig, actor);

/** The one place where a gig's status changes. */
export const moveGig = (ctx, gig, action, actor, changes) =>
  updateGig(ctx, { id: gig.id, ...changes, status: requireGigAction(ctx, gig, action, actor) });

export const gigNotice = (gig, kind, to, values) => ({
  to,
  kind,
  subject: { type: "gig", id: gig.id },
  values: { title: gig.title, currency: gig.currency, timeZone: gig.timeZone, ...values },
});
