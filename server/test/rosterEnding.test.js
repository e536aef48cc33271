import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, it } from "node:test";
import { monthSpan } from "@talent-booking/domain/periods";
import { DAY } from "@talent-booking/domain/time";
import { offersOf } from "../src/demo/offers.js";
import { represent } from "../src/demo/representation.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { TEST_NUMBERS } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const { sendOffer } = offersOf(market);

const PUBLISHED = { profile: { published: true } };

async function representedAct() {
  const [organizer, owner] = [await market.organizer(), await market.talent(PUBLISHED)];
  return { organizer, owner, agent: await represent(await market.representative(), owner) };
}

const remove = (side) => side.attempt.delete(`/roster/${side.talentId}`);

const readFeed = ({ url }) => market.signedOut.attempt.get(url.replace("/api", ""));

describe("a removed representative", () => {
  it("loses the act's routes at once", async () => {
    const { organizer, owner, agent } = await representedAct();
    const { talentId } = owner;
    const booking = await market.book({ organizer, act: agent, to: "awaiting_signatures" });
    const gig = await market.postGig(organizer);
    const bid = await market.bid(agent, gig);
    const offer = await sendOffer(organizer, owner);
    assert.equal((await remove(owner)).body.status, "removed");

    const { attempt } = agent;
    for (const call of [
      attempt.get(`/roster/${talentId}`),
      attempt.patch(`/roster/${talentId}`, { commissionPct: 1 }),
      attempt.patch(`/talent/${talentId}`, { bio: "Gone" }),
      attempt.get(`/talent/${talentId}/activity`),
      attempt.put(`/talent/${talentId}/payout-account`, { accountNumber: TEST_NUMBERS.account }),
      attempt.post(`/gigs/${gig.id}/bids`, { talentId, amount: 100, message: "" }),
      attempt.post("/calendar/feeds", { talentId }),
    ])
      await assertRefused(call, 403, "not_your_act");
    for (const call of [
      attempt.get(`/bookings/${booking.id}`),
      attempt.post(`/bookings/${booking.id}/sign`, { version: 1, name: "Nora", agreed: true }),
      attempt.post(`/bids/${bid.id}/withdraw`),
      attempt.post(`/offers/${offer.id}/decline`),
      attempt.get(`/threads/${booking.threadId}/messages`),
    ])
      await assertRefused(call, 404);
    for (const list of ["/roster", "/bookings", "/bids", "/offers", "/threads", "/invoices"])
      assert.deepEqual((await agent.get(list)).items, [], list);
  });

  it("neither hears nor speaks on a socket that was already open", async () => {
    const { organizer, owner, agent } = await representedAct();
    const { threadId } = await market.book({ organizer, act: agent, to: "draft" });
    const managed = await market.managedAct(agent);
    const stillMine = await market.book({ organizer, act: managed, to: "draft" });
    const [agents, organizers] = [await market.connect(agent), await market.connect(organizer)];
    const say = (socket, thread, text) =>
      socket.emitWithAck("message:send", { threadId: thread, clientTempId: text, text });
    const nextHeard = async () => (await once(agents, "message:new"))[0].text;

    let heard = nextHeard();
    await say(organizers, threadId, "before");
    assert.equal(await heard, "before");

    await remove(owner);
    heard = nextHeard();
    await say(organizers, threadId, "after");
    await say(organizers, stillMine.threadId, "elsewhere");
    assert.equal(await heard, "elsewhere");
    assert.ok((await say(agents, threadId, "hello?")).error);
  });

  it("loses the act's feed for good, and the act from the roster's feed", async () => {
    const { organizer, owner, agent } = await representedAct();
    await market.book({ organizer, act: agent });
    const actFeed = await agent.post("/calendar/feeds", { talentId: owner.talentId });
    const rosterFeed = await agent.post("/calendar/feeds");
    const ownFeed = await owner.post("/calendar/feeds");
    assert.match((await readFeed(rosterFeed)).body, /Velvet Hour/);

    await remove(agent);
    assert.doesNotMatch((await readFeed(rosterFeed)).body, /Velvet Hour/);
    assert.match((await readFeed(ownFeed)).body, /Lakeside Wedding/);
    await represent(agent, owner);
    await assertRefused(readFeed(actFeed), 404);
  });

  it("is still paid the commission on a booking made before, and sees only that line", async () => {
    const { organizer, owner, agent } = await representedAct();
    const before = await market.book({ organizer, act: agent, gigFields: { inDays: 2 } });
    await remove(owner);
    const successor = await represent(await market.representative(), owner, 10);
    await market.book({ organizer, act: successor, gigFields: { inDays: 1 } });
    await market.goTo(before.performanceAt, 3 * DAY);

    const [payout, ...others] = (await agent.get("/payouts")).items;
    assertHas(payout, { commission: 20_000, net: 80_000, commissionStatus: "paid" });
    assert.deepEqual(others, []);
    const period = new URLSearchParams(monthSpan(market.clock.now().toISOString(), { count: 2 }));
    const commissionSeenBy = async (person) =>
      (await person.get(`/statements?${period}`)).currencies[0].commission;
    assert.deepEqual(
      await Promise.all([agent, successor, owner].map(commissionSeenBy)),
      [20_000, 10_000, 30_000],
    );
    const { items } = await agent.get(`/statements/lines?${period}`);
    assert.deepEqual(
      items.map(({ id, canOpen }) => [id, canOpen]),
      [[before.id, false]],
    );
  });

  it("leaves its bids and counters for the owner to keep or withdraw, and no payout account", async () => {
    const { organizer, owner, agent } = await representedAct();
    const bid = await market.bid(agent, await market.postGig(organizer));
    await market.bid(owner, await market.postGig(organizer));
    const offer = await sendOffer(organizer, owner);
    await agent.post(`/offers/${offer.id}/counter`, { amount: 120_000 });
    await agent.put(`/talent/${owner.talentId}/payout-account`, {
      accountNumber: TEST_NUMBERS.failingAccount,
    });
    const leftPending = async () =>
      (await owner.get("/me/representation")).leftPending.map(({ kind, amount }) => [kind, amount]);
    assert.deepEqual(await leftPending(), []);

    await remove(agent);
    assert.equal((await owner.get("/me/payout-account")).proposed, null);
    assert.deepEqual(await leftPending(), [
      ["bid", 100_000],
      ["counter", 120_000],
    ]);
    await owner.post(`/me/representation/left-pending/${bid.id}/keep`);
    await owner.post(`/offers/${offer.id}/withdraw-counter`);
    assert.deepEqual(await leftPending(), []);
    assertHas(await owner.get(`/bids/${bid.id}`), { status: "pending", commissionPct: 20 });
  });
});

