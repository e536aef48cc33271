import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY, HOUR } from "@talent-booking/domain/time";
import { assertHas, assertRefused } from "../support/assertions.js";
import { useMarketplace } from "../support/useMarketplace.js";
import {
  answer,
  kindsOf,
  partiesIn,
  PUBLISHED,
  read,
  representedIn,
  tryAnswer,
} from "./parties.js";

const market = await useMarketplace();

const trySending = (organizer, act, fields) =>
  organizer.attempt.post("/offers", market.offerFields(act, fields));

const fromNow = (milliseconds) => new Date(+market.clock.now() + milliseconds);

const acceptBid = async (organizer, act, gig) =>
  organizer.post(`/bids/${(await market.bid(act, gig)).id}/accept`, { amount: 100_000 });

test("an offer opens a chat, is named after its venue by default, and says how far it is", async () => {
  const { organizer, act } = await partiesIn(market);
  const offer = await market.sendOffer(organizer, act, { city: "Dallas" });
  assertHas(offer, { status: "sent", title: "Pier Hall", turn: "talent", inRadius: false });
  assert.equal(Math.round(offer.distanceKm), 293);
  assertHas(await act.get(`/threads/${offer.threadId}`), { readOnly: false });
  assert.deepEqual(await kindsOf(act), ["sent"]);
});

test("bad input names its field, and only organizers send, to published acts", async () => {
  const { organizer, act } = await partiesIn(market);
  const { eventDate } = market.offerFields(act);
  const faults = [
    ["amount", { amount: 0 }],
    ["amount", { amount: 10.5 }],
    ["currency", { currency: "XYZ" }],
    ["cityId", { cityId: "0" }],
    ["venueName", { venueName: " " }],
    ["endAt", { endAt: eventDate }],
    ["endAt", { endAt: new Date(+eventDate + 32 * DAY) }],
    ["eventDate", { inDays: -2 }],
    ["expiresAt", { expiresAt: fromNow(-1) }],
    ["expiresAt", { expiresAt: new Date(+eventDate + 1) }],
  ];
  for (const [field, fields] of faults) {
    const error = await assertRefused(trySending(organizer, act, fields), 400);
    assert.deepEqual(Object.keys(error.fields), [field]);
  }
  await assertRefused(trySending(act, act), 403);
  await assertRefused(trySending(organizer, { talentId: randomUUID() }), 404);
  await assertRefused(trySending(organizer, await market.talent()), 409, "takes_no_offers");
  assert.deepEqual((await organizer.get("/offers")).items, []);

  const lastMinute = await market.sendOffer(organizer, act, { expiresAt: eventDate });
  await act.patch(`/talent/${act.talentId}`, { published: false });
  assertHas(await answer(act, lastMinute, "accept", { amount: 100_000 }), { status: "draft" });
});

test("lists put live offers first by expiry, then ended ones, at any page size", async () => {
  const { organizer, act } = await partiesIn(market);
  const offers = [];
  for (const hours of [50, 1, 30, 40, 60, 20])
    offers.push(await market.sendOffer(organizer, act, { expiresAt: fromNow(hours * HOUR) }));
  await answer(act, offers[3], "decline");
  await answer(act, offers[4], "counter", { amount: 1 });
  market.clock.set(+fromNow(2 * HOUR));
  const positionsIn = ({ items }) => items.map(({ id }) => offers.findIndex((o) => o.id === id));

  for (const limit of [1, 2, 3, 4, 5, 6]) {
    const seen = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await organizer.get(`/offers?limit=${limit}&cursor=${cursor}`);
      seen.push(...positionsIn(page));
      cursor = page.nextCursor;
    }
    assert.deepEqual(seen, [5, 2, 0, 4, 3, 1]);
  }
  assert.deepEqual(positionsIn(await act.get("/offers?countered=true")), [4]);
  assert.deepEqual(positionsIn(await act.get("/offers?countered=false")), [5, 2, 0, 3, 1]);
  assert.deepEqual(await act.get("/offers/counts"), { sent: 3, countered: 1 });
  await assertRefused(act.attempt.get("/offers?cursor=nonsense"), 400);
});

test("a representative sees the whole roster's offers, or one act's", async () => {
  const { organizer, owner, agent } = await representedIn(market);
  const managed = await market.managedAct(agent, { stageName: "Copper Brass", ...PUBLISHED });
  for (const act of [owner, managed]) await market.sendOffer(organizer, act);
  const namesIn = async (query) =>
    (await agent.get(`/offers${query}`)).items.map(({ talent }) => talent.stageName);
  assert.deepEqual(await namesIn(""), ["Velvet Hour", "Copper Brass"]);
  assert.deepEqual(await namesIn(`?talentId=${managed.talentId}`), ["Copper Brass"]);
  for (const act of [owner, managed, managed, owner])
    await answer(agent, await market.sendOffer(organizer, act), "decline");
  const firstPage = await agent.get("/offers?limit=3");
  assert.deepEqual(await namesIn(`?limit=3&cursor=${firstPage.nextCursor}`), [
    "Copper Brass",
    "Copper Brass",
    "Velvet Hour",
  ]);
  await agent.delete(`/roster/${owner.talentId}`);
  assert.deepEqual(await namesIn(`?talentId=${owner.talentId}`), []);
});

