import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "@talent-booking/domain/time";
import { offersOf } from "../src/demo/offers.js";
import { represent } from "../src/demo/representation.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { TEST_NUMBERS } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const { sendOffer } = offersOf(market);
const published = { profile: { published: true } };

const needsOf = async (person, query = "") => (await person.get(`/home/needs${query}`)).items;
const kindsOf = async (person, query) => (await needsOf(person, query)).map(({ kind }) => kind);

async function perform(organizer, ...bookings) {
  await market.goTo(Math.max(...bookings.map(({ endAt }) => +new Date(endAt))));
  for (const { id } of bookings) await organizer.post(`/bookings/${id}/confirm-performed`);
  await market.runJobs();
}

test("Home is empty for a new user of each role", async () => {
  for (const role of ["talent", "representative", "organizer"]) {
    assert.deepEqual(await (await market[role]()).get("/home"), {
      needs: { items: [], nextCursor: null, total: 0 },
      bookings: { upcoming: 0, awaiting: 0 },
      pendingOffers: 0,
      unreadChats: 0,
      paid: [],
      nextUp: [],
    });
  }
});

test("each step of a booking needs exactly the side whose move it is", async () => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const expectNeeds = async (...expected) =>
    assert.deepEqual([await kindsOf(organizer), await kindsOf(act)], expected);

  const gig = await market.postGig(organizer);
  const bid = await market.bid(act, gig);
  await market.bid(await market.talent(), gig);
  assertHas((await needsOf(organizer))[0], { count: 2, subject: { type: "gig", id: gig.id } });
  await expectNeeds(["bids"], []);

  const draft = await organizer.post(`/bids/${bid.id}/accept`, { amount: bid.amount });
  const path = `/bookings/${draft.id}`;
  await expectNeeds(["send"], ["send"]);
  await act.post(`${path}/send`);
  await expectNeeds(["sign"], ["sign"]);
  await market.sign(act, draft);
  await expectNeeds(["sign"], []);

  const edited = await organizer.patch(`${path}/contract`, { version: 1, fee: 33_333 });
  assertHas((await needsOf(act))[0], { kind: "sign", version: 2, title: gig.title });
  await market.sign(organizer, edited);
  await expectNeeds([], ["sign"]);
  await market.sign(act, edited);
  assertHas((await needsOf(organizer))[0], { amount: 35_000, dueAt: gig.startAt });
  await expectNeeds(["pay"], []);

  await organizer.post(`${path}/pay`, { cardId: organizer.cardId });
  await expectNeeds([], []);
  await market.goTo(gig.startAt);
  await expectNeeds(["confirm"], []);
  await act.post(`${path}/dispute`, { reason: "Nobody let us in." });
  await expectNeeds([], []);
});

test("an offer needs the act, its counter the organizer, and neither outlives the clock", async () => {
  const [organizer, act] = [await market.organizer(), await market.talent(published)];
  const offer = await sendOffer(organizer, act, { amount: 240_000 });
  assertHas((await needsOf(act))[0], { kind: "offer", amount: 240_000, dueAt: offer.expiresAt });
  assert.deepEqual(await kindsOf(organizer), []);
  assert.equal((await act.get("/home")).pendingOffers, 1);

  await act.post(`/offers/${offer.id}/counter`, { amount: 290_000 });
  assertHas((await needsOf(organizer))[0], { kind: "counter", amount: 290_000 });
  assert.deepEqual(await kindsOf(act), []);
  assert.equal((await act.get("/home")).pendingOffers, 0);
  assert.equal((await organizer.get("/home")).pendingOffers, 1);

  market.clock.set(+new Date(offer.expiresAt));
  const { needs, pendingOffers } = await organizer.get("/home");
  assert.deepEqual([needs.total, pendingOffers], [0, 0]);
});

test("needs come most urgent first, three on Home and all of them page by page", async () => {
  const organizer = await market.organizer();
  const act = await market.talent({ ...published, account: TEST_NUMBERS.failingAccount });
  await perform(organizer, await market.book({ organizer, act }));
  await market.book({ organizer, act, to: "draft", gigFields: { inDays: 40 } });
  await market.book({ organizer, act, to: "awaiting_signatures", gigFields: { inDays: 5 } });
  await sendOffer(organizer, act, { expiresAt: new Date(+market.clock.now() + 5 * HOUR) });

  const { needs } = await act.get("/home");
  assert.deepEqual(
    needs.items.map(({ kind }) => kind),
    ["offer", "payout_failed", "sign"],
  );
  assert.equal(needs.total, 4);
  assert.deepEqual(await kindsOf(act, `?cursor=${needs.nextCursor}`), ["send"]);
  await assertRefused(act.attempt.get("/home/needs?cursor=nonsense"), 400);
});

