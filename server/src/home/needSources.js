import { UNPAID_STATUSES } from "@talent-booking/domain/states/booking";
import { and, eq, gt, isNotNull, lte, not, or, sql } from "drizzle-orm";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { bidIsPending } from "../bids/conditions.js";
import { bids } from "../bids/tables.js";
import { bookings } from "../bookings/tables.js";
import { gigs } from "../gigs/tables.js";
import { offerAwaitsUser } from "../offers/conditions.js";
import { offers } from "../offers/tables.js";
import { payoutAccounts, transfers } from "../payments/tables.js";
import { isOneOf } from "../platform/columns.js";
import { selectLeftPending } from "../roster/leftPending.js";
import { isActiveLinkOf } from "../roster/links.js";
import { rosterLinks } from "../roster/tables.js";
import { sideOf } from "../talent/authority.js";
import { inScope, isActInScope } from "../talent/scope.js";

const COLUMN_TYPES = {
  kind: "text",
  subjectId: "uuid",
  talentId: "uuid",
  title: "text",
  amount: "bigint",
  currency: "text",
  number: "integer",
  dueAt: "timestamptz",
};

/** Every source gives the same columns, so that one query can rank them all. */
function source(values, rest) {
  const columns = Object.entries(COLUMN_TYPES).map(
    ([name, type]) =>
      sql`(${values[name] ?? sql`null`})::${sql.raw(type)} as ${sql.identifier(name)}`,
  );
  return sql`select ${sql.join(columns, sql`, `)} ${rest}`;
}

const offersToAnswer = (ctx, talentId) =>
  source(
    {
      kind: sql`case ${offers.status} when 'sent' then 'offer' else 'counter' end`,
      subjectId: offers.id,
      talentId: offers.talentId,
      title: offers.title,
      amount: sql`coalesce(${offers.counterAmount}, ${offers.amount})`,
      currency: offers.currency,
      dueAt: offers.expiresAt,
    },
    sql`from ${offers} where ${and(offerAwaitsUser(ctx), talentId && eq(offers.talentId, talentId))}`,
  );

/** The bookings for which the state table offers this side "send", "sign", "pay" or "confirm-performed". */
function bookingsToMove(ctx, talentId) {
  const side = sideOf(ctx.user);
  const isOrganizer = side === "organizer";
  const now = ctx.clock.now();
  const paperwork = and(
    isOneOf(bookings.status, UNPAID_STATUSES),
    gt(bookings.performanceAt, now),
    not(bookings.charging),
    or(
      sql`${side} <> all(${bookings.signedSides})`,
      isOrganizer ? isOneOf(bookings.status, ["awaiting_payment"]) : undefined,
    ),
  );
  const performance = and(
    isOneOf(bookings.status, ["confirmed"]),
    lte(bookings.performanceAt, now),
  );
  return source(
    {
      kind: sql`case ${bookings.status} when 'draft' then 'send' when 'awaiting_signatures' then 'sign' when 'awaiting_payment' then 'pay' else 'confirm' end`,
      subjectId: bookings.id,
      talentId: bookings.talentId,
      title: bookings.title,
      amount: bookings.fee,
      currency: bookings.currency,
      number: bookings.contractVersion,
      dueAt: sql`case when ${bookings.status} <> 'confirmed' then ${bookings.performanceAt} end`,
    },
    sql`from ${bookings} where ${and(inScope(ctx, bookings, talentId), isOrganizer ? or(paperwork, performance) : paperwork)}`,
  );
}

const bidsToReview = ({ user, clock }) =>
  source(
    {
      kind: "bids",
      subjectId: gigs.id,
      title: gigs.title,
      number: sql`count(*)`,
      dueAt: gigs.startAt,
    },
    sql`from ${gigs} join ${bids} on ${eq(bids.gigId, gigs.id)}
      where ${and(eq(gigs.organizerId, user.id), gt(gigs.startAt, clock.now()), bidIsPending)}
      group by ${gigs.id}`,
  );

/** Money owed to a holder who has no account that is still untried, or waiting for approval. */
const stuckMoney = (share, isHolder, talentId) =>
  source(
    {
      kind: sql`${share} || case when bool_or(${transfers.status} = 'failed') then '_failed' else '_waiting' end`,
      subjectId: transfers.holderId,
      talentId,
      amount: sql`sum(${transfers.amount})`,
      currency: transfers.currency,
    },
    sql`from ${transfers}
      where ${isHolder} and ${isOneOf(transfers.status, ["pending", "failed"])} and ${transfers.amount} > 0
        and not exists (select from ${payoutAccounts} where ${payoutAccounts.holderId} = ${transfers.holderId}
          and ${payoutAccounts.gateway} = ${transfers.gateway} and ${payoutAccounts.id} is distinct from ${transfers.accountId})
      group by ${transfers.holderId}, ${transfers.currency}`,
  );

const stuckPayouts = (ctx, talentId) =>
  stuckMoney("payout", isActInScope(ctx, transfers.holderId, talentId), transfers.holderId);

const stuckCommission = ({ user }, talentId) =>
  !talentId && stuckMoney("commission", eq(transfers.holderId, user.id));

const accountToApprove = ({ user, gateway }) =>
  source(
    {
      kind: "account",
      subjectId: payoutAccounts.holderId,
      talentId: payoutAccounts.holderId,
      title: payoutAccounts.last4,
    },
    sql`from ${payoutAccounts} where ${and(eq(payoutAccounts.holderId, user.talentId), eq(payoutAccounts.gateway, gateway.name), not(payoutAccounts.approved))}`,
  );

const rateToApprove = ({ user }) =>
  source(
    {
      kind: "rate",
      subjectId: rosterLinks.talentId,
      talentId: rosterLinks.talentId,
      title: publicNameOf(users),
      number: rosterLinks.proposedBp,
    },
    sql`from ${rosterLinks} join ${users} on ${eq(users.id, rosterLinks.repUserId)}
      where ${and(isActiveLinkOf(user.talentId), isNotNull(rosterLinks.proposedBp))}`,
  );

function leftByRepresentative(ctx) {
  const { talentId } = ctx.user;
  return source(
    { kind: "left_pending", subjectId: talentId, talentId, number: sql`count(*)` },
    sql`from (${selectLeftPending(ctx).getSQL()}) as left_pending having count(*) > 0`,
  );
}

const SOURCES = {
  organizer: [offersToAnswer, bookingsToMove, bidsToReview],
  representative: [offersToAnswer, bookingsToMove, stuckPayouts, stuckCommission],
  talent: [
    offersToAnswer,
    bookingsToMove,
    stuckPayouts,
    accountToApprove,
    rateToApprove,
    leftByRepresentative,
  ],
};

/** Everything that waits on the user, as a table named `needs`. */
export function needsOf(ctx, talentId) {
  const selects = SOURCES[ctx.user.role].map((select) => select(ctx, talentId)).filter(Boolean);
  return sql`(${sql.join(selects, sql` union all `)}) as needs`;
}
