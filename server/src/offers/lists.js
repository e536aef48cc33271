import { id as idSchema, instant } from "@talent-booking/domain/schemas/fields";
import { and, desc, eq, isNotNull, isNull, lt, not, sql } from "drizzle-orm";
import * as z from "zod";
import { pageOf, readCursor } from "../platform/paging.js";
import { given } from "../platform/statementInput.js";
import { firstRow, statement } from "../platform/statements.js";
import { rosterLinks } from "../roster/tables.js";
import { isPartyTo, linkIsActive } from "../talent/authority.js";
import { offerIsLive } from "./conditions.js";
import { presentOffer, selectOffers } from "./queries.js";
import { offers } from "./tables.js";

function filtersOf({ talentId, gigId, countered }) {
  const hasCounter = countered ? isNotNull : isNull;
  return and(
    talentId && eq(offers.talentId, talentId),
    gigId && eq(offers.gigId, gigId),
    countered === undefined ? undefined : hasCounter(offers.counterAmount),
  );
}

// A position among the live offers has an expiry; one among the ended ones has not.
const position = z.object({ id: idSchema, expiresAt: instant.optional() });

/** Picks a page's ids from an index before anything is joined. A roster's is merged from the first of each act's. */
function selectPage(ctx, where, order) {
  const { user } = ctx;
  const firstOnes = sql`order by ${sql.join(order, sql`, `)} limit ${given("rows", "int")}`;
  const among = (party) => sql`from ${offers} where ${and(party, where)} ${firstOnes}`;
  const source =
    user.role === "representative"
      ? sql`from ${rosterLinks}, lateral (select ${offers.id}, ${offers.expiresAt} ${among(eq(offers.talentId, rosterLinks.talentId))}) as ${offers}
          where ${rosterLinks.repUserId} = ${user.id} and ${linkIsActive} ${firstOnes}`
      : among(isPartyTo(user, offers));
  return selectOffers(ctx)
    .where(sql`${offers.id} = any(array(select ${offers.id} ${source}))`)
    .orderBy(...order);
}

const liveOffers = statement((ctx, { lastId, lastExpiry, ...filters }) => {
  const after = lastId && sql`(${offers.expiresAt}, ${offers.id}) > (${lastExpiry}, ${lastId})`;
  const where = and(filtersOf(filters), offerIsLive(ctx), after);
  return selectPage(ctx, where, [offers.expiresAt, offers.id]);
});

const endedOffers = statement((ctx, { lastId, ...filters }) => {
  const where = and(filtersOf(filters), not(offerIsLive(ctx)), lastId && lt(offers.id, lastId));
  return selectPage(ctx, where, [desc(offers.id)]);
});

/** Live offers, the soonest to expire first; then ended ones, newest first. */
export async function listOffers(ctx, { cursor, limit, ...filters }) {
  const { id: lastId, expiresAt: lastExpiry } = readCursor(cursor, position) ?? {};
  const isPastLive = lastId && !lastExpiry;
  // One reading of the clock, so that no offer is in both parts.
  const now = ctx.clock.now();
  const frozen = { ...ctx, clock: { now: () => now } };

  const live = isPastLive
    ? []
    : await liveOffers(frozen, { ...filters, lastId, lastExpiry, rows: limit + 1 });
  const rows = limit + 1 - live.length;
  const ended =
    rows > 0 ? await endedOffers(frozen, { ...filters, rows, ...(isPastLive && { lastId }) }) : [];
  return pageOf(
    [...live, ...ended].map((row) => presentOffer(frozen, row)),
    limit,
    ({ id, turn, expiresAt }) => ({ id, ...(turn && { expiresAt }) }),
  );
}

const countOf = (status) =>
  sql`count(*) filter (where ${offers.status} = ${status})`.mapWith(Number);

export const countLiveOffers = firstRow((ctx, filters) =>
  ctx.db
    .select({ sent: countOf("sent"), countered: countOf("countered") })
    .from(offers)
    .where(and(isPartyTo(ctx.user, offers), offerIsLive(ctx), filtersOf(filters))),
);