test("an offer for a gig takes its last slot, ends the act's bid and answers everyone else", async () => {
  const { organizer, act } = await partiesIn(market);
  const rival = await market.talent(PUBLISHED);
  const gig = await market.postGig(organizer);
  const [ownBid, rivalBid] = [await market.bid(act, gig), await market.bid(rival, gig)];
  const offer = await market.sendOffer(organizer, act, { gig });
  const rivalOffer = await market.sendOffer(organizer, rival, { gig });

  const booking = await answer(act, offer, "accept", { amount: 100_000 });
  assertHas(booking, { gigId: gig.id, title: gig.title });
  assertHas(await act.get(`/gigs/${gig.id}`), { status: "filled", slotsFilled: 1 });
  assertHas(await act.get(`/bids/${ownBid.id}`), { endReason: "booked_by_offer" });
  assertHas(await rival.get(`/bids/${rivalBid.id}`), { status: "declined", endReason: "filled" });
  assertHas(await read(rival, rivalOffer), { status: "expired", endReason: "filled" });
  assert.deepEqual(await kindsOf(rival), ["sent", "filled"]);
  await assertRefused(trySending(organizer, rival, { gig }), 409, "gig_filled");
});

test("an offer needs a gig of one's own, in its currency, where the act has no slot", async () => {
  const { organizer, act } = await partiesIn(market);
  const gig = await market.postGig(organizer, { slots: 3 });
  await assertRefused(trySending(await market.organizer(), act, { gig }), 404);
  const { fields } = await assertRefused(trySending(organizer, act, { gig, currency: "EUR" }), 400);
  assert.deepEqual(fields, { currency: "An offer for this gig is in USD." });
  await acceptBid(organizer, act, gig);
  await assertRefused(trySending(organizer, act, { gig }), 409, "already_booked");
});

const ENDINGS = {
  gig_cancelled: ({ organizer, gig }) => organizer.post(`/gigs/${gig.id}/cancel`),
  gig_changed: ({ organizer, gig }) => organizer.patch(`/gigs/${gig.id}`, { venueName: "Annex" }),
  already_booked: ({ organizer, act, gig }) => acceptBid(organizer, act, gig),
  organizer_left: ({ organizer }) => organizer.delete("/me"),
};

for (const [endReason, bringAbout] of Object.entries(ENDINGS)) {
  test(`a live offer ends, and its chat with it: ${endReason}`, async () => {
    const { organizer, act } = await partiesIn(market);
    const gig = await market.postGig(organizer, { slots: 2 });
    const offer = await market.sendOffer(organizer, act, { gig });
    await organizer.patch(`/gigs/${gig.id}`, { description: "A change that moves nothing." });
    assertHas(await read(act, offer), { status: "sent" });

    await bringAbout({ organizer, act, gig });
    assertHas(await read(act, offer), { turn: null, endReason });
    assert.deepEqual(await kindsOf(act), ["sent", endReason]);
    assertHas(await act.get(`/threads/${offer.threadId}`), { readOnly: true });
    await assertRefused(tryAnswer(act, offer, "accept", { amount: 100_000 }), 409);
  });
}

test("removing a managed act, or deleting an act's account, ends its offers", async () => {
  const { organizer, act } = await partiesIn(market);
  const managed = await market.managedAct(await market.representative(), PUBLISHED);
  for (const leaver of [act, managed]) await market.sendOffer(organizer, leaver);
  await act.delete("/me");
  await managed.delete(`/roster/${managed.talentId}`);
  for (const offer of (await organizer.get("/offers")).items)
    assertHas(offer, { status: "declined", endReason: "act_left" });
  assert.deepEqual(await kindsOf(organizer), ["act_left", "act_left"]);
});

test("a deleted account's words leave its offers", async () => {
  const { organizer, act } = await partiesIn(market);
  const offer = await market.sendOffer(organizer, act, { title: "Ana's wedding", details: "Ana" });
  await answer(act, offer, "counter", { amount: 1, note: "Kept" });
  await answer(organizer, offer, "decline", { reason: "Ana says no" });
  await organizer.delete("/me");
  await market.goTo(fromNow(30 * DAY));
  const left = await read(act, offer);
  assert.doesNotMatch(JSON.stringify(left), /Ana|Lakeside/);
  assert.equal(left.counterNote, "Kept");
});
