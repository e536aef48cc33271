import assert from "node:assert/strict";
import { test } from "node:test";
import { distanceKm } from "@talent-booking/domain/geo";
import { addDays } from "@talent-booking/domain/time";
import fc from "fast-check";
import { placeOf } from "../src/cities/places.js";
import { LEADING_ACTS } from "../src/directory/search.js";
import { talents } from "../src/talent/tables.js";
import { assertRefused } from "./support/assertions.js";
import { cityNamed } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const organizer = await market.organizer();

const listed = (stageName, profile, options) =>
  market.talent({ stageName, ...options, profile: { published: true, ...profile } });

const search = (query, person = organizer) => person.get(`/talent?${new URLSearchParams(query)}`);

const namesFor = async (...call) =>
  (await search(...call)).items.map(({ stageName }) => stageName).sort();

const senor = await listed("Señor O'Neil", { genres: ["Hip-Hop", "Cumbia"], feeMin: 50_000 });
const tribute = await listed("AC/DC Tribute", { genres: ["Hard rock"], feeMin: 90_000 });
await listed("!!!", { feeMin: 40_000, currency: "EUR" }, { categories: ["dj"], city: "Berlin" });
await listed("Москва Trio", {}, { city: "Dallas", travelRadiusKm: 300 });
const hidden = await market.talent({ stageName: "Hidden Tribute" });

test("names match by the start of any word, whatever the case, accents or signs", async () => {
  const expected = {
    senor: ["Señor O'Neil"],
    "NEIL señ": ["Señor O'Neil"],
    "o’neil": ["Señor O'Neil"],
    "ac/dc": ["AC/DC Tribute"],
    tri: ["AC/DC Tribute", "Москва Trio"],
    москва: ["Москва Trio"],
    "!!!": ["!!!"],
    "trio tribute": [],
    "%": [],
    "a':* | !b\\ ＇": [],
  };
  for (const [q, names] of Object.entries(expected))
    assert.deepEqual(await namesFor({ q }), names, q);
});

test("category, genre, fee and city each narrow the list", async () => {
  assert.deepEqual(await namesFor({ category: "dj" }), ["!!!"]);
  assert.deepEqual(await namesFor({ genre: "hip hop" }), ["Señor O'Neil"]);
  assert.deepEqual(await namesFor({ genre: "Rock" }), ["AC/DC Tribute"]);
  assert.deepEqual(await namesFor({ maxFee: 50_000, currency: "USD" }), [
    "Señor O'Neil",
    "Москва Trio",
  ]);
  assert.deepEqual(await namesFor({ maxFee: 49_999 }), ["!!!", "Москва Trio"]);
  assert.deepEqual(await namesFor({ cityId: cityNamed("Waco").id }), ["Москва Trio"]);
  for (const query of ["category=mime", "cityId=0", "maxFee=-1", "date=2027-02-30", "cursor=x"])
    await assertRefused(organizer.attempt.get(`/talent?${query}`), 400);
});

test("a booked day and a blocked day look alike, and name no client", async () => {
  const client = await market.organizer({ organizationName: "Secret Client" });
  const { firstDay: date } = await market.book({ organizer: client, act: senor });
  await tribute.put(`/talent/${tribute.talentId}/availability`, {
    firstDay: date,
    lastDay: date,
    blocked: true,
  });
  const [before, after] = [addDays(date, -1), addDays(date, 1)];
  assert.deepEqual(await namesFor({ date }), ["!!!", "Москва Trio"]);
  assert.equal((await namesFor({ date: after })).length, 4);
  assert.doesNotMatch(JSON.stringify(await search({})), /Secret|commission|payout/i);

  const check = ({ talentId }, days) => organizer.attempt.get(`/talent/${talentId}/free?${days}`);
  for (const act of [senor, tribute]) {
    assert.deepEqual((await check(act, `firstDay=${before}&lastDay=${after}`)).body, {
      free: false,
    });
    assert.deepEqual((await check(act, `firstDay=${after}`)).body, { free: true });
  }
  await assertRefused(check(hidden, `firstDay=${date}`), 404);
  await assertRefused(check(senor, `firstDay=${after}&lastDay=${date}`), 400);
});

test("favourites are one organizer's own, and list only published acts", async () => {
  const mark = ({ talentId }) => `/me/favourites/${talentId}`;
  for (const act of [senor, tribute, tribute]) await organizer.put(mark(act));
  await assertRefused(organizer.attempt.put(mark(hidden)), 404);
  assert.deepEqual(await namesFor({ favourites: true }), ["AC/DC Tribute", "Señor O'Neil"]);
  assert.deepEqual(await namesFor({ favourites: true }, await market.organizer()), []);

  await organizer.delete(mark(senor));
  assert.deepEqual((await organizer.get("/me/favourites")).items, [{ id: tribute.talentId }]);
  await tribute.patch(`/talent/${tribute.talentId}`, { published: false });
  assert.deepEqual(await namesFor({ favourites: true }), []);
});

test("past the leading acts, pages hold exactly the acts that plain filtering finds", async () => {
  // Suva and Apia lie either side of the antimeridian, and long radii from Tromsø cross the pole.
  const cities = ["Austin", "Waco", "Suva", "Apia", "Tromsø", "Anchorage"].map(cityNamed);
  const rareOr = (common, ...rare) =>
    fc.oneof({ arbitrary: fc.constant(common), weight: 40 }, fc.constantFrom(...rare));
  const crowd = fc.record({
    categories: rareOr(["band"], ["circus"], ["dj", "circus"]),
    travelRadiusKm: rareOr(50, 1, 153, 1200, 5500, 20_000),
    feeMin: rareOr(90_000, null, 10_000),
    performedCount: fc.nat(5),
    home: rareOr(cities[0], ...cities),
  });
  const acts = await market.ctx.db
    .insert(talents)
    .values(
      fc.sample(crowd, { seed: 5, numRuns: 2 * LEADING_ACTS }).map(({ home, ...act }) => ({
        ...act,
        ...placeOf(home.id),
        stageName: "Crowd",
        currency: "USD",
        published: true,
        createdAt: new Date(),
      })),
    )
    .returning();
  acts.sort((a, b) => b.performedCount - a.performedCount || (a.id < b.id ? 1 : -1));

  const cases = [
    [{ category: "circus" }, (act) => act.categories.includes("circus")],
    [{ maxFee: 10_000 }, (act) => (act.feeMin ?? 0) <= 10_000],
    ...cities
      .slice(1)
      .map((city) => [{ cityId: city.id }, (act) => distanceKm(act, city) <= act.travelRadiusKm]),
  ];
  for (const [query, matches] of cases) {
    const found = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await search({ ...query, q: "crowd", limit: 15, cursor });
      found.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    assert.ok(found.length > 15);
    assert.deepEqual(
      found,
      acts.filter(matches).map(({ id }) => id),
    );
  }
});
