import { monthsOf } from "@talent-booking/domain/periods";
import { and, eq, sql } from "drizzle-orm";
import { bookings } from "../bookings/tables.js";
import { payouts } from "../payments/tables.js";
import { statement } from "../platform/statements.js";
import { talents } from "../talent/tables.js";
import { isInEscrow, onStatementOf } from "./scope.js";

const NO_EARNINGS = { count: 0, gross: 0, commission: 0, net: 0 };

const sumOf = (name) => sql`sum(${sql.identifier(name)})::float8 as ${sql.identifier(name)}`;

const figure = (name) => sql`totals.${sql.identifier(name)}`;

/** For each currency, a row for its total, each act and each month. Months are numbered from 1. */
const readTotals = statement(({ db, user }, { talentId, starts, endsAt }) => {
  const monthStarts = sql`${starts}::timestamptz[]`;
  const isInPeriod = sql`${payouts.createdAt} >= (${monthStarts})[1] and ${payouts.createdAt} < ${endsAt}`;
  const lines = sql`
    select ${payouts.currency}, ${payouts.talentId}, width_bucket(${payouts.createdAt}, ${monthStarts}) as month,
      1 as count, ${payouts.gross}, ${payouts.commission}, ${payouts.net}, 0 as held
    from ${payouts} where ${and(onStatementOf(user, talentId, payouts), isInPeriod)}
    union all
    select ${bookings.currency}, ${bookings.talentId}, null, 0, 0, 0, 0, ${bookings.fee}
    from ${bookings} where ${and(onStatementOf(user, talentId, bookings), isInEscrow)}`;
  const sums = sql.join([...Object.keys(NO_EARNINGS), "held"].map(sumOf), sql`, `);
  return db
    .select({
      currency: figure("currency"),
      month: figure("month"),
      talentId: talents.id,
      stageName: talents.stageName,
      photoUrl: talents.photoUrl,
      count: figure("count"),
      gross: figure("gross"),
      commission: figure("commission"),
      net: figure("net"),
      inEscrow: figure("held"),
    })
    .from(
      sql`(select currency, talent_id, month, ${sums} from (${lines}) as lines
        group by grouping sets ((currency), (currency, talent_id), (currency, month))
        having grouping(month) = 1 or month is not null) as totals`,
    )
    .leftJoin(talents, eq(talents.id, figure("talent_id")))
    .orderBy(sql`totals.gross desc, totals.held desc, ${talents.stageName}`);
});

/** What was settled in the period, by currency, act and month, beside what is in escrow now. */
export async function getStatement(ctx, { talentId, ...period }) {
  const { months, endsAt } = monthsOf(period);
  const rows = await readTotals(ctx, {
    talentId,
    starts: `{${months.map(({ startsAt }) => startsAt.toISOString())}}`,
    endsAt: endsAt.toISOString(),
  });
  const currencies = rows
    .filter((row) => !row.talentId && !row.month)
    .map((total) => {
      const parts = rows.filter(({ currency }) => currency === total.currency);
      return {
        ...total,
        acts: parts.filter((row) => row.talentId),
        months: months.map(({ month }, index) => ({
          ...(parts.find((row) => row.month === index + 1) ?? NO_EARNINGS),
          month,
        })),
      };
    });
  return { ...period, currencies };
}
