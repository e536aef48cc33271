import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { premisesOf } from "@talent-booking/domain/bidPremises";
import { DAY, HOUR } from "@talent-booking/domain/time";
import { represent } from "../src/demo/representation.js";
import { assertHas, assertRefused, statusesOf } from "./support/assertions.js";
import { cityNamed } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const organizer = await market.organizer();
const act = await market.talent();
const agency = await market.representative();
const roster = [];
for (let number = 1; number <= 10; number++)
  roster.push(await market.managedAct(agency, { stageName: `Act ${number}` }));

const tryBid = (bidder, gig, amount) =>
  bidder.attempt.post(`/gigs/${gig.id}/bids`, { talentId: bidder.talentId, amount });
const tryAccept = ({ id, amount }) => organizer.attempt.post(`/bids/${id}/accept`, { amount });
const latestNotice = async (person) => (await person.get("/notifications")).items[0];

describe("posting a gig", () => {
  test("the city gives the coordinates and the zone, unless coordinates are set", async () => {
    const { lat, lng } = cityNamed("Berlin");
    assertHas(await market.postGig(organizer, { city: "Berlin" }), {
      status: "open",
      city: "Berlin",
      timeZone: "Europe/Berlin",
      lat,
      lng,
      slots: 1,
    });
    assertHas(await market.postGig(organizer, { lat: 30.4, lng: -97.9 }), {
      lat: 30.4,
      lng: -97.9,
    });
  });

  test("current gigs are listed soonest first, and past ones latest first", async () => {
    const host = await market.organizer();
    const posted = [];
    for (const inDays of [30, 10, 40, 20])
      posted.push(await market.postGig(host, { inDays, title: `In ${inDays}` }));
    async function titlesIn(group) {
      const first = await host.get(`/gigs?group=${group}&limit=3`);
      const rest = await host.get(`/gigs?group=${group}&cursor=${first.nextCursor}`);
      return [...first.items, ...rest.items].map(({ title }) => title);
    }
    assert.deepEqual(await titlesIn("current"), ["In 10", "In 20", "In 30", "In 40"]);
    for (const { id } of posted) await host.post(`/gigs/${id}/cancel`);
    assert.deepEqual(await titlesIn("past"), ["In 40", "In 30", "In 20", "In 10"]);
  });

  test("invalid input names its field and stores nothing", async () => {
    const author = await market.organizer();
    const { startAt } = market.gigFields();
    const faults = [
      ["title", { title: "  " }],
      ["title", { title: "a\0b" }],
      ["category", { category: "plumbing" }],
      ["cityId", { cityId: "0" }],
      ["currency", { currency: "XYZ" }],
      ["budgetMax", { budgetMin: 200, budgetMax: 100 }],
      ["budgetMax", { budgetMax: 100_000.5 }],
      ["budgetMax", { budgetMax: 1e11 + 1 }],
      ["endAt", { endAt: startAt }],
      ["endAt", { endAt: new Date(+startAt + 31 * DAY + 1) }],
      ["startAt", { startAt: "2027-06-12T20:00" }],
      ["bidDeadline", { bidDeadline: new Date(+startAt + 1) }],
      ["bidDeadline", { bidDeadline: new Date(market.clock.now() - HOUR) }],
      ["slots", { slots: 201 }],
      ["lng", { lat: 30 }],
    ];
    for (const [field, fields] of faults) {
      const error = await assertRefused(
        author.attempt.post("/gigs", { ...market.gigFields(), ...fields }),
        400,
      );
      assert.deepEqual(Object.keys(error.fields), [field], JSON.stringify(fields));
    }
    assert.deepEqual((await author.get("/gigs")).items, []);
  });

  test("field messages follow Accept-Language", async () => {
    const { fields } = await assertRefused(
      organizer.attempt.post("/gigs", {}, { "accept-language": "es-MX" }),
      400,
    );
    assert.equal(fields.title, "Este campo es obligatorio.");
  });
});

