import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, test } from "node:test";
import { DAY, HOUR } from "@talent-booking/domain/time";
import { assertHas, assertRefused } from "../support/assertions.js";
import { useMarketplace } from "../support/useMarketplace.js";
import {
  answer,
  kindsOf,
  noticesOf,
  partiesIn,
  read,
  representedIn,
  tryAnswer,
} from "./parties.js";

const market = await useMarketplace();

const rateOn = async (person, { id }) => (await person.get(`/bookings/${id}`)).money.commissionPct;

describe("every state, action and role", async () => {
  const { organizer, owner, agent } = await representedIn(market);
  const strangers = [
    await market.organizer(),
    await market.talent(),
    await market.representative(),
  ];
  const ACTIONS = ["accept", "decline", "counter", "withdraw", "withdraw-counter"];
  const bodyFor = (action, offer) => ({
    amount: action === "counter" ? 123_400 : (offer.counterAmount ?? offer.amount),
  });
  const STEPS_TO = {
    sent: () => {},
    countered: (offer) => answer(owner, offer, "counter", { amount: 120_000 }),
    accepted: (offer) => answer(owner, offer, "accept", { amount: offer.amount }),
    declined: (offer) => answer(owner, offer, "decline"),
    withdrawn: (offer) => answer(organizer, offer, "withdraw"),
    expired: (offer) => market.goTo(offer.expiresAt),
  };
  // Written out, so that a slip in the state table cannot excuse itself.
  const ALLOWED = {
    "sent talent": { accept: "accepted", decline: "declined", counter: "countered" },
    "sent organizer": { withdraw: "withdrawn" },
    "countered organizer": { accept: "accepted", decline: "declined", withdraw: "withdrawn" },
  };
  const NEVER = { talent: ["withdraw"], organizer: ["counter", "withdraw-counter"] };

  async function offerIn(status) {
    const offer = await market.sendOffer(organizer, owner);
    await STEPS_TO[status](offer);
    return read(organizer, offer);
  }

  for (const status of Object.keys(STEPS_TO)) {
    for (const person of [organizer, owner, agent]) {
      test(`${status}, as the ${person.role}`, async () => {
        const side = person === organizer ? "organizer" : "talent";
        const allowed = ALLOWED[`${status} ${side}`] ?? {};
        const offer = await offerIn(status);
        assertHas(await read(person, offer), { status, actions: Object.keys(allowed) });

        for (const action of ACTIONS.filter((name) => !allowed[name])) {
          const attempt = tryAnswer(person, offer, action, bodyFor(action, offer));
          if (status === "countered" && action === "counter")
            await assertRefused(attempt, 409, "already_countered");
          else await assertRefused(attempt, NEVER[side].includes(action) ? 403 : 409);
        }
        assert.deepEqual(await read(organizer, offer), offer);

        for (const [action, outcome] of Object.entries(allowed)) {
          const fresh = await offerIn(status);
          await answer(person, fresh, action, bodyFor(action, fresh));
          const { status: now, history, threadId } = await read(person, fresh);
          assert.equal(now, outcome);
          assertHas(history.at(-1), { status: outcome, side, userId: person.id });
          const isDead = ["declined", "withdrawn"].includes(outcome);
          assertHas(await person.get(`/threads/${threadId}`), { readOnly: isDead });
        }
      });
    }

    test(`${status}, as a stranger`, async () => {
      const offer = await offerIn(status);
      for (const stranger of strangers) {
        await assertRefused(stranger.attempt.get(`/offers/${offer.id}`), 404);
        assert.deepEqual((await stranger.get("/offers")).items, []);
        for (const action of ACTIONS)
          await assertRefused(tryAnswer(stranger, offer, action, bodyFor(action, offer)), 404);
      }
    });
  }
});

test("a counter replaces the offer, and the booking takes its amount, event and chat", async () => {
  const { organizer, act } = await partiesIn(market);
  const offer = await market.sendOffer(organizer, act, { title: "Harbor Gala" });
  const heard = once(await market.connect(organizer), "notification");
  await assertRefused(tryAnswer(act, offer, "counter", { amount: 100_000 }), 400);
  await assertRefused(tryAnswer(act, offer, "counter", { amount: 0 }), 400);
  const countered = await answer(act, offer, "counter", { amount: 125_000, note: "With travel" });
  assertHas(countered, { amount: 100_000, counterAmount: 125_000, turn: "organizer" });
  assertHas(countered, { expiresAt: offer.expiresAt, placedByUserId: act.id });
  assert.equal((await heard)[0].title, "Velvet Hour countered with $1,250");

  const second = await assertRefused(tryAnswer(act, offer, "counter", { amount: 130_000 }), 409);
  assert.match(second.message, /^Only one counter is allowed/);
  const stale = tryAnswer(organizer, offer, "accept", { amount: 100_000 });
  assert.match((await assertRefused(stale, 409, "amount_changed")).message, /\$1,250/);

  const booking = await answer(organizer, offer, "accept", { amount: 125_000 });
  const { threadId, eventDate: performanceAt, endAt, title } = offer;
  assertHas(booking, { status: "draft", fee: 125_000, threadId, performanceAt, endAt, title });
  const { history, bookingId } = await read(act, offer);
  assert.equal(bookingId, booking.id);
  assert.deepEqual(
    history.map(({ status, name, amount, note }) => [status, name, amount, note]),
    [
      ["sent", "Lakeside Events", 100_000, ""],
      ["countered", "Sam Rivera", 125_000, "With travel"],
      ["accepted", "Lakeside Events", 125_000, ""],
    ],
  );
  assert.deepEqual(await kindsOf(act), ["sent", "accepted"]);
});

