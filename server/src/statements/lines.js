import { toPercent } from "@talent-booking/domain/money";
import { monthsOf } from "@talent-booking/domain/periods";
import { id, instant } from "@talent-booking/domain/schemas/fields";
import { and, desc, eq, gte, lt, or, sql } from "drizzle-orm";
import * as z from "zod";
import { users } from "../accounts/tables.js";
import { publicNameOf } from "../accounts/users.js";
import { bookings } from "../bookings/tables.js";
import { payouts, transfers } from "../payments/tables.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { statement } from "../platform/statements.js";
import { mayActFor } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { isInEscrow, onStatementOf } from "./scope.js";

const lineDate = sql`coalesce(${payouts.createdAt}, ${bookings.performanceAt})`;

const readLines = statement(
  (ctx, { talentId, currency, startsAt, endsAt, lastDate, lastId, rows }) => {
    const isInPeriod = and(gte(payouts.createdAt, startsAt), lt(payouts.createdAt, endsAt));
    return ctx.db
      .select({
        id: bookings.id,
        talentId: bookings.talentId,
        stageName: talents.stageName,
        title: bookings.title,
        organizerName: publicNameOf(users),
        eventDay: bookings.firstDay,
        performanceAt: bookings.performanceAt,
        settledAt: payouts.createdAt,
        currency: bookings.currency,
        fee: bookings.fee,
        commissionBp: bookings.commissionBp,
        gross: payouts.gross,
        commission: payouts.commission,
        net: payouts.net,
        status: sql`coalesce(${transfers.status}, 'in_escrow')`,
        canOpen: sql`${mayActFor(ctx.user, bookings.talentId)}`,
      })
      .from(bookings)
      .innerJoin(talents, eq(talents.id, bookings.talentId))
      .innerJoin(users, eq(users.id, bookings.organizerId))
      .leftJoin(payouts, eq(payouts.bookingId, bookings.id))
      .leftJoin(transfers, and(eq(transfers.bookingId, bookings.id), eq(transfers.share, "net")))
      .where(
        and(
          onStatementOf(ctx.user, talentId, bookings),
          or(isInEscrow, isInPeriod),
          currency && eq(bookings.currency, currency),
          lastId && sql`(${lineDate}, ${bookings.id}) < (${lastDate}, ${lastId})`,
        ),
      )
      .orderBy(desc(lineDate), desc(bookings.id))
      .limit(rows);
  },
);

/** The bookings settled in the period and those in escrow now, latest first. */
export function findLines(ctx, { from, to, timeZone, ...filters }) {
  const { months, endsAt } = monthsOf({ from, to, timeZone });
  return readLines(ctx, { ...filters, startsAt: months[0].startsAt, endsAt });
}

export async function listLines(ctx, { cursor, limit, ...query }) {
  const [lastDate, lastId] = readCursor(cursor, z.tuple([instant, id])) ?? [];
  return pageOf(
    await findLines(ctx, {
      ...query,
      lastDate: lastDate && new Date(lastDate),
      lastId,
      rows: limit + 1,
    }),
    limit,
    (line) => [line.settledAt ?? line.performanceAt, line.id],
    (line) => ({ ...line, commissionPct: toPercent(line.commissionBp) }),
  );
}
