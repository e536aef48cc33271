import { toBasisPoints } from "@talent-booking/domain/money";
import { and, inArray, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { placeOf } from "../cities/places.js";
import { newId } from "../platform/columns.js";
import { insertAll } from "../platform/statements.js";
import { recordActivity } from "../roster/activity.js";
import { rosterLinks } from "../roster/tables.js";
import { linkIsActive } from "../talent/authority.js";
import { talents } from "../talent/tables.js";

// Saving row by row would hold the embedded database for many seconds on a long file.
const ACTS_PER_STATEMENT = 250;

const IMPORTED_COLUMNS = Object.fromEntries(
  "categories cityId city lat lng travelRadiusKm feeMin feeMax currency genres setLengthMin bio riderNotes"
    .split(" ")
    .map((name) => [name, sql.raw(`excluded.${toSnakeCase(name)}`)]),
);

async function saveProfiles(ctx, plans) {
  const rows = plans.map(({ talentId, current, changes, values }) => ({
    id: talentId,
    createdAt: ctx.clock.now(),
    ...(current ? { ...current, ...changes } : values),
    ...placeOf(values.cityId),
  }));
  await ctx.db
    .insert(talents)
    .values(rows)
    .onConflictDoUpdate({ target: talents.id, set: IMPORTED_COLUMNS });
}

const insertLinks = insertAll(rosterLinks);

async function saveLinks(ctx, plans) {
  const links = plans
    .filter(({ current }) => !current)
    .map(({ talentId, values }) => ({
      repUserId: ctx.user.id,
      talentId,
      commissionBp: toBasisPoints(values.commissionPct),
      status: "active",
      createdAt: ctx.clock.now(),
    }));
  if (links.length > 0) await insertLinks(ctx, links);

  const repriced = plans.filter(({ changes }) => changes?.commissionPct !== undefined);
  for (const rate of new Set(repriced.map(({ changes }) => changes.commissionPct))) {
    const talentIds = repriced
      .filter(({ changes }) => changes.commissionPct === rate)
      .map(({ talentId }) => talentId);
    await ctx.db
      .update(rosterLinks)
      .set({ commissionBp: toBasisPoints(rate) })
      .where(and(inArray(rosterLinks.talentId, talentIds), linkIsActive));
  }
}

const profileChange = ({ talentId }) => ({
  to: { talentId },
  kind: "roster.profile_changed",
  subject: { type: "act", id: talentId },
});

const isWritten = ({ outcome }) => outcome === "create" || outcome === "update";

/** Writes the planned managed acts, which need nobody's approval. Returns the plans with their `talentId`. */
export async function saveActs(ctx, plans) {
  const identified = plans.map((plan) => ({
    ...plan,
    talentId: plan.outcome === "create" ? newId() : plan.current?.id,
  }));
  const written = identified.filter(isWritten);
  for (let start = 0; start < written.length; start += ACTS_PER_STATEMENT) {
    const batch = written.slice(start, start + ACTS_PER_STATEMENT);
    await saveProfiles(ctx, batch);
    await saveLinks(ctx, batch);
    await recordActivity(ctx, batch.filter(({ current }) => current).map(profileChange));
  }
  return identified;
}
