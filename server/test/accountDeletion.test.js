import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { DAY } from "@talent-booking/domain/time";
import { sql } from "drizzle-orm";
import { represent } from "../src/demo/representation.js";
import { uploads } from "../src/uploads/tables.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { TEST_NUMBERS } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const { db } = market.ctx;

const statusAt = async (reader, path) => (await reader.get(path)).status;
const letErasureRun = () => market.goTo(market.clock.now(), 29 * DAY);

/** The tables in which any column of any row holds this text. */
async function tablesMentioning(text) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const found = [];
  for (const { tablename } of rows) {
    const table = sql`${sql.identifier(tablename)} as record`;
    if (await db.$count(table, sql`record::text ilike ${`%${text}%`}`)) found.push(tablename);
  }
  return found.sort();
}

async function say(person, { threadId }, text) {
  const socket = await market.connect(person);
  const message = await socket.emitWithAck("message:send", {
    threadId,
    clientTempId: threadId,
    text,
  });
  assert.equal(message.text, text);
}

async function perform(organizer, booking) {
  await market.goTo(booking.performanceAt, 1000);
  await organizer.post(`/bookings/${booking.id}/confirm-performed`);
  await market.runJobs();
}

test("a confirmed booking holds all three parties back, and the refusal changes nothing", async () => {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const act = await market.talent();
  await represent(agent, act, 10);
  await market.book({ organizer, act });
  const draft = await market.book({ organizer, act, to: "draft" });

  for (const person of [organizer, act, agent]) {
    await assertRefused(person.attempt.delete("/me"), 409, "has_confirmed_bookings");
    assert.equal((await person.get("/me/deletion")).obstacles.length, 1);
  }
  assert.equal(await statusAt(act, `/bookings/${draft.id}`), "draft");
});

test("a payout that has not arrived holds the act back, but not the organizer", async () => {
  const [organizer, act] = [await market.organizer(), await market.talent({ account: null })];
  await perform(organizer, await market.book({ organizer, act }));
  await assertRefused(act.attempt.delete("/me"), 409, "has_unsettled_money");
  await organizer.delete("/me");

  await act.put("/me/payout-account", { accountNumber: TEST_NUMBERS.account });
  await market.runJobs();
  await act.delete("/me");
});

test("deleting signs the user out everywhere at once, and frees the address", async () => {
  const act = await market.talent();
  const { email, password, refreshToken } = act;
  await market.newcomer({ email: `${act.id}@deleted.invalid` });
  const disconnected = once(await market.connect(act), "disconnect");
  await act.delete("/me");

  await disconnected;
  await assertRefused(act.attempt.get("/me"), 401);
  await assertRefused(market.signedOut.attempt.post("/auth/refresh", { refreshToken }), 401);
  await assertRefused(market.signedOut.attempt.post("/auth/sign-in", { email, password }), 401);
  assert.notEqual((await market.newcomer({ email })).id, act.id);
});

test("an act's details are then found only in signed contracts and invoices", async () => {
  const organizer = await market.organizer();
  const act = await market.talent({
    email: "zephyr@example.com",
    displayName: "Zephyr Lane",
    stageName: "Zephyr Trio",
    city: "Wimberley",
    profile: {
      published: true,
      bio: "Zephyr plays.",
      genres: ["zephyr"],
      riderNotes: "Zephyr tea",
    },
  });
  const photo = {
    contentType: "image/jpeg",
    data: Buffer.from("x"),
    thumbnail: Buffer.from("x"),
    createdAt: new Date(),
  };
  await db.insert(uploads).values({ ...photo, ownerUserId: act.id, talentId: act.talentId });
  const paid = await market.book({ organizer, act, message: "Zephyr here" });
  await say(act, paid, "Call Zephyr on 555-0100");
  await act.post("/support/conversations", { text: "Zephyr needs help", bookingId: paid.id });
  await perform(organizer, paid);
  const unsigned = await market.book({ organizer, act, to: "awaiting_signatures" });
  await market.sign(act, unsigned);
  const gig = await market.postGig(organizer);
  await market.bid(act, gig, 90_000, "Zephyr again");
  const offer = await market.sendOffer(organizer, act);
  await act.post(`/offers/${offer.id}/counter`, { amount: 123_400, note: "Zephyr's price" });

  await act.delete("/me");
  assert.equal(await statusAt(organizer, `/bookings/${unsigned.id}`), "cancelled");
  assert.notEqual(await statusAt(organizer, `/offers/${offer.id}`), "countered");
  assert.equal((await organizer.get(`/gigs/${gig.id}/bids`)).items[0].status, "withdrawn");
  await assertRefused((await market.organizer()).attempt.get(`/talent/${act.talentId}`), 404);

  await letErasureRun();
  assert.deepEqual(await tablesMentioning("zephyr"), ["contracts", "invoices", "signatures"]);
  assert.deepEqual(await tablesMentioning("wimberley"), []);
  assert.equal(await db.$count(uploads), 0);
  assert.doesNotMatch(JSON.stringify(await organizer.get(`/bookings/${unsigned.id}`)), /zephyr/i);
  const { invoice, contract } = await organizer.get(`/bookings/${paid.id}`);
  assert.deepEqual(
    [invoice.stageName, contract.signerNames.talent],
    ["Zephyr Trio", "Zephyr Lane"],
  );
  assert.equal((await organizer.get(`/threads/${paid.threadId}/messages`)).items.length, 1);
});

test("an organizer who signed nothing leaves no trace, and their gigs and offers end", async () => {
  const organizer = await market.organizer({
    email: "quill@example.com",
    displayName: "Quill Hart",
    organizationName: "Quill Events",
  });
  const act = await market.talent({ profile: { published: true } });
  const words = { title: "Quill's wedding", venueName: "Quill's garden" };
  const draft = await market.book({ organizer, act, to: "draft", gigFields: words });
  await say(organizer, draft, "This is Quill");
  const gig = await market.postGig(organizer, { ...words, description: "Ask for Quill." });
  await market.bid(act, gig);
  const offer = await market.sendOffer(organizer, act, { ...words, details: "From Quill" });

  await organizer.delete("/me");
  assert.equal(await statusAt(act, `/gigs/${gig.id}`), "cancelled");
  assert.equal(await statusAt(act, `/bookings/${draft.id}`), "cancelled");
  assert.equal(await statusAt(act, `/offers/${offer.id}`), "withdrawn");

  await letErasureRun();
  assert.deepEqual(await tablesMentioning("quill"), []);
});

test("a representative takes managed acts along; an owned act carries on, with no commission", async () => {
  const organizer = await market.organizer();
  const agent = await market.representative({ agencyName: "Xylo Agency", displayName: "Xylo Kim" });
  const managed = await market.managedAct(agent, { stageName: "Xylo Band" });
  const owned = await market.talent();
  await represent(agent, owned, 20);
  const ending = await market.book({ organizer, act: managed, to: "draft" });
  const staying = await market.book({ organizer, act: owned, to: "draft" });

  await agent.delete("/me");
  assert.equal(await statusAt(organizer, `/bookings/${ending.id}`), "cancelled");
  await perform(organizer, await market.advance(staying, { organizer, act: owned }));
  const { payout } = await owned.get(`/bookings/${staying.id}`);
  assertHas(payout, { commission: 0, net: 100_000, status: "paid" });
  assert.deepEqual(await tablesMentioning("xylo"), []);
});

test("staff logins cannot delete themselves", async () => {
  await assertRefused((await market.staff()).attempt.delete("/me"), 403);
});
