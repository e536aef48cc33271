import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, test } from "node:test";
import { DAY } from "@talent-booking/domain/time";
import { represent } from "../src/demo/representation.js";
import { messagesOf } from "../src/platform/i18n.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const [organizer, act, agency] = [
  await market.organizer(),
  await market.talent(),
  await market.representative(),
];

const keyed = (key) => ({ "idempotency-key": key });
const JSON_TYPE = { "content-type": "application/json" };

describe("Idempotency-Key", () => {
  test("the same request replays its first answer for a day, even when sent at once", async () => {
    const host = await market.organizer();
    const fields = market.gigFields();
    const post = (body = fields) => host.attempt.post("/gigs", body, keyed("one"));
    const [first, ...repeats] = await Promise.all([post(), post(), post()]);
    for (const { body } of repeats) assert.deepEqual(body, first.body);
    assert.equal((await host.get("/gigs")).items.length, 1);
    await assertRefused(post({ ...fields, title: "Another" }), 409, "key_reused");

    assert.notEqual((await organizer.post("/gigs", fields, keyed("one"))).id, first.body.id);
    market.clock.advance(DAY);
    assert.notEqual((await post()).body.id, first.body.id);
  });

  test("an error is not replayed", async () => {
    const gig = await market.postGig(organizer);
    const bid = () => act.attempt.post(`/gigs/${gig.id}/bids`, { amount: 5000 }, keyed("two"));
    await organizer.post(`/gigs/${gig.id}/close`);
    await assertRefused(bid(), 409);
    await organizer.post(`/gigs/${gig.id}/reopen`);
    assert.equal((await bid()).status, 200);
  });

  test("a representative who has lost the act gets no replay", async () => {
    const { talentId } = await market.managedAct(agency);
    const gig = await market.postGig(organizer);
    const bid = () =>
      agency.attempt.post(`/gigs/${gig.id}/bids`, { talentId, amount: 5000 }, keyed("three"));
    assert.equal((await bid()).status, 200);
    await agency.delete(`/roster/${talentId}`);
    await assertRefused(bid(), 403, "not_your_act");
  });
});

describe("errors", () => {
  test("unreadable, oversized and misaddressed requests get the one form of error", async () => {
    await assertRefused(organizer.attempt.post("/gigs", "{", JSON_TYPE), 400, "malformed_request");
    await assertRefused(
      organizer.attempt.post("/gigs", "[".repeat(50_000) + "]".repeat(50_000), JSON_TYPE),
      400,
      "malformed_request",
    );
    await assertRefused(
      organizer.attempt.post("/gigs", { title: "x".repeat(600_000) }),
      413,
      "too_large",
    );
    await assertRefused(organizer.attempt.get("/gigs/not-an-id"), 404, "not_found");
    await assertRefused(organizer.attempt.get("/nowhere"), 404, "not_found");
    assert.deepEqual(
      Object.keys((await assertRefused(organizer.attempt.get("/gigs?cursor=zzz"), 400)).fields),
      ["cursor"],
    );
    assert.deepEqual(
      Object.keys((await assertRefused(organizer.attempt.get("/gigs?limit=101"), 400)).fields),
      ["limit"],
    );
  });

  test("an instant may leave out its seconds, but not its offset", async () => {
    const host = await market.organizer();
    const times = { startAt: "2097-11-14T01:00Z", endAt: "2097-11-13T23:30-05:00" };
    const gig = await market.postGig(host, times);
    assert.equal(gig.startAt, "2097-11-14T01:00:00.000Z");
    assert.equal(gig.endAt, "2097-11-14T04:30:00.000Z");

    for (const startAt of ["2097-11-14T01:00", "2097-02-30T01:00Z", "2097-11-14T25:00Z"]) {
      const error = await assertRefused(host.attempt.patch(`/gigs/${gig.id}`, { startAt }), 400);
      assert.deepEqual(Object.keys(error.fields), ["startAt"]);
    }
  });

  test("a command with no body may still be labelled as JSON", async () => {
    const gig = await market.postGig(organizer);
    assert.equal((await organizer.post(`/gigs/${gig.id}/close`, "", JSON_TYPE)).status, "closed");
  });

  test("every server message exists in Spanish, with the same placeholders", () => {
    const outline = (messages) =>
      typeof messages === "string"
        ? [...new Set(messages.match(/\{\{.*?\}\}/g))].sort()
        : Object.fromEntries(Object.entries(messages).map(([key, value]) => [key, outline(value)]));
    assert.deepEqual(outline(messagesOf("es")), outline(messagesOf("en")));
  });
});

describe("profiles", () => {
  const path = `/talent/${act.talentId}`;

  test("an unpublished act is seen only by those it deals with, and never its private fields", async () => {
    const stranger = await market.organizer();
    await assertRefused(stranger.attempt.get(path), 404);
    await market.bid(act, await market.postGig(stranger));
    assertHas(await stranger.get(path), {
      published: false,
      canManage: false,
      payoutAccountId: undefined,
      commissionPct: undefined,
    });
    await assertRefused(agency.attempt.get(path), 404);
    await act.patch(path, { published: true });
    assert.equal((await agency.get(path)).stageName, "Velvet Hour");
  });

  test("a change that breaks a rule, even against a stored value, changes nothing", async () => {
    await act.patch(path, { feeMin: 1000, feeMax: 2000 });
    const media = (url) => ({ media: [{ type: "video", url }] });
    const faults = [
      { feeMin: 2001 },
      { bio: "x".repeat(1001) },
      { travelRadiusKm: 0 },
      media("javascript:alert(1)"),
      media("file:///etc/hosts"),
    ];
    for (const fault of faults)
      await assertRefused(act.attempt.patch(path, { stageName: "Changed", ...fault }), 400);
    assertHas(await act.get(path), { stageName: "Velvet Hour", feeMin: 1000, media: [] });
  });
});

test("a city's country is named in the reader's language", async () => {
  const countryIn = async (language) =>
    (await act.get("/cities?q=Austin", undefined, { "accept-language": language })).items[0]
      .countryName;
  assert.deepEqual(
    [await countryIn("en"), await countryIn("es")],
    ["United States", "Estados Unidos"],
  );
});

describe("notifications", () => {
  test("they are worded in the reader's language, counted until read, and can be muted by group", async () => {
    const host = await market.organizer();
    await market.bid(act, await market.postGig(host), 90_000);
    const {
      items: [notification],
    } = await host.get("/notifications", undefined, { "accept-language": "es" });
    assert.match(notification.title, /^Velvet Hour propone 900/);
    assert.equal((await host.get("/me/badges")).notifications, 1);
    await host.post("/notifications/read", { id: notification.id });

    await host.patch("/me", { mutedGroups: ["bids"] });
    const gig = await market.postGig(host);
    const changed = once(await market.connect(host), "changed");
    await market.bid(act, gig);
    await changed;
    assert.equal((await host.get("/me/badges")).notifications, 0);
  });

  test("an act's owner is told what its representative does for it", async () => {
    const owner = await market.talent({ stageName: "Juniper Lane" });
    await represent(agency, owner, 10);
    const { id } = await market.book({
      organizer,
      act: { ...agency, talentId: owner.talentId },
      to: "awaiting_payment",
    });
    await agency.post(`/bookings/${id}/cancel`);
    const byAgency = (await owner.get("/notifications")).items
      .map(({ title }) => title)
      .filter((title) => title.startsWith("Northside"));
    assert.deepEqual(byAgency, [
      "Northside Agency cancelled the booking",
      "Northside Agency signed the contract",
      "Northside Agency bid $1,000 for Juniper Lane",
    ]);
  });
});
