import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { addDays, DAY } from "@talent-booking/domain/time";
import ICAL from "ical.js";
import Papa from "papaparse";
import { offersOf } from "../src/demo/offers.js";
import { represent } from "../src/demo/representation.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const { sendOffer } = offersOf(market);

const today = () => market.clock.now().toISOString().slice(0, 10);

const query = (params) => new URLSearchParams(params);

const block = (act, day) =>
  act.put(`/talent/${act.talentId}/availability`, { firstDay: day, lastDay: day, blocked: true });

async function agency(...acts) {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const roster = [];
  for (const options of acts)
    roster.push(await market.managedAct(agent, { profile: { published: true }, ...options }));
  return { organizer, agent, roster };
}

describe("the calendar", () => {
  it("tells confirmed, pending and blocked apart, and marks what one act cannot do together", async () => {
    const { organizer, agent, roster } = await agency({}, { stageName: "Copper Brass" });
    const [velvet, copper] = roster;
    const night = (title, inDays, time) => ({ title, inDays, time, hours: 2 });
    const bidFor = async (act, fields) => market.bid(act, await market.postGig(organizer, fields));
    await market.book({ organizer, act: velvet, gigFields: night("paid", 10, "19:00") });
    await sendOffer(organizer, velvet, night("overlapping", 10, "20:00"));
    await bidFor(velvet, night("just before", 10, "17:00"));
    await market.book({
      organizer,
      act: copper,
      gigFields: night("other act", 10, "19:30"),
      to: "draft",
    });
    await bidFor(copper, night("first choice", 11, "18:00"));
    await bidFor(copper, night("second choice", 11, "19:00"));
    const onBlock = await market.book({ organizer, act: copper, gigFields: night("away", 12) });
    await block(copper, onBlock.firstDay);

    const period = { from: today(), to: addDays(today(), 30) };
    const { items } = await agent.get(`/calendar?${query(period)}`);
    assert.deepEqual(
      items.map(({ title, kind, source, clash }) => [title, kind, source, clash]),
      [
        ["just before", "pending", "bid", false],
        ["paid", "confirmed", "booking", true],
        ["other act", "pending", "booking", false],
        ["overlapping", "pending", "offer", true],
        ["first choice", "pending", "bid", false],
        ["second choice", "pending", "bid", false],
        [null, "blocked", "block", true],
        ["away", "confirmed", "booking", true],
      ],
    );
    const oneAct = query({ ...period, talentId: velvet.talentId });
    assert.equal((await agent.get(`/calendar?${oneAct}`)).items.length, 3);
    assert.deepEqual((await (await market.representative()).get(`/calendar?${oneAct}`)).items, []);
  });

  it("refuses a period that is backwards or longer than a year", async () => {
    const { attempt } = await market.talent();
    for (const to of ["2027-05-31", "2028-06-01"]) {
      const refusal = await assertRefused(attempt.get(`/calendar?from=2027-06-01&to=${to}`), 400);
      assert.ok(refusal.fields.to);
    }
  });

  it("has a feed that a parser reads back whole, until it is revoked", async () => {
    const [stageName, venueName] = ["Horns, Ltd;\nEND:VCALENDAR", "Bar, NY; A\nback\\stage"];
    const { organizer, agent, roster } = await agency({ stageName });
    const booking = await market.book({ organizer, act: roster[0], gigFields: { venueName } });
    await block(roster[0], addDays(booking.firstDay, 2));
    const feed = await agent.post("/calendar/feeds", { talentId: roster[0].talentId });
    const path = feed.url.replace("/api", "");

    const calendar = new ICAL.Component(ICAL.parse(await market.signedOut.get(path)));
    const [show, dayOff] = calendar.getAllSubcomponents("vevent").map((e) => new ICAL.Event(e));
    assert.equal(show.location, `${venueName}, Austin`);
    assert.equal(show.summary, `${stageName}: Lakeside Wedding Reception`);
    assert.equal(show.startDate.toJSDate().toISOString(), booking.performanceAt);
    assert.deepEqual(
      [dayOff.startDate.toString(), dayOff.endDate.toString()],
      [addDays(booking.firstDay, 2), addDays(booking.firstDay, 3)],
    );

    await assertRefused((await market.talent()).attempt.delete(`/calendar/feeds/${feed.id}`), 404);
    await agent.delete(`/calendar/feeds/${feed.id}`);
    await assertRefused(market.signedOut.attempt.get(path), 404);
  });
});

