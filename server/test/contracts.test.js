import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { HOUR, venueInstants } from "@talent-booking/domain/time";
import { assertHas, assertRefused, statusesOf } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const organizer = await market.organizer();
const act = await market.talent({ profile: { riderNotes: "Two outlets." } });

const book = (to, more) => market.book({ organizer, act, to, ...more });
const tryEdit = (person, { id, contractVersion }, terms) =>
  person.attempt.patch(`/bookings/${id}/contract`, { version: contractVersion, ...terms });
const wordsOf = ({ sections }) =>
  sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]).join("\n");

test("a contract starts from the default terms and the act's rider, and cannot be signed until sent", async () => {
  const booking = await book("draft");
  assertHas(booking.contract, {
    version: 1,
    fee: 100_000,
    depositPct: 0,
    cancelWindowHours: 168,
    cancelFeePct: 50,
    rider: "Two outlets.",
    clauses: [],
  });
  assert.deepEqual(booking.actions, ["edit", "send", "cancel"]);
  await assertRefused(
    act.attempt.post(`/bookings/${booking.id}/sign`, { version: 1, name: "Sam", agreed: true }),
    409,
  );
});

test("a signature records who signed, for whom, and a hash of the text", async () => {
  const agency = await market.representative({ displayName: "Nora Adeyemi" });
  const booking = await book("awaiting_signatures", {
    act: await market.managedAct(agency, { stageName: "Copper Brass" }),
  });
  await assertRefused(
    agency.attempt.post(`/bookings/${booking.id}/sign`, {
      version: 1,
      name: "Nora",
      agreed: false,
    }),
    400,
  );
  const { contract, turn } = await market.sign(agency, booking);
  const textHash = createHash("sha256").update(wordsOf(contract)).digest("hex");
  assertHas(contract.signatures[0], {
    side: "talent",
    name: "Nora Adeyemi",
    userId: agency.id,
    onBehalfOf: "Copper Brass",
    version: 1,
    textHash,
  });
  assert.equal(turn, "organizer");
  await assertRefused(
    agency.attempt.post(`/bookings/${booking.id}/sign`, { version: 1, name: "Nora", agreed: true }),
    409,
    "already_signed",
  );
});

test("an edit clears both signatures, bumps the version, voids the invoice and keeps the old version", async () => {
  const signed = await book("awaiting_payment");
  const { body: edited } = await tryEdit(act, signed, { fee: 120_000, clauses: ["No encore."] });
  assertHas(edited, { status: "awaiting_signatures", fee: 120_000 });
  assertHas(edited.contract, { version: 2, signedByTalentAt: null, signedByOrganizerAt: null });
  assert.equal(edited.invoice.status, "void");
  assert.deepEqual((await organizer.get(`/bookings/${signed.id}`)).changesSinceSigned, {
    version: 1,
    changes: [
      { term: "fee", before: 100_000, after: 120_000 },
      { term: "clauses", before: [], after: ["No encore."] },
    ],
  });
  assert.deepEqual(await act.get(`/bookings/${signed.id}/contracts/1`), signed.contract);

  const { invoice } = await market.advance(edited, { organizer, act });
  assert.equal(Number(invoice.number.slice(4)), Number(signed.invoice.number.slice(4)) + 1);
  assertHas(invoice, { amount: 120_000, platformFee: 6000, total: 126_000 });
});

test("a stale edit or signature is refused, and terms lock at payment", async () => {
  const booking = await book("awaiting_signatures");
  assert.deepEqual(
    await statusesOf([
      tryEdit(act, booking, { fee: 1000 }),
      tryEdit(organizer, booking, { fee: 2000 }),
    ]),
    [200, 409],
  );
  await assertRefused(
    act.attempt.post(`/bookings/${booking.id}/sign`, { version: 1, name: "Sam", agreed: true }),
    409,
    "contract_changed",
  );
  await assertRefused(
    tryEdit(organizer, await book("confirmed"), { fee: 1000 }),
    409,
    "wrong_state",
  );
});

test("a deposit splits the fee on the contract and the invoice, and is paid with the balance", async () => {
  const { contract, invoice, money } = await book("confirmed", {
    amount: 33_333,
    terms: { depositPct: 12.5 },
  });
  assertHas(invoice, { deposit: 4167, balance: 29_166, total: 35_000 });
  assert.match(
    wordsOf(contract),
    /\$41\.67 \(12\.5%\) is the deposit and \$291\.66 is the balance\. Both are paid together/,
  );
  assert.equal(money.charge, 35_000);
});

