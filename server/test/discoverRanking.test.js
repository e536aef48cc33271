import assert from "node:assert/strict";
import { test } from "node:test";
import { scoreMatch } from "@talent-booking/domain/matching";
import { addDays, DAY } from "@talent-booking/domain/time";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { blockedDays } from "../src/availability/tables.js";
import { gigMarks } from "../src/discover/tables.js";
import { gigs } from "../src/gigs/tables.js";
import { talents } from "../src/talent/tables.js";
import { worlds } from "./support/matchingWorlds.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const { db } = market.ctx;
const organizer = await market.organizer();
const agent = await market.representative();
const talentIds = [];
for (let count = 0; count < 3; count++) talentIds.push((await market.managedAct(agent)).talentId);

const now = market.clock.now();
const dayAt = (offset) => addDays(now.toISOString().slice(0, 10), 10 + offset);
const noonOf = (day) => new Date(`${day}T12:00:00Z`);

function gigRow({ day, nights, expired, hidden, ...gig }) {
  const [firstDay, lastDay] = [dayAt(day), dayAt(day + nights)];
  return {
    ...gig,
    ...{ organizerId: organizer.id, venueName: "Hall", cityId: "1", city: "Town", description: "" },
    ...{ firstDay, lastDay, startAt: noonOf(firstDay), endAt: noonOf(lastDay), timeZone: "UTC" },
    bidDeadline: expired ? now : new Date(+now + DAY),
    createdAt: now,
  };
}

// Written straight to the tables, since no city of the gazetteer lies at a pole.
async function build(world) {
  for (const table of [gigs, blockedDays]) await db.delete(table);
  const rows = await db.insert(gigs).values(world.gigs.map(gigRow)).returning();
  for (const { id } of world.gigs.filter((gig) => gig.hidden)) {
    await db.insert(gigMarks).values({ userId: agent.id, gigId: id, mark: "hidden" });
  }
  const acts = world.acts.map((act, position) => ({ ...act, id: talentIds[position] }));
  for (const { id, blockedDay, ...preferences } of acts) {
    await db.update(talents).set(preferences).where(eq(talents.id, id));
    const day = dayAt(blockedDay);
    await db.insert(blockedDays).values({ talentId: id, firstDay: day, lastDay: day });
  }
  return { acts, gigs: rows.map((row, position) => ({ ...world.gigs[position], ...row })) };
}

function passes(gig, filters) {
  const { category = gig.category, minBudget = 0, from = 0, to = Infinity, q = "" } = filters;
  const isOnOffer = gig.status === "open" && !gig.expired && !gig.hidden;
  const isInDates = gig.day + gig.nights >= from && gig.day <= to;
  const hasWords = gig.title.toLowerCase().replace("é", "e").includes(q);
  return (
    isOnOffer && isInDates && hasWords && gig.category === category && gig.budgetMax >= minBudget
  );
}

/** The best score of every gig that should be listed, by id. */
function bruteForce(allGigs, acts, { maxDistanceKm = Infinity, freeOnly, ...filters }) {
  const isFree = (act, gig) => act.blockedDay < gig.day || act.blockedDay > gig.day + gig.nights;
  const scores = new Map();
  for (const gig of allGigs.filter((gig) => passes(gig, filters))) {
    const matches = acts
      .filter((act) => !freeOnly || isFree(act, gig))
      .map((act) => scoreMatch(act, gig))
      .filter((match) => match.inRadius && match.distanceKm <= maxDistanceKm);
    if (matches.length > 0) scores.set(gig.id, Math.max(...matches.map(({ score }) => score)));
  }
  return scores;
}

function queryString({ from, to, ...rest }) {
  const dates = Object.entries({ from, to }).filter(([, day]) => day !== undefined);
  return new URLSearchParams([
    ...Object.entries(rest).filter(([, value]) => value !== undefined),
    ...dates.map(([name, day]) => [name, dayAt(day)]),
  ]);
}

async function everyPage(query) {
  const items = [];
  let cursor;
  do {
    const page = await agent.get(`/discover?${queryString({ ...query, cursor })}`);
    assert.ok(page.items.length === query.limit || !page.nextCursor, "only the last page is short");
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

// JavaScript and PostgreSQL differ in the last bits of trigonometry.
const TOLERANCE = 1e-6;

function assertRanked(items, expected) {
  assert.deepEqual(items.map(({ id }) => id).sort(), [...expected.keys()].sort());
  for (const { id, score } of items) assert.ok(Math.abs(score - expected.get(id)) < TOLERANCE);
  const sorted = items.toSorted((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1));
  assert.deepEqual(items, sorted);
}

const checkWorlds = (seed, check) =>
  fc.assert(
    fc.asyncProperty(worlds, async (world) => check(await build(world), world)),
    { seed, numRuns: 60, endOnFailure: true },
  );

test("paging through one act's Discover equals brute force", () =>
  checkWorlds(4, async ({ acts, gigs }, { filters, limit }) => {
    for (const [act, query] of [
      [acts[0], {}],
      [acts[1], filters],
    ]) {
      const items = await everyPage({ ...query, limit, talentId: act.id });
      assertRanked(items, bruteForce(gigs, [act], query));
    }
  }));

test("All talent lists each gig once, at its best score", () =>
  checkWorlds(6, async ({ acts, gigs }, { filters, limit }) => {
    for (const query of [{}, filters]) {
      assertRanked(await everyPage({ ...query, limit }), bruteForce(gigs, acts, query));
    }
  }));

test("the widening count is what the wider radius really adds", () =>
  checkWorlds(8, async ({ acts: [act], gigs }, { filters }) => {
    const query = queryString({ ...filters, talentId: act.id });
    const { radiusKm, count } = await agent.get(`/discover/widening?${query}`);
    const wider = { ...act, travelRadiusKm: Math.max(radiusKm, act.travelRadiusKm) };
    const after = bruteForce(gigs, [wider], { ...filters, maxDistanceKm: undefined });
    assert.equal(count, after.size - bruteForce(gigs, [act], filters).size);
  }));
