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
import { mayActFor } from "../talent/authority.js";
import { talents } from "../talent/tables.js";
import { isInEscrow, onStatementOf } from "./scope.js";

const lineDate = sql`coalesce(${payouts.createdAt}, ${bookings.performanceAt})`;

/** The bookings settled in the period and those in escrow now, latest first. */
export function selectLines(ctx, { talentId, ...period }, after) {
  const { months, endsAt } = monthsOf(period);
  const isInPeriod = and(gte(payouts.createdAt, months[0].startsAt), lt(payouts.createdAt, endsAt));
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
      and(onStatementOf({ user: ctx.user, talentId }, bookings), or(isInEscrow, isInPeriod), after),
    )
    .orderBy(desc(lineDate), desc(bookings.id));
}

export async function listLines(ctx, { cursor, limit, ...query }) {
  const last = readCursor(cursor, z.tuple([instant, id]));
  const after = last && sql`(${lineDate}, ${bookings.id}) < (${new Date(last[0])}, ${last[1]})`;
  return pageOf(
    await selectLines(ctx, query, after).limit(limit + 1),
    limit,
    (line) => [line.settledAt ?? line.performanceAt, line.id],
    (line) => ({ ...line, commissionPct: toPercent(line.commissionBp) }),
  );
}