describe("a statement", () => {
  const year = market.clock.now().getUTCFullYear() + 1;
  const period = { from: `${year}-02-01`, to: `${year}-04-30` };

  async function settleAt(moment, { organizer, ...deal }) {
    await market.goTo(moment, -2 * DAY);
    const gigFields = { inDays: 1, time: "12:00", ...deal.gigFields };
    const { id } = await market.book({ organizer, ...deal, gigFields });
    await market.goTo(moment);
    await organizer.post(`/bookings/${id}/confirm-performed`);
    await market.runJobs();
  }

  it("adds up by currency, act and month, for the agent and the talent alike, and as CSV", async () => {
    const { organizer, agent, roster } = await agency({ stageName: "=1+1", commissionPct: 12.5 });
    const owner = await market.talent();
    const owned = await represent(agent, owner, 20);
    await settleAt(`${year}-01-20T12:00Z`, { organizer, act: owned });
    await settleAt(`${year}-03-01T03:00Z`, { organizer, act: owned });
    await settleAt(`${year}-03-15T12:00Z`, { organizer, act: roster[0], amount: 33_333 });
    await settleAt(`${year}-04-10T12:00Z`, {
      organizer,
      act: owned,
      amount: 55_555,
      gigFields: { city: "Tokyo" },
    });
    await market.book({ organizer, act: owned, amount: 70_000 });
    await market.book({ organizer, act: owned, to: "awaiting_payment" });

    const [dollars, yen] = (await agent.get(`/statements?${query(period)}`)).currencies;
    assertHas(dollars, { gross: 133_333, commission: 24_167, net: 109_166, inEscrow: 70_000 });
    assertHas(yen, { currency: "JPY", count: 1, gross: 55_555, commission: 11_111, inEscrow: 0 });
    assertHas(dollars.acts[1], { stageName: "=1+1", commission: 4167, net: 29_166 });
    assert.deepEqual((await owner.get(`/statements?${query(period)}`)).currencies[0].acts, [
      dollars.acts[0],
    ]);

    const inChicago = query({ ...period, timeZone: "America/Chicago" });
    const grossByMonth = ({ months }) => months.map(({ gross }) => gross);
    assert.deepEqual(grossByMonth(dollars), [0, 133_333, 0]);
    assert.deepEqual(
      grossByMonth((await agent.get(`/statements?${inChicago}`)).currencies[0]),
      [100_000, 33_333, 0],
    );

    const first = await agent.get(`/statements/lines?${inChicago}&limit=3`);
    const rest = await agent.get(`/statements/lines?${inChicago}&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...rest.items].map(({ fee }) => fee),
      [70_000, 55_555, 33_333, 100_000],
    );

    const csv = await agent.get(`/statements/export.csv?${inChicago}`);
    const { data } = Papa.parse(csv, { header: true, skipEmptyLines: true });
    assert.deepEqual(
      data.map((row) => [row.Settled, row.Act, row.Gross, row.Net, row["In escrow"]]),
      [
        ["", "Velvet Hour", "", "", "700"],
        [`${year}-04-10`, "Velvet Hour", "55555", "44444", ""],
        [`${year}-03-15`, "'=1+1", "333.33", "291.66", ""],
        [addDays(`${year}-03-01`, -1), "Velvet Hour", "1000", "800", ""],
      ],
    );
  });

  it("shows nobody another act's figures, and refuses an unknown time zone", async () => {
    const { organizer, roster } = await agency({});
    await market.book({ organizer, act: roster[0] });
    const theirs = query({ ...period, talentId: roster[0].talentId });
    for (const stranger of [await market.talent(), await market.representative()]) {
      assert.deepEqual((await stranger.get(`/statements?${theirs}`)).currencies, []);
      assert.deepEqual((await stranger.get(`/statements/lines?${theirs}`)).items, []);
    }
    await assertRefused(organizer.attempt.get(`/statements?${theirs}`), 403);
    await assertRefused(roster[0].attempt.get(`/statements?${theirs}&timeZone=Mars`), 400);
  });
});
