import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { HOUR } from "@talent-booking/domain/time";
import { auditLedger } from "../src/payments/audit.js";
import { assertHas } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();

test("a gig is posted, bid on, signed, paid, performed and paid out", async () => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const gig = await market.postGig(organizer);
  const heard = once(await market.connect(organizer), "notification");
  const bid = await market.bid(act, gig, 90_000, "We know the venue.");
  assert.equal((await heard)[0].title, "Velvet Hour bid $900");

  const {
    items: [shown],
  } = await organizer.get(`/gigs/${gig.id}/bids`);
  assertHas(shown, { id: bid.id, amount: 90_000, actions: ["accept", "decline", "shortlist"] });
  const draft = await organizer.post(`/bids/${bid.id}/accept`, { amount: 90_000 });
  assertHas(await act.get(`/bookings/${draft.id}`), {
    status: "draft",
    fee: 90_000,
    threadId: draft.threadId,
  });
  assertHas(await act.get(`/gigs/${gig.id}`), { status: "filled", slotsFilled: 1 });

  const paid = await market.advance(draft, { organizer, act });
  assertHas(paid.invoice, {
    number: "INV-0001",
    status: "paid",
    amount: 90_000,
    platformFee: 4500,
  });

  await market.goTo(gig.startAt, HOUR);
  assert.equal(
    (await organizer.post(`/bookings/${draft.id}/confirm-performed`)).status,
    "performed",
  );
  await market.runJobs();

  const done = await act.get(`/bookings/${draft.id}`);
  assertHas(done.payout, { status: "paid", gross: 90_000, commission: 0, net: 90_000 });
  assert.deepEqual(
    done.timeline.map(({ action }) => action),
    ["accept-bid", "send", "sign", "sign", "invoice", "secure", "confirm-performed", "pay-out"],
  );
  assert.deepEqual(
    (await act.get("/bookings?group=upcoming&q=lakeside velvet")).items.map(({ status }) => status),
    ["paid_out"],
  );
  assert.deepEqual(await auditLedger(market.ctx), []);
});

test("the OpenAPI document describes the routes from their schemas", async () => {
  const { paths } = await market.signedOut.get("/openapi.json");
  const { requestBody, responses } = paths["/api/gigs/{id}/bids"].post;
  assert.deepEqual(requestBody.content["application/json"].schema.required, ["amount"]);
  assert.equal(
    responses[200].content["application/json"].schema.properties.createdAt.format,
    "date-time",
  );
});
