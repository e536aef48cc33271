import { STRIPS_PER_DEGREE } from "@talent-booking/domain/geo";
import { GIG_STATUSES } from "@talent-booking/domain/states/gig";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../accounts/tables.js";
import { eventColumns, instant, money, oneOf, primaryId } from "../platform/columns.js";
import { folded } from "../platform/textSearch.js";

/** Open gigs by place, with every column that Discover filters or scores by, so that it reads no rows. */
const placeIndex = (name, gig, leading) =>
  index(name)
    .on(
      ...leading,
      ...[gig.currency, gig.budgetMin, gig.budgetMax, gig.bidDeadline],
      ...[gig.firstDay, gig.lastDay, gig.startAt, gig.id],
    )
    .where(sql`${gig.status} = 'open'`);

export const gigs = pgTable(
  "gigs",
  {
    id: primaryId(),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    category: text().notNull(),
    startAt: instant().notNull(),
    ...eventColumns(),
    budgetMin: money().notNull(),
    budgetMax: money().notNull(),
    currency: text().notNull(),
    description: text().notNull(),
    requirements: text().notNull().default(""),
    bidDeadline: instant().notNull(),
    slots: integer().notNull().default(1),
    slotsFilled: integer().notNull().default(0),
    status: text().notNull().default("open"),
    createdAt: instant().notNull(),
    latStrip: smallint().generatedAlwaysAs(sql.raw(`floor(lat * ${STRIPS_PER_DEGREE})`)),
    searchText: text().generatedAlwaysAs(
      folded(sql`title || ' ' || venue_name || ' ' || city || ' ' || description`),
    ),
  },
  (gig) => [
    oneOf("gigs_status", gig.status, GIG_STATUSES),
    check("gigs_slots", sql`${gig.slotsFilled} between 0 and ${gig.slots}`),
    index().on(gig.organizerId, gig.startAt, gig.id),
    placeIndex("gigs_by_place", gig, [gig.latStrip, gig.lng, gig.lat, gig.category]),
    placeIndex("gigs_by_category_and_place", gig, [gig.category, gig.latStrip, gig.lng, gig.lat]),
  ],
);
