import { gigStatusAt } from "@talent-booking/domain/states/gig";
import { and, eq, sql } from "drizzle-orm";
import { gigs } from "../gigs/tables.js";
import { announce } from "../notifications/notify.js";
import { newId } from "../platform/columns.js";
import { found } from "../platform/errors.js";
import { newestFirst, pageOf } from "../platform/paging.js";
import { selectCards, withBestScore } from "./cards.js";
import { readSearch } from "./search.js";
import { gigMarks } from "./tables.js";

const ownMarkOn = (ctx, gigId) => and(eq(gigMarks.gigId, gigId), eq(gigMarks.userId, ctx.user.id));

export async function getMark(ctx, gigId) {
  const [row] = await ctx.db
    .select({ gigId: gigs.id, mark: gigMarks.mark })
    .from(gigs)
    .leftJoin(gigMarks, ownMarkOn(ctx, gigs.id))
    .where(eq(gigs.id, gigId));
  return found(row);
}

/** A gig is saved or hidden, never both. Marks are the user's own, whichever act they search for. */
export async function setMark(ctx, gigId, { mark }) {
  await getMark(ctx, gigId);
  if (mark) {
    await ctx.db
      .insert(gigMarks)
      .values({ userId: ctx.user.id, gigId, mark })
      .onConflictDoUpdate({
        target: [gigMarks.gigId, gigMarks.userId],
        set: { id: newId(), mark },
      });
  } else {
    await ctx.db.delete(gigMarks).where(ownMarkOn(ctx, gigId));
  }
  await announce(ctx, { userId: ctx.user.id });
}

/** Latest first, however far away they are and whether or not they are still open. */
export async function listMarkedGigs(ctx, { mark, cursor, limit, ...query }) {
  const { values } = await readSearch(ctx, query);
  const { after, order } = newestFirst(gigMarks.id, cursor);
  const page = sql`select ${gigMarks.gigId}, ${gigMarks.id} as position from ${gigMarks}
    where ${and(eq(gigMarks.userId, ctx.user.id), eq(gigMarks.mark, mark), after)}
    order by ${order} limit ${limit + 1}`;
  return pageOf(
    await selectCards(ctx.db, page).execute(values),
    limit,
    ({ position }) => position,
    (card) => withBestScore({ ...card, status: gigStatusAt(card, ctx.clock.now()) }),
  );
}