describe("removing a managed act", () => {
  async function managedAct(options) {
    const act = await market.managedAct(await market.representative(), {
      ...PUBLISHED,
      ...options,
    });
    return { act, organizer: await market.organizer() };
  }

  it("shows what follows, then unpublishes it and ends its bids, offers and code", async () => {
    const { act, organizer } = await managedAct();
    const bid = await market.bid(act, await market.postGig(organizer));
    const offer = await sendOffer(organizer, act);
    const { claimCode } = await act.post(`/roster/${act.talentId}/claim-code`);
    assertHas(await act.get(`/roster/${act.talentId}/removal`), {
      managed: true,
      pendingBids: 1,
      openOffers: 1,
      obstacle: null,
    });

    assert.equal((await remove(act)).status, 200);
    assert.equal((await organizer.get(`/talent/${act.talentId}`)).published, false);
    assert.equal((await organizer.get(`/bids/${bid.id}`)).status, "withdrawn");
    assert.equal((await organizer.get(`/offers/${offer.id}`)).status, "declined");
    await assertRefused((await market.newcomer()).attempt.get(`/roster/invites/${claimCode}`), 404);
  });

  it("is refused, changing nothing, while it has a live booking or is owed money", async () => {
    const { act, organizer } = await managedAct({ account: null });
    const booking = await market.book({ organizer, act, gigFields: { inDays: 2 } });
    const bid = await market.bid(act, await market.postGig(organizer));
    await assertRefused(remove(act), 409, "act_has_bookings");
    assert.equal((await act.get(`/bids/${bid.id}`)).status, "pending");

    const { refund } = await organizer.get(`/bookings/${booking.id}/cancellation-quote`);
    await organizer.post(`/bookings/${booking.id}/cancel`, { refund });
    await assertRefused(remove(act), 409, "act_is_owed_money");

    await act.put(`/talent/${act.talentId}/payout-account`, {
      accountNumber: TEST_NUMBERS.account,
    });
    await market.runJobs();
    assert.equal((await remove(act)).status, 200);
  });

  it("either wins or loses against an acceptance, and outlives no new bid", async () => {
    for (let round = 0; round < 5; round += 1) {
      const { act, organizer } = await managedAct();
      const [gig, other] = [await market.postGig(organizer), await market.postGig(organizer)];
      const { id, amount } = await market.bid(act, gig);
      const [removal, acceptance] = await Promise.all([
        remove(act),
        organizer.attempt.post(`/bids/${id}/accept`, { amount }),
        act.attempt.post(`/gigs/${other.id}/bids`, { talentId: act.talentId, amount, message: "" }),
      ]);
      assert.deepEqual([removal.status, acceptance.status].sort(), [200, 409]);
      const { items } = await organizer.get(`/gigs/${other.id}/bids?status=pending`);
      assert.equal(items.length, removal.status === 200 ? 0 : 1);
    }
  });
});

it("shows an owner what was done for the act and by whom, even with notifications off", async () => {
  const { organizer, owner, agent } = await representedAct();
  const { talentId } = owner;
  await owner.patch("/me", { mutedGroups: ["bids", "bookings"] });
  await agent.patch(`/talent/${talentId}`, { bio: "Soul and funk." });
  await market.book({ organizer, act: agent });

  const { items } = await owner.get(`/talent/${talentId}/activity`);
  assert.deepEqual(items.map(({ kind }) => kind).reverse(), [
    "roster.profile_changed",
    "bids.placed",
    "bookings.signed",
  ]);
  assertHas(items[1], {
    title: "Northside Agency bid $1,000 for Velvet Hour",
    actorUserId: agent.id,
  });
});