test("what users type stays text in the contract and in notifications", async () => {
  const typed = "<img src=x onerror=alert(1)> {{fee}} $t(errors:not_found) $&";
  const { contract } = await book("draft", {
    gigFields: { title: typed },
    terms: { clauses: [typed] },
  });
  assert.equal(wordsOf(contract).split(typed).length, 3);
  assert.ok((await act.get("/notifications")).items[0].body.includes(typed));
});

test("an organizer's saved terms start their next contract", async () => {
  const regular = await market.organizer();
  const terms = {
    depositPct: 20,
    cancelWindowHours: 48,
    cancelFeePct: 100,
    clauses: ["Load in by 5."],
  };
  await regular.put("/me/contract-terms", terms);
  assertHas((await book("draft", { organizer: regular })).contract, terms);
});

test("twenty contracts completed at once are numbered without gap or repeat", async () => {
  const festival = await market.organizer();
  const halfSigned = [];
  for (let count = 0; count < 20; count++)
    halfSigned.push(
      await market.sign(act, await book("awaiting_signatures", { organizer: festival })),
    );
  const done = await Promise.all(halfSigned.map((booking) => market.sign(festival, booking)));
  assert.deepEqual(
    done.map(({ invoice }) => invoice.number).sort(),
    Array.from({ length: 20 }, (_, index) => `INV-${String(index + 1).padStart(4, "0")}`),
  );
});

test("an overlap warns before accepting, signing and paying, without naming the other client", async () => {
  const busy = await market.talent();
  const first = await book("confirmed", {
    act: busy,
    organizer: await market.organizer({ organizationName: "Secret Society" }),
  });
  const gigAt = (startAt) =>
    market.postGig(organizer, { startAt, endAt: new Date(+startAt + HOUR) });

  const backToBack = await market.bid(busy, await gigAt(new Date(first.endAt)));
  assert.deepEqual(backToBack.warnings, []);
  const clash = await market.bid(busy, await gigAt(new Date(new Date(first.endAt) - 1)));
  const draft = await organizer.post(`/bids/${clash.id}/accept`, { amount: clash.amount });
  const signed = await market.advance(draft, { organizer, act: busy, to: "awaiting_payment" });
  for (const { warnings } of [clash, draft, signed])
    assert.deepEqual(
      warnings.map(({ code }) => code),
      ["overlap"],
    );
  assert.doesNotMatch(JSON.stringify([clash, draft, signed]), /Secret Society/);
  assert.equal((await market.advance(signed, { organizer, act: busy })).status, "confirmed");
});

test("a night that runs past midnight is Past only once it has ended", async () => {
  const dj = await market.talent();
  const { id, firstDay, endAt, timeZone } = await book("confirmed", {
    act: dj,
    gigFields: { city: "Berlin", time: "22:00", hours: 4 },
  });
  const groups = async () => {
    const counts = ["upcoming", "awaiting", "past"].map(
      async (group) => (await dj.get(`/bookings?group=${group}`)).items.length,
    );
    return Promise.all(counts);
  };
  await market.goTo(venueInstants(firstDay, "22:00", timeZone)[0], 2.5 * HOUR);
  assert.deepEqual(await groups(), [1, 0, 0]);
  await market.goTo(endAt);
  assert.deepEqual(await groups(), [0, 1, 0]);
  await organizer.post(`/bookings/${id}/confirm-performed`);
  assert.deepEqual(await groups(), [0, 0, 1]);
});

test("an unpaid booking is reminded, then cancelled at its start", async () => {
  const forgetful = await market.organizer();
  const { id, performanceAt } = await book("awaiting_payment", { organizer: forgetful });
  for (const hours of [72, 71, 24, 2]) await market.goTo(performanceAt, -hours * HOUR);
  const reminders = (await forgetful.get("/notifications")).items.filter(
    ({ kind }) => kind === "bookings.pay_reminder",
  );
  assert.equal(reminders.length, 3);

  market.clock.set(performanceAt);
  await assertRefused(
    forgetful.attempt.post(`/bookings/${id}/pay`, { cardId: forgetful.cardId }),
    409,
    "event_started",
  );
  await market.runJobs();
  const lapsed = await act.get(`/bookings/${id}`);
  assert.deepEqual([lapsed.status, lapsed.invoice.status], ["cancelled", "void"]);
});