test("stuck money is summed for each account, and counts as paid out only once it arrives", async () => {
  const organizer = await market.organizer();
  const agency = await market.representative({ account: null });
  const act = await market.managedAct(agency, { account: TEST_NUMBERS.failingAccount });
  await perform(
    organizer,
    await market.book({ organizer, act, amount: 100_000 }),
    await market.book({ organizer, act, amount: 50_000 }),
  );

  const [commission, payout] = await needsOf(agency);
  assertHas(commission, { kind: "commission_waiting", amount: 30_000, talentId: null });
  assertHas(payout, { kind: "payout_failed", amount: 120_000, stageName: "Velvet Hour" });
  assert.deepEqual((await agency.get("/home")).paid, []);

  const accountNumber = TEST_NUMBERS.account;
  await agency.put(`/talent/${act.talentId}/payout-account`, { accountNumber });
  assert.deepEqual(await kindsOf(agency), ["commission_waiting"]);
  await agency.put("/me/payout-account", { accountNumber });
  await market.runJobs();
  assert.deepEqual(await kindsOf(agency), []);
  assert.deepEqual((await agency.get("/home")).paid, [{ currency: "USD", amount: 120_000 }]);
});

test("totals stay apart by currency, and an organizer's leave out refunds", async () => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const late = await market.book({ organizer, act, gigFields: { inDays: 2 } });
  await organizer.post(`/bookings/${late.id}/cancel`, { refund: 55_000 });
  const inTokyo = { amount: 55_555, gigFields: { city: "Tokyo" } };
  await perform(organizer, await market.book({ organizer, act, ...inTokyo }));

  assert.deepEqual((await act.get("/home")).paid, [
    { currency: "JPY", amount: 55_555 },
    { currency: "USD", amount: 50_000 },
  ]);
  assert.deepEqual((await organizer.get("/home")).paid, [
    { currency: "JPY", amount: 58_333 },
    { currency: "USD", amount: 50_000 },
  ]);
});

test("a representative sees the whole roster or one act, and nobody else's", async () => {
  const [organizer, agency] = [await market.organizer(), await market.representative()];
  const brass = await market.managedAct(agency, { stageName: "Copper Brass" });
  const duo = await market.managedAct(agency, { stageName: "Duo Nube" });
  const later = await market.book({ organizer, act: brass, gigFields: { inDays: 20 } });
  const sooner = await market.book({ organizer, act: duo, gigFields: { inDays: 10 } });
  await market.book({ organizer, act: duo, to: "draft" });
  const message = { threadId: later.threadId, clientTempId: "1", text: "Load-in is at five." };
  await (await market.connect(organizer)).emitWithAck("message:send", message);

  async function summary(person, query = "") {
    const { needs, bookings, unreadChats, nextUp } = await person.get(`/home${query}`);
    return [
      needs.total,
      bookings.upcoming,
      bookings.awaiting,
      unreadChats,
      nextUp.map(({ id }) => id),
    ];
  }
  assert.deepEqual(await summary(agency), [1, 2, 1, 1, [sooner.id, later.id]]);
  assert.deepEqual(await summary(agency, `?talentId=${brass.talentId}`), [0, 1, 0, 1, [later.id]]);
  assert.deepEqual(await summary(agency, `?talentId=${duo.talentId}`), [1, 1, 1, 0, [sooner.id]]);
  assert.deepEqual((await agency.get("/home/needs/by-act")).items, [
    { talentId: duo.talentId, count: 1 },
  ]);

  for (const stranger of [await market.representative(), await market.talent()])
    assert.deepEqual(await summary(stranger, `?talentId=${duo.talentId}`), [0, 0, 0, 0, []]);
});

test("an owner is asked about a higher rate, a new account and what a former representative left", async () => {
  const [organizer, owner] = [await market.organizer(), await market.talent(published)];
  const agent = await represent(await market.representative(), owner, 10);
  await agent.patch(`/roster/${owner.talentId}`, { commissionPct: 12.5 });
  await agent.put(`/talent/${owner.talentId}/payout-account`, {
    accountNumber: TEST_NUMBERS.failingAccount,
  });
  const [account, rate] = await needsOf(owner);
  assertHas(account, { kind: "account", title: "1116" });
  assertHas(rate, { kind: "rate", commissionPct: 12.5, title: "Northside Agency" });
  assert.deepEqual(await kindsOf(agent), []);

  await market.bid(agent, await market.postGig(organizer));
  const offer = await sendOffer(organizer, owner);
  await agent.post(`/offers/${offer.id}/counter`, { amount: 120_000 });
  await market.book({ organizer, act: agent, to: "draft" });
  await owner.delete(`/roster/${owner.talentId}`);

  const needs = await needsOf(owner);
  assert.deepEqual(
    needs.map(({ kind, count }) => [kind, count]),
    [
      ["left_pending", 2],
      ["send", undefined],
    ],
  );
  assert.deepEqual(await kindsOf(agent), []);
});
