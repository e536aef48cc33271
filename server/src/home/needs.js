import { toPercent } from "@talent-booking/domain/money";
import { splitCharge } from "@talent-booking/domain/settlement";
import { count, sql } from "drizzle-orm";
import * as z from "zod";
import { bookings } from "../bookings/tables.js";
import { pageOf, readCursor } from "../platform/paging.js";
import { statement } from "../platform/statements.js";
import { talents } from "../talent/tables.js";
import { needsOf } from "./needSources.js";

export const SUBJECT_TYPES = {
  offer: "offer",
  counter: "offer",
  send: "booking",
  sign: "booking",
  pay: "booking",
  confirm: "booking",
  bids: "gig",
  payout_failed: "payments",
  payout_waiting: "payments",
  commission_failed: "payments",
  commission_waiting: "payments",
  account: "payments",
  rate: "representation",
  left_pending: "representation",
};

const column = (name) => sql`needs.${sql.identifier(name)}`;

// What has no deadline, such as a failed payout, ranks as if it were due in a day.
const mostUrgentFirst = (ctx) => [
  sql`coalesce(${column("dueAt")}, ${ctx.clock.now()}::timestamptz + interval '1 day')`,
  ...["kind", "subjectId", "currency"].map(column),
];

const rankedNeeds = statement((ctx, { talentId, offset, rows }) =>
  ctx.db
    .select({
      kind: column("kind"),
      subjectId: column("subjectId"),
      talentId: column("talentId"),
      stageName: sql`(select ${talents.stageName} from ${talents} where ${talents.id} = ${column("talentId")})`,
      title: column("title"),
      amount: column("amount").mapWith(Number),
      currency: column("currency"),
      number: column("number"),
      dueAt: column("dueAt").mapWith(bookings.performanceAt),
      total: sql`count(*) over ()`.mapWith(Number),
    })
    .from(needsOf(ctx, talentId))
    .orderBy(...mostUrgentFirst(ctx))
    .limit(rows)
    .offset(offset),
);

export const countNeedsByAct = statement((ctx) =>
  ctx.db
    .select({ talentId: column("talentId"), count: count() })
    .from(needsOf(ctx))
    .where(sql`${column("talentId")} is not null`)
    .groupBy(column("talentId")),
);

function presentNeed({ subjectId, number, ...need }) {
  const { kind, amount, currency } = need;
  const particulars = {
    sign: () => ({ version: number }),
    pay: () => ({ amount: splitCharge({ fee: amount }).charge }),
    bids: () => ({ count: number }),
    left_pending: () => ({ count: number }),
    rate: () => ({ commissionPct: toPercent(number) }),
  };
  return {
    ...need,
    ...particulars[kind]?.(),
    id: [kind, subjectId, currency].filter(Boolean).join(":"),
    subject: { type: SUBJECT_TYPES[kind], id: subjectId },
  };
}

const offsetSchema = z.int().min(0).max(1_000_000);

/** The order shifts with the clock, so a cursor holds a position and not a key. */
export async function listNeeds(ctx, { talentId, cursor, limit }) {
  const offset = readCursor(cursor, offsetSchema) ?? 0;
  const rows = await rankedNeeds(ctx, { talentId, offset, rows: limit + 1 });
  return { ...pageOf(rows, limit, () => offset + limit, presentNeed), total: rows[0]?.total ?? 0 };
}
