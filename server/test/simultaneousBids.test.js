import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { findActiveUser } from "../src/accounts/users.js";
import { placeBid } from "../src/bids/placing.js";
import { contextFor } from "../src/platform/context.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const organizer = await market.organizer();
const solo = await market.talent({ stageName: "Solo" });
const duo = await market.talent({ stageName: "Duo" });
const north = await market.representative();
const south = await market.representative();
const trio = await market.managedAct(north, { stageName: "Trio" });
const choir = await market.managedAct(south, { stageName: "Choir" });

const describeBid = ({ talent, gig }) => `${talent.stageName} at ${gig.title}`;

/** Rows of who asks, for which act, on which gig, and what they should hear. */
async function crowd() {
  const fair = await market.postGig(organizer, { title: "Fair" });
  const gala = await market.postGig(organizer, { title: "Gala" });
  return [
    [solo, solo, { id: randomUUID() }, "not_found"],
    [solo, solo, fair, "Solo at Fair"],
    [duo, solo, gala, "not_your_act"],
    [solo, duo, fair, "not_your_act"],
    [duo, duo, gala, "Duo at Gala"],
    [north, { talentId: randomUUID() }, fair, "not_found"],
    [north, trio, fair, "Trio at Fair"],
    [south, trio, gala, "not_your_act"],
    [north, choir, fair, "not_your_act"],
    [south, choir, gala, "Choir at Gala"],
    [south, solo, gala, "not_your_act"],
  ];
}

const expectedOf = (rows) => rows.map((row) => row.at(-1));

test("bids that share one read are each judged for their own bidder", async () => {
  const rows = await crowd();
  const users = await Promise.all(rows.map(([{ id }]) => findActiveUser(market.ctx, id)));
  // Calls made in one tick are sure to share a read; requests only may.
  const outcomes = rows.map(([, { talentId }, gig], place) =>
    placeBid(contextFor(market.ctx, users[place]), gig.id, {
      talentId,
      amount: 90_000,
      message: "",
    }).then(describeBid, ({ code }) => code),
  );
  assert.deepEqual(await Promise.all(outcomes), expectedOf(rows));
});

async function outcomeOf([bidder, { talentId }, gig]) {
  const { body } = await bidder.attempt.post(`/gigs/${gig.id}/bids`, { talentId, amount: 90_000 });
  return body.error?.code ?? describeBid(body);
}

test("requests made together each get their own answer", async () => {
  const rows = await crowd();
  assert.deepEqual(await Promise.all(rows.map(outcomeOf)), expectedOf(rows));
});

test("one act bidding three times at once places one bid", async () => {
  const gig = await market.postGig(organizer, { title: "Fair" });
  const outcomes = await Promise.all(Array(3).fill([solo, solo, gig]).map(outcomeOf));
  assert.deepEqual(outcomes.sort(), ["Solo at Fair", "already_bid", "already_bid"]);
  assert.equal((await organizer.get(`/gigs/${gig.id}/bids`)).items.length, 1);
});
