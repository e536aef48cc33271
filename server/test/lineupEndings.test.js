import assert from "node:assert/strict";
import { test } from "node:test";
import { assertHas } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const PUBLISHED = { profile: { published: true } };

test("rivals hear that a gig has filled, but not which agency filled it", async () => {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const winner = await market.managedAct(agent, PUBLISHED);
  const [bidder, invited] = [await market.talent(), await market.talent(PUBLISHED)];
  const gig = await market.postGig(organizer);
  await market.bid(bidder, gig);
  await market.sendOffer(organizer, invited, { gig });
  const { id, amount } = await market.sendOffer(organizer, winner, { gig });

  await agent.post(`/offers/${id}/accept`, { amount });

  for (const [rival, kind] of [
    [bidder, "bids.filled"],
    [invited, "offers.filled"],
  ]) {
    assert.equal((await rival.get("/notifications")).items[0].kind, kind);
    assert.deepEqual((await rival.get(`/talent/${rival.talentId}/activity`)).items, []);
  }
  const [latest] = (await agent.get(`/talent/${winner.talentId}/activity`)).items;
  assertHas(latest, { kind: "offers.accepted", actorUserId: agent.id });
});

test("a booking that support paid out early does not keep its organizer from leaving", async () => {
  const [organizer, staff] = [await market.organizer(), await market.staff()];
  const [act, bidder] = [await market.talent(), await market.talent()];
  const gig = await market.postGig(organizer, { slots: 2 });
  const booking = await market.book({ organizer, act, gig });
  const bid = await market.bid(bidder, gig);
  await staff.post(`/admin/bookings/${booking.id}/dispute`, { reason: "The venue flooded." });
  await staff.post(`/admin/bookings/${booking.id}/resolve`, { award: 30_000, reason: "Costs." });
  await market.runJobs();

  await organizer.delete("/me");

  assertHas(await bidder.get(`/gigs/${gig.id}`), { status: "cancelled" });
  assertHas(await bidder.get(`/bids/${bid.id}`), { status: "expired", endReason: "gig_cancelled" });
  assertHas(await act.get(`/bookings/${booking.id}`), { status: "paid_out" });
});