describe("bidding", () => {
  test("a bid, or a revised bid, is above 0 and at most three times the budget", async () => {
    const gig = await market.postGig(organizer, { budgetMax: 100_000 });
    await assertRefused(tryBid(act, gig, 0), 400);
    assert.match((await assertRefused(tryBid(act, gig, 300_001), 400)).fields.amount, /\$3,000/);
    const bid = await market.bid(act, gig, 300_000);
    for (const amount of [0, 300_001])
      await assertRefused(act.attempt.patch(`/bids/${bid.id}`, { amount }), 400);
    assertHas(await act.patch(`/bids/${bid.id}`, { amount: 300_000, message: "Final." }), {
      amount: 300_000,
      message: "Final.",
    });
  });

  test("an act has one pending bid, and may bid again after withdrawing or being declined", async () => {
    const gig = await market.postGig(organizer);
    const first = await market.bid(act, gig);
    assert.equal(
      (await assertRefused(tryBid(act, gig, 5000), 409)).message,
      "You already have a pending bid",
    );
    await act.post(`/bids/${first.id}/withdraw`);
    const second = await market.bid(act, gig);
    await organizer.post(`/bids/${second.id}/decline`, { note: "Too loud for the room" });
    assertHas(await act.get(`/bids/${second.id}`), {
      status: "declined",
      note: "Too loud for the room",
    });
    assert.equal((await market.bid(act, gig)).status, "pending");
  });

  test("bids are sealed, and neither side sees the other's private marks", async () => {
    const gig = await market.postGig(organizer);
    const [own, rival] = [await market.bid(act, gig), await market.bid(roster[0], gig)];
    assert.deepEqual(
      (await act.get(`/gigs/${gig.id}/bids`)).items.map(({ id }) => id),
      [own.id],
    );
    assert.equal((await act.get(`/gigs/${gig.id}`)).bidCount, 2);
    await assertRefused(act.attempt.get(`/bids/${rival.id}`), 404);

    await organizer.put(`/bids/${rival.id}/shortlist`, { shortlisted: true });
    assert.doesNotMatch(JSON.stringify(await organizer.get(`/gigs/${gig.id}/bids`)), /commission/i);
    assertHas(await agency.get(`/bids/${rival.id}`), {
      shortlisted: undefined,
      commissionPct: 20,
      placedByUserId: agency.id,
    });
  });

  test("a bid is seen once the organizer has listed it, and unseen again when revised", async () => {
    const gig = await market.postGig(organizer);
    const bid = await market.bid(act, gig);
    assert.equal(bid.seenAt, null);
    await organizer.get(`/gigs/${gig.id}/bids`);
    assert.notEqual((await act.get(`/bids/${bid.id}`)).seenAt, null);
    assert.equal((await act.patch(`/bids/${bid.id}`, { amount: 5000 })).seenAt, null);
  });

  test("bids page in each order without gaps or repeats", async () => {
    const gig = await market.postGig(organizer);
    for (const [position, bidder] of roster.entries())
      await market.bid(bidder, gig, 1000 + (position % 3));
    for (const sort of ["newest", "lowest", "match"]) {
      const paged = [];
      let cursor = "";
      do {
        const page = await organizer.get(
          `/gigs/${gig.id}/bids?sort=${sort}&limit=3&cursor=${cursor}`,
        );
        paged.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      assert.equal(new Set(paged.map(({ id }) => id)).size, 10);
      if (sort === "lowest")
        assert.deepEqual(
          paged.map(({ amount }) => amount),
          paged.map(({ amount }) => amount).sort(),
        );
    }
  });

  test("the clock closes bidding and expires bids, whether or not a job has run", async () => {
    const gig = await market.postGig(organizer, { slots: 2 });
    const [early, unanswered] = [await market.bid(roster[0], gig), await market.bid(act, gig)];
    market.clock.set(gig.bidDeadline);
    assert.equal(
      (await assertRefused(tryBid(roster[1], gig, 5000), 409)).message,
      "Bidding closed",
    );
    assertHas(await act.get(`/gigs/${gig.id}`), { status: "closed", actions: [] });
    assert.equal((await tryAccept(early)).status, 200);

    market.clock.set(gig.startAt);
    await assertRefused(tryAccept(unanswered), 409);
    assertHas(await act.get(`/bids/${unanswered.id}`), {
      status: "expired",
      endReason: "gig_started",
      actions: [],
    });
    await market.runJobs();
    assert.ok(
      (await act.get("/notifications?limit=100")).items.some(
        ({ kind, subject }) => kind === "bids.gig_started" && subject.id === gig.id,
      ),
    );
  });

  test("accepting names the amount that was on screen", async () => {
    const bid = await market.bid(act, await market.postGig(organizer), 80_000);
    await act.patch(`/bids/${bid.id}`, { amount: 95_000 });
    assert.match((await assertRefused(tryAccept(bid), 409, "amount_changed")).message, /\$950/);
  });
});

describe("a lineup", () => {
  test("the last slot fills the gig and answers the other bids; a cancellation frees it", async () => {
    const gig = await market.postGig(organizer, { slots: 3 });
    const unlucky = await market.bid(act, gig);
    const booked = [];
    for (const bidder of roster.slice(0, 3)) {
      booked.push(await market.book({ organizer, act: bidder, gig, amount: 33_333, to: "draft" }));
      await assertRefused(tryBid(bidder, gig, 5000), 409);
    }
    assertHas(await organizer.get(`/gigs/${gig.id}`), {
      status: "filled",
      slotsFilled: 3,
      committed: 105_000,
    });
    assertHas(await act.get(`/bids/${unlucky.id}`), { status: "declined", endReason: "filled" });

    await organizer.post(`/bookings/${booked[0].id}/cancel`);
    assertHas(await organizer.get(`/gigs/${gig.id}`), { status: "closed", slotsFilled: 2 });
    assert.equal(
      (await organizer.post(`/gigs/${gig.id}/reopen`, { inviteEarlierBidders: true })).status,
      "open",
    );
    assert.equal((await latestNotice(act)).kind, "bids.reopened");
    assert.equal((await market.book({ organizer, act, gig, to: "draft" })).status, "draft");
  });

  test("changing the time, place or currency expires bids; other edits do not", async () => {
    const later = new Date(+market.gigFields().endAt + HOUR);
    for (const [changes, status] of [
      [{ title: "Renamed", budgetMax: 200_000 }, "pending"],
      [{ endAt: later }, "expired"],
      [{ cityId: cityNamed("Dallas").id }, "expired"],
      [{ currency: "EUR" }, "expired"],
    ]) {
      const gig = await market.postGig(organizer);
      const bid = await market.bid(act, gig);
      await organizer.patch(`/gigs/${gig.id}`, changes);
      assertHas(await act.get(`/bids/${bid.id}`), { status, currency: "USD" });
    }
    assert.equal((await latestNotice(act)).kind, "bids.gig_changed");
  });

  test("a bid that was made for another time, place or currency is refused", async () => {
    const bidFor = (gig) =>
      act.attempt.post(`/gigs/${gig.id}/bids`, { amount: 90_000, madeFor: premisesOf(gig) });
    for (const changes of [
      { endAt: new Date(+market.gigFields().endAt + HOUR) },
      { venueName: "Elsewhere" },
      { cityId: cityNamed("Dallas").id },
      { lat: 30 + 1 / 3, lng: -97 - 6 / 7 },
      { currency: "MXN" },
    ]) {
      const gig = await market.postGig(organizer);
      await organizer.patch(`/gigs/${gig.id}`, changes);
      await assertRefused(bidFor(gig), 409, "gig_changed");

      const fresh = await act.get(`/gigs/${gig.id}`);
      await organizer.patch(`/gigs/${gig.id}`, { title: "Renamed" });
      const startAt = fresh.startAt.replace("Z", "+00:00");
      assert.equal((await bidFor({ ...fresh, startAt })).status, 200);
    }
  });

  test("a gig with a live booking cannot be moved, cancelled or given too few slots", async () => {
    const gig = await market.postGig(organizer, { slots: 3 });
    for (const bidder of roster.slice(0, 2))
      await market.book({ organizer, act: bidder, gig, to: "draft" });
    await assertRefused(
      organizer.attempt.patch(`/gigs/${gig.id}`, { venueName: "Elsewhere" }),
      409,
      "gig_has_bookings",
    );
    await assertRefused(organizer.attempt.post(`/gigs/${gig.id}/cancel`), 409, "gig_has_bookings");
    await assertRefused(organizer.attempt.patch(`/gigs/${gig.id}`, { slots: 1 }), 400);
    assert.equal((await organizer.patch(`/gigs/${gig.id}`, { slots: 2 })).status, "filled");
  });

  test("closing keeps pending bids, and cancelling ends them", async () => {
    const gig = await market.postGig(organizer);
    const bid = await market.bid(act, gig);
    await organizer.post(`/gigs/${gig.id}/close`);
    assertHas(await act.get(`/bids/${bid.id}`), { status: "pending", actions: ["withdraw"] });
    await organizer.post(`/gigs/${gig.id}/cancel`);
    assertHas(await act.get(`/bids/${bid.id}`), { status: "expired", endReason: "gig_cancelled" });
  });
});

describe("races", () => {
  test("an act and its representative bidding at the same moment leave one pending bid", async () => {
    const owner = await market.talent();
    await represent(agency, owner, 10);
    const gig = await market.postGig(organizer);
    assert.deepEqual(
      await statusesOf([
        tryBid(owner, gig, 5000),
        tryBid({ ...agency, talentId: owner.talentId }, gig, 6000),
      ]),
      [200, 409],
    );
  });

  test("no bid stays pending on a gig that was cancelled, or for an act that was removed, at that moment", async () => {
    for (let round = 0; round < 16; round++) {
      const [gig, managed] = [await market.postGig(organizer), await market.managedAct(agency)];
      const undo = () =>
        round % 2
          ? organizer.post(`/gigs/${gig.id}/cancel`)
          : agency.delete(`/roster/${managed.talentId}`);
      const [{ status }] = await Promise.all([
        setTimeout(round / 2).then(() => tryBid(managed, gig, 5000)),
        undo(),
      ]);
      assert.ok([200, 403, 409].includes(status));
      assert.equal((await organizer.get(`/gigs/${gig.id}`)).pendingCount, 0);
    }
  });

  test("placing a bid answers exactly what reading it does", async () => {
    const bid = await market.bid(
      roster[0],
      await market.postGig(organizer, { city: "Round Rock" }),
      5000,
      "Hello",
    );
    assert.deepEqual(await agency.get(`/bids/${bid.id}`), bid);
  });

  test("ten bids on one slot accepted at once make one booking", async () => {
    const gig = await market.postGig(organizer);
    const bids = await Promise.all(roster.map((bidder) => market.bid(bidder, gig)));
    assert.deepEqual(await statusesOf(bids.map(tryAccept)), [200, ...Array(9).fill(409)]);
    assert.equal((await organizer.get(`/gigs/${gig.id}`)).lineup.length, 1);
  });

  test("accepting against withdrawing or revising has one winner, at the amount shown", async () => {
    const rivals = [
      (bid) => act.attempt.post(`/bids/${bid.id}/withdraw`),
      (bid) => act.attempt.patch(`/bids/${bid.id}`, { amount: 99_000 }),
    ];
    for (let round = 0; round < 10; round++) {
      const bid = await market.bid(act, await market.postGig(organizer), 70_000);
      const [accepted, rival] = await Promise.all([tryAccept(bid), rivals[round % 2](bid)]);
      assert.deepEqual([accepted.status, rival.status].sort(), [200, 409]);
      if (accepted.status === 200) assert.equal(accepted.body.fee, 70_000);
    }
  });

  test("accepting against expiry leaves a booking or an expired bid, never both", async () => {
    for (const lead of [0, 3, 10, 40]) {
      const gig = await market.postGig(organizer);
      const bid = await market.bid(act, gig);
      await market.goTo(gig.startAt, -HOUR);
      market.clock.set(new Date(gig.startAt) - lead);
      const [{ status }] = await Promise.all([
        tryAccept(bid),
        market.goTo(gig.startAt, -lead).then(() => market.goTo(gig.startAt)),
      ]);
      assert.equal(
        (await act.get(`/bids/${bid.id}`)).status,
        status === 200 ? "accepted" : "expired",
      );
    }
  });
});
