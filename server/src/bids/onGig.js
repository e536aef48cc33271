import { id } from "@talent-booking/domain/schemas/fields";
import { and, asc, desc, eq, inArray, sql } from "drizzle-orm";
import * as z from "zod";
import { gigs } from "../gigs/tables.js";
import { announce } from "../notifications/notify.js";
import { found } from "../platform/errors.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { firstRow, statement } from "../platform/statements.js";
import { bidsInState, presentBid, selectBids, visibleBids } from "./queries.js";
import { bids } from "./tables.js";

// Each sort is by a figure and then by id; "newest" has the same figure for all.
const SORTS = {
  newest: { figure: sql`0::int`, direction: desc },
  match: { figure: bids.score, field: "score", direction: desc },
  lowest: { figure: bids.amount, field: "amount", direction: asc },
};

const positionSchema = z.tuple([z.number(), id]);

const findOrganizer = firstRow(({ db }, { gigId }) =>
  db.select({ id: gigs.organizerId }).from(gigs).where(eq(gigs.id, gigId)),
);

const bidsOn = statement(
  (ctx, { gigId, shortlisted, lastFigure, lastId, rows, ...state }, { sort }) => {
    const { figure, direction } = SORTS[sort];
    const onward = direction === asc ? sql`>` : sql`<`;
    const conditions = [
      visibleBids(ctx.user),
      eq(bids.gigId, gigId),
      bidsInState(state),
      shortlisted && ctx.user.role === "organizer" ? eq(bids.shortlisted, true) : undefined,
      lastId && sql`(${figure}, ${bids.id}) ${onward} (${lastFigure}::float8, ${lastId})`,
    ];
    return selectBids(ctx)
      .where(and(...conditions))
      .orderBy(direction(figure), direction(bids.id))
      .limit(rows);
  },
);

async function markSeen(ctx, shown) {
  const unseen = shown.filter((bid) => !bid.seenAt);
  if (unseen.length === 0) return;
  await ctx.db
    .update(bids)
    .set({ seenAt: ctx.clock.now() })
    .where(
      inArray(
        bids.id,
        unseen.map((bid) => bid.id),
      ),
    );
  await announce(ctx, ...unseen.map(({ talentId }) => ({ talentId })));
}

/** The bids on a gig that this user may see. Showing a bid to the organizer marks it as seen. */
export async function listGigBids(ctx, gigId, { sort, cursor, limit, ...filters }) {
  const organizer = found(await findOrganizer(ctx, { gigId }));
  const isOrganizer = ctx.user.role === "organizer";
  if (isOrganizer) found(organizer.id === ctx.user.id);

  const [lastFigure, lastId] = readCursor(cursor, positionSchema) ?? [];
  const rows = await bidsOn(
    ctx,
    { gigId, ...filters, lastFigure, lastId, rows: limit + 1 },
    { sort },
  );
  const page = pageOf(
    rows,
    limit,
    (row) => [row[SORTS[sort].field] ?? 0, row.id],
    (row) => presentBid(ctx, row),
  );
  if (isOrganizer) await markSeen(ctx, page.items);
  return page;
}
