import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY } from "@talent-booking/domain/time";
import { assertHas, assertRefused, statusesOf } from "./support/assertions.js";
import { TEST_NUMBERS } from "./support/marketplace.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace({ env: { RATE_LIMITS: "on" } });

const invite = async (agent, commissionPct = 15) =>
  (await agent.post("/roster/invites", { commissionPct })).inviteCode;

const acceptPath = (code) => `/roster/invites/${encodeURIComponent(code)}/accept`;

const claimCodeOf = async (act) => (await act.post(`/roster/${act.talentId}/claim-code`)).claimCode;

describe("the roster", () => {
  it("lists acts by name, then invitations, across pages, and searches them", async () => {
    const agent = await market.representative();
    const inviteCode = await invite(agent);
    for (const stageName of ["Zéphyr", "alto", "Marea"])
      await market.managedAct(agent, { stageName, commissionPct: 12.5 });

    const first = await agent.get("/roster?limit=2");
    const second = await agent.get(`/roster?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...second.items].map((link) => link.talent?.stageName ?? link.inviteCode),
      ["alto", "Marea", "Zéphyr", inviteCode],
    );
    assertHas(first.items[0], { status: "active", commissionPct: 12.5, earned: [] });
    assert.equal((await agent.get("/roster?q=zephyr")).items.length, 1);
  });

  it("counts upcoming bookings, adds up commission and flags a payout that failed", async () => {
    const [organizer, agent] = [await market.organizer(), await market.representative()];
    const act = await market.managedAct(agent, { account: TEST_NUMBERS.failingAccount });
    const played = await market.book({ organizer, act, gigFields: { inDays: 2 } });
    await market.book({ organizer, act });
    assertHas(await agent.get(`/roster/${act.talentId}`), {
      upcomingCount: 2,
      payoutIsStuck: false,
    });

    await market.goTo(played.performanceAt, 3 * DAY);
    assertHas((await agent.get("/roster")).items[0], {
      upcomingCount: 1,
      earned: [{ currency: "USD", amount: 20_000 }],
      payoutIsStuck: true,
    });
  });
});

describe("an invitation", () => {
  it("shows the agency and the rate, is read however it is typed, and works once", async () => {
    const [agent, talent] = [await market.representative(), await market.talent()];
    const code = await invite(agent, 12.5);
    const sloppy = ` ${code.toLowerCase().replace("-", " ")} `;
    assertHas(await talent.get(`/roster/invites/${code.replace("-", "")}`), {
      kind: "invitation",
      agencyName: "Northside Agency",
      commissionPct: 12.5,
      talent: null,
      obstacle: null,
    });
    await assertRefused(agent.attempt.get(`/roster/${talent.talentId}`), 403);

    assertHas(await talent.post(acceptPath(sloppy)), {
      status: "active",
      talentId: talent.talentId,
      inviteCode: null,
    });
    await agent.patch(`/talent/${talent.talentId}`, { bio: "Soul and funk." });
    const other = await market.talent();
    await assertRefused(other.attempt.post(acceptPath(code)), 404, "code_not_valid");
  });

  it("ends when its maker revokes it, or after seven days", async () => {
    const [agent, talent] = [await market.representative(), await market.talent()];
    const [revoked, expiring] = [await invite(agent), await invite(agent)];
    const rival = await market.representative();
    await assertRefused(rival.attempt.delete(`/roster/invites/${revoked}`), 404);
    await agent.delete(`/roster/invites/${revoked}`);
    await assertRefused(talent.attempt.post(acceptPath(revoked)), 404);

    const { expiresAt } = await talent.get(`/roster/invites/${expiring}`);
    assert.equal(Math.round((new Date(expiresAt) - market.clock.now()) / DAY), 7);
    await market.goTo(expiresAt);
    await assertRefused(talent.attempt.post(acceptPath(expiring)), 404);
    assert.deepEqual((await agent.get("/roster")).items, []);
  });

  it("gives one act one agent, and one code one act, when they race", async () => {
    const [north, south] = [await market.representative(), await market.representative()];
    const [torn, first, second] = [
      await market.talent(),
      await market.talent(),
      await market.talent(),
    ];
    const codes = [await invite(north), await invite(south)];
    assert.deepEqual(
      await statusesOf(codes.map((code) => torn.attempt.post(acceptPath(code)))),
      [200, 409],
    );
    const shared = acceptPath(await invite(north));
    assert.deepEqual(
      await statusesOf([first, second].map((talent) => talent.attempt.post(shared))),
      [200, 404],
    );
  });

  it("cannot be guessed at: twenty wrong codes shut out even the right one", async () => {
    const [agent, guesser] = [await market.representative(), await market.talent()];
    for (let guess = 0; guess < 20; guess += 1)
      await assertRefused(guesser.attempt.get("/roster/invites/2222-2222"), 404);
    const path = acceptPath(await invite(agent));
    await assertRefused(guesser.attempt.post(path), 429);
    assert.equal((await (await market.talent()).post(path)).status, "active");
  });

  it("tells those who cannot use it why", async () => {
    const agent = await market.representative();
    const path = acceptPath(await invite(agent));
    await assertRefused(agent.attempt.post(path), 403, "code_for_talent");
    await assertRefused((await market.newcomer()).attempt.post(path), 409, "profile_first");
  });
});

describe("a claim code", () => {
  it("hands over the act with its history and link, and holds payouts for the new owner", async () => {
    const [organizer, agent] = [await market.organizer(), await market.representative()];
    const act = await market.managedAct(agent);
    const booking = await market.book({ organizer, act, gigFields: { inDays: 2 } });
    const performer = await market.newcomer();
    await performer.post(acceptPath(await claimCodeOf(act)));

    assertHas(await performer.get("/me"), { role: "talent", talentId: act.talentId });
    assertHas((await performer.get("/me/representation")).link, { commissionPct: 20 });
    await assertRefused(act.attempt.post(`/roster/${act.talentId}/claim-code`), 409);

    await market.goTo(booking.performanceAt, 3 * DAY);
    const payout = async () => (await performer.get(`/bookings/${booking.id}`)).payout;
    assert.equal((await payout()).status, "pending");
    const { proposed } = await performer.get("/me/payout-account");
    await performer.post(`/talent/${act.talentId}/payout-account/answer`, {
      accountId: proposed.id,
      approve: true,
    });
    await market.runJobs();
    assert.equal((await payout()).status, "paid");
  });

  it("is refused once replaced, at a rate other than the one shown, or to talent with an act", async () => {
    const act = await market.managedAct(await market.representative());
    const [replaced, code] = [await claimCodeOf(act), await claimCodeOf(act)];
    const [performer, talent] = [await market.newcomer(), await market.talent()];
    await assertRefused(performer.attempt.post(acceptPath(replaced)), 404);
    await assertRefused(talent.attempt.post(acceptPath(code)), 409, "already_has_act");

    await act.patch(`/roster/${act.talentId}`, { commissionPct: 50 });
    const asShown = performer.attempt.post(acceptPath(code), { commissionPct: 20 });
    await assertRefused(asShown, 409, "rate_changed");
    assert.equal((await performer.get("/me")).role, null);
  });

  it("never leaves an act both claimed and retired when a removal races it", async () => {
    const act = await market.managedAct(await market.representative(), {
      profile: { published: true },
    });
    const [code, performer] = [await claimCodeOf(act), await market.newcomer()];
    const [claim] = await Promise.all([
      performer.attempt.post(acceptPath(code)),
      act.delete(`/roster/${act.talentId}`),
    ]);
    if (claim.status === 200) assert.ok((await performer.get(`/talent/${act.talentId}`)).published);
    else assert.equal((await performer.get("/me")).role, null);
  });
});

describe("the commission of an act with an owner", () => {
  it("falls at once, and rises only to the rate that the owner approves", async () => {
    const [agent, talent] = [await market.representative(), await market.talent()];
    await talent.post(acceptPath(await invite(agent, 15)));
    const setRate = (commissionPct) => agent.patch(`/roster/${talent.talentId}`, { commissionPct });
    const answer = (commissionPct, approve) =>
      talent.attempt.post("/me/representation/rate", { commissionPct, approve });

    assertHas(await setRate(10), { commissionPct: 10, proposedCommissionPct: null });
    assertHas(await setRate(20), { commissionPct: 10, proposedCommissionPct: 20 });
    assertHas((await answer(20, false)).body.link, {
      commissionPct: 10,
      proposedCommissionPct: null,
    });

    await setRate(12.5);
    await setRate(30);
    await assertRefused(answer(12.5, true), 409, "rate_changed");
    assertHas((await answer(30, true)).body.link, { commissionPct: 30 });
    await assertRefused(
      agent.attempt.patch(`/roster/${talent.talentId}`, { commissionPct: 50.01 }),
      400,
    );
  });
});