test("declining passes on its reason, and withdrawing is announced", async () => {
  const { organizer, act } = await partiesIn(market);
  await answer(act, await market.sendOffer(organizer, act), "decline", { reason: "On tour" });
  await answer(organizer, await market.sendOffer(organizer, act), "withdraw");
  assertHas((await noticesOf(organizer))[0], {
    title: "Velvet Hour declined your offer",
    body: "Pier Hall: “On tour”",
  });
  assert.deepEqual(await kindsOf(act), ["sent", "sent", "withdrawn"]);
});

test("the rate is the one at the counter or the acceptance, and organizers never see it", async () => {
  const { organizer, owner, agent } = await representedIn(market, 20);
  const [countered, waiting] = [
    await market.sendOffer(organizer, owner),
    await market.sendOffer(organizer, owner),
  ];
  await answer(agent, countered, "counter", { amount: 150_000 });
  await agent.patch(`/roster/${owner.talentId}`, { commissionPct: 12.5 });
  assertHas(await read(owner, countered), { commissionPct: 20, placedByUserId: agent.id });
  assertHas(await read(owner, waiting), { commissionPct: 12.5 });
  assert.doesNotMatch(JSON.stringify(await organizer.get("/offers")), /commission|availability/i);

  const first = await answer(organizer, countered, "accept", { amount: 150_000 });
  const second = await answer(agent, waiting, "accept", { amount: 100_000 });
  assert.equal(await rateOn(owner, first), 20);
  assert.equal(await rateOn(owner, second), 12.5);
  assert.equal(
    (await noticesOf(owner))[2].title,
    "Northside Agency countered with $1,500 for Velvet Hour",
  );
});

test("the owner may withdraw a counter only once the representative who made it has gone", async () => {
  const { organizer, owner, agent } = await representedIn(market);
  const [dropped, kept, own] = await Promise.all(
    [agent, agent, owner].map(async (person) =>
      answer(person, await market.sendOffer(organizer, owner), "counter", { amount: 150_000 }),
    ),
  );
  await assertRefused(tryAnswer(owner, dropped, "withdraw-counter"), 409, "counter_stands");
  await agent.delete(`/roster/${owner.talentId}`);
  await assertRefused(tryAnswer(agent, dropped, "withdraw-counter"), 404);
  await assertRefused(tryAnswer(owner, own, "withdraw-counter"), 409, "counter_stands");

  assertHas(await read(owner, dropped), { actions: ["withdraw-counter"] });
  assertHas(await answer(owner, dropped, "withdraw-counter"), { status: "withdrawn" });
  assert.equal((await kindsOf(organizer)).at(-1), "counter_withdrawn");
  const booking = await answer(organizer, kept, "accept", { amount: 150_000 });
  assert.equal(await rateOn(owner, booking), 20);
});

test("an overlap is warned of without naming the other client, and then allowed", async () => {
  const { organizer, act } = await partiesIn(market);
  const other = await market.organizer({ organizationName: "Secret Client" });
  await market.book({ organizer: other, act, gigFields: { title: "Secret Party" } });
  const clashing = await market.sendOffer(organizer, act, { time: "22:00" });
  const straightAfter = await market.sendOffer(organizer, act, { time: "23:00" });
  assert.deepEqual(straightAfter.warnings, []);
  assert.equal(clashing.warnings[0].code, "overlap");
  assert.doesNotMatch(JSON.stringify(clashing), /Secret/);
  const warnings = [
    { code: "overlap", message: "You have another confirmed booking at that time." },
  ];
  assertHas(await read(act, clashing), { warnings, availability: "booked" });
  assertHas(await answer(act, clashing, "accept", { amount: 100_000 }), { status: "draft" });
});

test("an expired offer or counter cannot be answered, though the job has not run", async () => {
  const { organizer, act } = await partiesIn(market);
  const offer = await market.sendOffer(organizer, act);
  const countered = await market.sendOffer(organizer, act, { expiresAt: offer.expiresAt });
  await answer(act, countered, "counter", { amount: 120_000 });
  market.clock.set(+new Date(offer.expiresAt));

  const { message } = await assertRefused(
    tryAnswer(act, offer, "accept", { amount: 100_000 }),
    409,
  );
  assert.match(message, /the offer has expired/);
  await assertRefused(tryAnswer(organizer, countered, "accept", { amount: 120_000 }), 409);
  assertHas(await read(act, offer), { status: "expired", turn: null, actions: [] });
  assert.deepEqual(await act.get("/offers/counts"), { sent: 0, countered: 0 });
  assert.deepEqual(await kindsOf(act), ["sent", "sent"]);
});

test("the job reminds the side whose turn it is, once each, and then tells both", async () => {
  const { organizer, act } = await partiesIn(market);
  const expiresAt = new Date(+market.clock.now() + 7 * DAY);
  const offer = await market.sendOffer(organizer, act, { expiresAt });
  await market.goTo(expiresAt, -25 * HOUR);
  assert.deepEqual(await kindsOf(act), ["sent"]);
  await market.goTo(expiresAt, -23 * HOUR);
  await market.goTo(expiresAt, -20 * HOUR);
  await answer(act, offer, "counter", { amount: 120_000 });
  await market.goTo(expiresAt, -6 * HOUR);
  assert.deepEqual(await kindsOf(organizer), ["countered"]);
  await market.goTo(expiresAt, -4 * HOUR);
  await market.goTo(expiresAt, HOUR);

  assert.deepEqual(await kindsOf(act), ["sent", "expiring", "timed_out"]);
  assert.deepEqual(await kindsOf(organizer), ["countered", "expiring", "timed_out"]);
  assertHas((await read(act, offer)).history.at(-1), { status: "expired", at: offer.expiresAt });
  assertHas(await act.get(`/threads/${offer.threadId}`), { readOnly: true });
});
