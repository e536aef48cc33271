import { and, eq, sql } from "drizzle-orm";
import { bookingGroups, presentBookingRow, selectBookings } from "../bookings/lists.js";
import { bookings } from "../bookings/tables.js";
import { countUnreadThreads } from "../chat/unread.js";
import { offerIsLive } from "../offers/conditions.js";
import { offers } from "../offers/tables.js";
import { transferIsOwed } from "../payments/conditions.js";
import { invoices, payouts, transfers } from "../payments/tables.js";
import { isOneOf } from "../platform/columns.js";
import { firstRow, statement } from "../platform/statements.js";
import { inScope, isActInScope } from "../talent/scope.js";
import { listNeeds } from "./needs.js";

const NEEDS_SHOWN = 3;
const BOOKINGS_SHOWN = 3;

const spending = (ctx, talentId) =>
  sql`select ${invoices.currency}, ${invoices.amount} + ${invoices.platformFee} - ${invoices.refundedAmount}
    from ${invoices} where ${and(inScope(ctx, invoices, talentId), isOneOf(invoices.status, ["paid"]))}`;

/** Every payout, less the few still owed: quicker than looking up each one's transfer. */
function earnings(ctx, talentId) {
  const ofActs = (column) => isActInScope(ctx, column, talentId);
  return sql`select ${payouts.currency}, ${payouts.net} from ${payouts} where ${ofActs(payouts.talentId)}
    union all select ${transfers.currency}, -${transfers.amount} from ${transfers}
    where ${ofActs(transfers.holderId)} and ${transferIsOwed}`;
}

const totalsByCurrency = (amounts) =>
  sql`(select coalesce(json_agg(totals order by currency), '[]') from
    (select currency, sum(amount) as amount from (${amounts}) as amounts (currency, amount)
      group by currency having sum(amount) > 0) as totals)`;

const figures = firstRow((ctx, { talentId }) => {
  const { db, user } = ctx;
  const groups = bookingGroups(ctx.clock.now());
  const countOf = (table, condition) =>
    db.$count(table, and(inScope(ctx, table, talentId), condition));
  // The talent side's counters have a tab of their own.
  const isInOffersTab = user.role === "organizer" ? undefined : eq(offers.status, "sent");
  return db
    .select({
      bookings: {
        upcoming: countOf(bookings, groups.upcoming),
        awaiting: countOf(bookings, groups.awaiting),
      },
      pendingOffers: countOf(offers, and(offerIsLive(ctx), isInOffersTab)),
      paid: totalsByCurrency(
        user.role === "organizer" ? spending(ctx, talentId) : earnings(ctx, talentId),
      ),
    })
    .from(sql`(select) as one_row`);
});

const nextBookings = statement((ctx, { talentId }) =>
  selectBookings(ctx)
    .where(and(inScope(ctx, bookings, talentId), bookingGroups(ctx.clock.now()).upcoming))
    .orderBy(bookings.performanceAt, bookings.id)
    .limit(BOOKINGS_SHOWN),
);

/** Four queries, whatever the size of the roster. */
export async function getHome(ctx, { talentId }) {
  const [needs, totals, unreadChats, nextUp] = await Promise.all([
    listNeeds(ctx, { talentId, limit: NEEDS_SHOWN }),
    figures(ctx, { talentId }),
    countUnreadThreads(ctx, talentId),
    nextBookings(ctx, { talentId }),
  ]);
  return {
    ...totals,
    needs,
    unreadChats,
    nextUp: nextUp.map((row) => presentBookingRow(ctx, row)),
  };
}
