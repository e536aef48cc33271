import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas, statusesOf } from "../support/assertions.js";
import { useMarketplace } from "../support/useMarketplace.js";
import { answer, PUBLISHED, read, representedIn, tryAnswer } from "./parties.js";

// The embedded engine has one connection and takes these in turn; on PostgreSQL they really overlap.

const ROUNDS = 8;
const market = await useMarketplace();
const { organizer, owner, agent } = await representedIn(market);

const accept = (person, offer, amount = offer.amount) =>
  tryAnswer(person, offer, "accept", { amount });

/** Starts the calls together, in an order that changes with the round, and gives their answers in the order listed. */
async function together(round, ...calls) {
  const inOrder = (list) => (round % 2 === 0 ? list : list.toReversed());
  return inOrder(await Promise.all(inOrder(calls).map((call) => call())));
}

/** The offer has a booking, at this fee, exactly if it is accepted. */
async function assertOutcome(offer, status, fee = offer.amount) {
  const { items } = await organizer.get("/bookings?limit=100");
  const made = items.filter(({ threadId }) => threadId === offer.threadId);
  assertHas(await read(organizer, offer), { status, bookingId: made[0]?.id ?? null });
  assert.deepEqual(
    made.map((booking) => booking.fee),
    status === "accepted" ? [fee] : [],
  );
}

const RIVALS = {
  withdrawn: (offer) => tryAnswer(organizer, offer, "withdraw"),
  countered: (offer) => tryAnswer(agent, offer, "counter", { amount: 150_000 }),
  declined: (offer) => tryAnswer(agent, offer, "decline"),
  accepted: (offer) => accept(agent, offer),
};

for (const [outcome, rival] of Object.entries(RIVALS)) {
  test(`accepting races the offer being ${outcome}: one winner`, async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const offer = await market.sendOffer(organizer, owner);
      const answers = await together(
        round,
        () => accept(owner, offer),
        () => rival(offer),
      );
      assert.deepEqual(await statusesOf(answers), [200, 409]);
      await assertOutcome(offer, answers[0].status === 200 ? "accepted" : outcome);
    }
  });
}

test("an owner and a representative counter at once: one counter stands", async () => {
  const offer = await market.sendOffer(organizer, owner);
  const counter = (person, amount) => tryAnswer(person, offer, "counter", { amount });
  const answers = await Promise.all([counter(owner, 110_000), counter(agent, 120_000)]);
  assert.deepEqual(await statusesOf(answers), [200, 409]);
  const { counterAmount } = answers.find(({ status }) => status === 200).body;
  await answer(organizer, offer, "accept", { amount: counterAmount });
  await assertOutcome(offer, "accepted", counterAmount);
});

test("accepting races the expiry job: booked with an open chat, or expired with none", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const offer = await market.sendOffer(organizer, owner);
    await market.goTo(offer.expiresAt, -60_000);
    const expiring = new Promise((resolve) => setTimeout(resolve, round * 3)).then(() =>
      market.goTo(offer.expiresAt),
    );
    const [{ status }] = await Promise.all([accept(owner, offer), expiring]);
    assert.ok([200, 409].includes(status));
    await assertOutcome(offer, status === 200 ? "accepted" : "expired");
    assertHas(await owner.get(`/threads/${offer.threadId}`), { readOnly: status !== 200 });
  }
});

test("offers and a bid race for a gig's last slot: one booking", async () => {
  const acts = [];
  for (let count = 0; count < 5; count++) acts.push(await market.managedAct(agent, PUBLISHED));
  for (let round = 0; round < ROUNDS; round++) {
    const gig = await market.postGig(organizer);
    const bid = await market.bid(owner, gig);
    const offers = await Promise.all(acts.map((act) => market.sendOffer(organizer, act, { gig })));
    const answers = await together(
      round,
      () => organizer.attempt.post(`/bids/${bid.id}/accept`, { amount: bid.amount }),
      ...offers.map((offer) => () => accept(agent, offer)),
    );
    assert.deepEqual(await statusesOf(answers), [200, 409, 409, 409, 409, 409]);
    const { status, lineup } = await organizer.get(`/gigs/${gig.id}`);
    assert.deepEqual([status, lineup.length], ["filled", 1]);
    assert.deepEqual(await agent.get(`/offers/counts?gigId=${gig.id}`), { sent: 0, countered: 0 });
  }
});

test("accepting races the act's removal: a removed act never has a live booking", async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const act = await market.managedAct(agent, PUBLISHED);
    const offer = await market.sendOffer(organizer, act);
    await answer(act, offer, "counter", { amount: 150_000 });
    const answers = await together(
      round,
      () => accept(organizer, offer, 150_000),
      () => agent.attempt.delete(`/roster/${act.talentId}`),
    );
    assert.deepEqual(await statusesOf(answers), [200, 409]);
    await assertOutcome(offer, answers[0].status === 200 ? "accepted" : "declined", 150_000);
  }
});
