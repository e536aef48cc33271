import assert from "node:assert/strict";
import { test } from "node:test";
import { EARTH_RADIUS_KM } from "@talent-booking/domain/geo";
import { addDays, HOUR } from "@talent-booking/domain/time";
import { assertHas, assertRefused } from "./support/assertions.js";
import { cityNamed } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

// Each test has a city of its own, out of reach of the others.

const market = await useMarketplace();
const organizer = await market.organizer();

const post = (city, fields) => market.postGig(organizer, { city, ...fields });
const search = async (person, query = "") => (await person.get(`/discover?${query}`)).items;
const titles = async (person, query) => (await search(person, query)).map(({ title }) => title);
const FEES = { feeMin: 80_000, feeMax: 120_000 };

async function noticesOf(person, kind) {
  await market.runJobs();
  return (await person.get("/notifications")).items.filter((notice) => notice.kind === kind);
}

test("the score is 40 for the category, up to 30 for distance and 30 for the budget", async () => {
  const act = await market.talent({ city: "Denver", travelRadiusKm: 100, profile: FEES });
  const { lat, lng } = cityNamed("Denver");
  await post("Denver", { title: "touching ranges", budgetMin: 120_000, budgetMax: 150_000 });
  await post("Denver", { title: "half way out", lat: lat + 50 / 111.19508, lng });
  await post("Denver", { title: "euros", currency: "EUR" });
  await post("Denver", { title: "a comedian", category: "comedian" });
  await post("Denver", { title: "just too far", lat: lat + 100.01 / 111.19508, lng });
  assert.deepEqual(
    (await search(act)).map(({ title, score }) => [title, Number(score.toFixed(3))]),
    [
      ["touching ranges", 100],
      ["half way out", 85],
      ["euros", 70],
      ["a comedian", 60],
    ],
  );
});

test("a gig exactly on the radius, or on the distance filter, is inside it", async () => {
  const act = await market.talent({ city: "Fargo", travelRadiusKm: 80 });
  for (const lat of [0, 10, 30.26715, 52.52437, 64.13548]) {
    for (const km of [20, 80, 120]) {
      const north = ((km / EARTH_RADIUS_KM) * 180) / Math.PI;
      await post("Lagos", { title: `${km} km`, lat: lat + north, lng: 5 });
    }
    const here = `lat=${lat}&lng=5`;
    assert.deepEqual(await titles(act, here), ["20 km", "80 km"]);
    assert.deepEqual(await titles(act, `${here}&maxDistanceKm=20`), ["20 km"]);
    assert.deepEqual(await act.get(`/discover/widening?${here}`), {
      radiusKm: 120,
      addedKm: 40,
      count: 1,
    });
  }
});

test("dates filter by the venue's calendar, or by instant; words ignore case and accents", async () => {
  const act = await market.talent({ city: "Honolulu" });
  const gig = await post("Honolulu", {
    title: "Lūʻau Soirée",
    time: "20:00",
    venueName: "50% Club",
  });
  const utcDay = gig.startAt.slice(0, 10);
  assert.notEqual(utcDay, gig.firstDay);
  const later = new Date(Date.parse(gig.startAt) + HOUR).toISOString();
  for (const [query, count] of [
    [`from=${gig.firstDay}&to=${gig.firstDay}`, 1],
    [`from=${utcDay}`, 0],
    [`from=${gig.startAt}&to=${gig.startAt}`, 1],
    [`from=${later}`, 0],
    ["q=SOIREE+honolulu", 1],
    ["q=50%25", 1],
    ["q=soiree+_", 0],
  ]) {
    assert.equal((await search(act, query)).length, count, query);
  }
});

test("talent may search from the device or a city; a representative's position is ignored", async () => {
  const agent = await market.representative();
  const acts = [
    await market.talent({ city: "Boise" }),
    await market.managedAct(agent, { city: "Boise" }),
  ];
  await post("Boise", { title: "at home" });
  await post("Reno", { title: "on tour" });
  const { id, lat, lng } = cityNamed("Reno");
  const everyones = (query) =>
    Promise.all(acts.map((act) => titles(act, `talentId=${act.talentId}&${query}`)));
  assert.deepEqual(await everyones(`lat=${lat}&lng=${lng}`), [["on tour"], ["at home"]]);
  assert.deepEqual(await everyones(`cityId=${id}`), [["on tour"], ["on tour"]]);
  await assertRefused(agent.attempt.get(`/discover?talentId=${acts[0].talentId}`), 403);
});

test("a bad query names its field", async () => {
  const act = await market.talent({ city: "Fargo" });
  for (const [query, field] of [
    ["from=tomorrow", "from"],
    ["lat=12", "lng"],
    ["lat=91&lng=0", "lat"],
    ["minBudget=1.5", "minBudget"],
    ["maxDistanceKm=-1", "maxDistanceKm"],
    ["cityId=0", "cityId"],
    ["cursor=nonsense", "cursor"],
  ]) {
    const { fields } = await assertRefused(act.attempt.get(`/discover?${query}`), 400);
    assert.deepEqual(Object.keys(fields), [field]);
  }
});

test("bookings and blocked days label gigs by the venue's date, and leave the score alone", async () => {
  const act = await market.talent({ city: "Seattle" });
  const gigFields = { city: "Seattle", inDays: 20, time: "22:00" };
  await market.book({ organizer, act, gigFields });
  await post("Seattle", { inDays: 20, time: "10:00" });
  const morningAfter = await post("Seattle", { title: "free", inDays: 21, time: "10:00" });
  const { firstDay } = await post("Seattle", { inDays: 22, time: "23:00" });
  await act.put(`/talent/${act.talentId}/availability`, {
    firstDay,
    lastDay: firstDay,
    blocked: true,
  });
  await market.bid(act, morningAfter);
  assert.deepEqual(
    (await search(act)).map(({ score, acts: [own] }) => [score, own.availability, own.bidStatus]),
    [
      [70, "booked", null],
      [70, "free", "pending"],
      [70, "blocked", null],
    ],
  );
  assert.deepEqual(await titles(act, "freeOnly=true"), ["free"]);
});

