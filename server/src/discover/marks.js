import { id } from "@talent-booking/domain/schemas/fields";
import { gigStatusAt } from "@talent-booking/domain/states/gig";
import { and, desc, eq, lt, sql } from "drizzle-orm";
import { gigs } from "../gigs/tables.js";
import { announce } from "../notifications/notify.js";
import { found } from "../platform/errors.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { selectCards, withBestScore } from "./cards.js";
import { readSearch } from "./search.js";
import { gigMarks } from "./tables.js";

const ownMarkOn = (ctx, gigId) => and(eq(gigMarks.gigId, gigId), eq(gigMarks.userId, ctx.user.id));

const markOn = firstRow((ctx, { gigId }) =>
  ctx.db
    .select({ gigId: gigs.id, mark: gigMarks.mark })
    .from(gigs)
    .leftJoin(gigMarks, ownMarkOn(ctx, gigs.id))
    .where(eq(gigs.id, gigId)),
);

const storeMark = statement((ctx, { gigId, mark }) =>
  mark
    ? ctx.db
        .insert(gigMarks)
        .values({ userId: ctx.user.id, gigId, mark })
        .onConflictDoUpdate({
          target: [gigMarks.gigId, gigMarks.userId],
          set: { id: sql`excluded.id`, mark: sql`excluded.mark` },
        })
    : ctx.db.delete(gigMarks).where(ownMarkOn(ctx, gigId)),
);

const markedCards = statement(({ db, user }, { mark, lastId, rows }) => {
  const page = db
    .select({ gigId: gigMarks.gigId, position: sql`${gigMarks.id}`.as("position") })
    .from(gigMarks)
    .where(
      and(eq(gigMarks.userId, user.id), eq(gigMarks.mark, mark), lastId && lt(gigMarks.id, lastId)),
    )
    .orderBy(desc(gigMarks.id))
    .limit(rows);
  return selectCards(db, page.getSQL());
});

export const getMark = async (ctx, gigId) => found(await markOn(ctx, { gigId }));

/** A gig is saved or hidden, never both. Marks are the user's own, whichever act they search for. */
export async function setMark(ctx, gigId, { mark }) {
  await getMark(ctx, gigId);
  await storeMark(ctx, { gigId, mark });
  await announce(ctx, { userId: ctx.user.id });
}

/** Latest first, however far away they are and whether or not they are still open. */
export async function listMarkedGigs(ctx, { mark, cursor, limit, ...query }) {
  const { values } = await readSearch(ctx, query);
  return pageOf(
    await markedCards(ctx, { ...values, mark, lastId: readCursor(cursor, id), rows: limit + 1 }),
    limit,
    ({ position }) => position,
    (card) => withBestScore({ ...card, status: gigStatusAt(card, ctx.clock.now()) }),
  );
}