test("the longest possible booking labels its first day and its last", async () => {
  const act = await market.talent({ city: "Phoenix" });
  await market.book({ organizer, act, gigFields: { city: "Phoenix", inDays: 10, hours: 31 * 24 } });
  for (const inDays of [9, 10, 41, 42]) await post("Phoenix", { inDays });
  const labels = (await search(act)).map(({ acts }) => acts[0].availability);
  assert.deepEqual(labels, ["free", "booked", "booked", "free"]);
});

test("blocked ranges join when they touch and split when days are freed", async () => {
  const act = await market.talent({ city: "Fargo" });
  const path = `/talent/${act.talentId}/availability`;
  const day = (offset) => addDays(market.clock.now().toISOString().slice(0, 10), offset);
  const range = (first, last) => ({ firstDay: day(first), lastDay: day(last) });
  async function expectAfter(days, blocked, expected) {
    const answer = await act.put(path, { ...days, blocked });
    assert.deepEqual(
      answer.blocked.map(({ id, ...rest }) => rest),
      expected,
    );
  }
  await expectAfter(range(3, 5), true, [range(3, 5)]);
  await expectAfter(range(9, 9), true, [range(3, 5), range(9, 9)]);
  await expectAfter(range(6, 8), true, [range(3, 9)]);
  await expectAfter(range(5, 6), false, [range(3, 4), range(7, 9)]);
  await expectAfter(range(5, 6), false, [range(3, 4), range(7, 9)]);
  await expectAfter(range(1, 7), false, [range(8, 9)]);
  await assertRefused(act.attempt.put(path, { ...range(2, 1), blocked: true }), 400);
});

test("hidden gigs leave one user's Discover; saved ones stay listed after they close", async () => {
  const [act, rival] = [
    await market.talent({ city: "Miami" }),
    await market.talent({ city: "Miami" }),
  ];
  const [kept, unwanted] = [
    await post("Miami", { title: "kept" }),
    await post("Miami", { title: "unwanted" }),
  ];
  await act.put(`/gigs/${kept.id}/mark`, { mark: "saved" });
  await act.put(`/gigs/${unwanted.id}/mark`, { mark: "hidden" });
  assert.deepEqual(
    (await search(act)).map(({ title, mark }) => [title, mark]),
    [["kept", "saved"]],
  );
  assert.deepEqual(
    (await search(rival)).map(({ mark }) => mark),
    [null, null],
  );

  await organizer.post(`/gigs/${kept.id}/close`);
  await act.put(`/gigs/${unwanted.id}/mark`, { mark: null });
  assert.deepEqual(await titles(act), ["unwanted"]);
  const { items } = await act.get("/discover/marked?mark=saved");
  assert.deepEqual(
    items.map(({ title, status, score }) => [title, status, score]),
    [["kept", "closed", 70]],
  );
});

test("a match alert reaches each person once, at their threshold, after publishing has answered", async () => {
  const talentWith = (profile) => market.talent({ city: "Chicago", profile });
  const [usual, choosy, off] = [
    await talentWith(),
    await talentWith({ alertThreshold: 71 }),
    await talentWith({ ...FEES, alertThreshold: null }),
  ];
  const agent = await market.representative();
  await market.managedAct(agent, { city: "Chicago", stageName: "Second Best" });
  await market.managedAct(agent, { city: "Chicago", stageName: "Best Fit", profile: FEES });

  const gig = await post("Chicago", { title: "Pier Party" });
  assert.deepEqual((await usual.get("/notifications")).items, []);
  await market.runJobs();
  await organizer.patch(`/gigs/${gig.id}`, { description: "Now with fireworks." });

  const heard = [];
  for (const person of [usual, choosy, off, agent]) {
    heard.push((await noticesOf(person, "matches.found")).map(({ title }) => title));
  }
  assert.deepEqual(heard, [
    ["New gig for Velvet Hour: Pier Party"],
    [],
    [],
    ["New gig for Best Fit and one more act: Pier Party"],
  ]);
});

test("an organizer sees the published acts that suit a gig, and invites each once", async () => {
  const actIn = (city, stageName, profile) =>
    market.talent({ city, stageName, profile: { published: true, ...profile } });
  await actIn("Boston", "No Fees");
  const best = await actIn("Boston", "Best", FEES);
  const unpublished = await actIn("Boston", "Unpublished", { published: false });
  await actIn("Albany, New York", "Too Far");
  const gig = await post("Boston");
  const path = `/gigs/${gig.id}/suggested-acts?limit=1`;
  const invite = ({ talentId }) =>
    organizer.attempt.post(`/gigs/${gig.id}/invitations`, { talentId });

  await invite(best);
  await invite(best);
  assert.equal((await noticesOf(best, "matches.invited")).length, 1);
  await assertRefused(invite(unpublished), 404);

  const first = await organizer.get(path);
  const second = await organizer.get(`${path}&cursor=${first.nextCursor}`);
  assertHas(first.items[0], {
    stageName: "Best",
    score: 100,
    invited: true,
    budgetFit: "overlaps",
  });
  assertHas(second.items[0], { stageName: "No Fees", score: 70, invited: false });
  assert.equal(second.nextCursor, null);

  await assertRefused((await market.organizer()).attempt.get(path), 404);
  await organizer.post(`/gigs/${gig.id}/close`);
  await assertRefused(invite(best), 409, "bidding_closed");
});
