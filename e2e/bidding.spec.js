import {
  button,
  confirmWith,
  expect,
  expectAccessible,
  field,
  fill,
  tap,
  test,
  text,
  toast,
} from "./support/index.js";
import { regainNetwork } from "./support/traffic.js";

const ownBid = (page, words) =>
  page.getByTestId("own-bid").filter({ hasText: words, visible: true });

test("acceptance check 3: a second bid on one gig is refused", async ({ market, openAs }) => {
  const gig = await market.postGig(await market.organizer());
  const act = await market.talent();
  const page = await openAs(act, `/gig/${gig.id}`);
  await fill(page, { Amount: "900", Message: "Two sets of soul." });
  await expectAccessible(page);
  await tap(page, "Place bid");
  await expect(ownBid(page, "Bid of $900")).toContainText("Two sets of soul.");

  await tap(page, "Place bid");
  await expect(text(page, "You already have a pending bid")).toBeVisible();
  expect((await act.get("/bids")).items).toHaveLength(1);
});

test("acceptance check 4: bidding closes at the deadline, on an open screen too", async ({
  market,
  openAs,
}) => {
  const gig = await market.postGig(await market.organizer());
  await market.goTo(gig.bidDeadline, -90_000);
  const page = await openAs(await market.talent(), "/");
  await page.clock.install({ time: market.clock.now() });
  await page.goto(`/gig/${gig.id}`);
  await expect(button(page, "Place bid")).toBeEnabled();

  await market.goTo(gig.bidDeadline);
  await page.clock.fastForward(90_000);
  await expect(button(page, "Place bid")).toBeDisabled();
  await expect(text(page, "Bidding closed")).toBeVisible();
  await expect(field(page, "Amount")).toHaveCount(0);
});

test("a gig that changes while a bid is typed must be looked at again", async ({
  market,
  openAs,
}) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const gig = await market.postGig(organizer);
  const page = await openAs(act, `/gig/${gig.id}`);
  async function placeBid() {
    const answer = page.waitForResponse(`**/gigs/${gig.id}/bids`);
    await tap(page, "Place bid");
    return (await answer).status();
  }
  await fill(page, { Amount: "900" });

  await organizer.patch(`/gigs/${gig.id}`, { currency: "JPY" });
  await regainNetwork(page);
  await expect(text(page, "¥").first()).toBeVisible();
  expect(await placeBid()).toBe(409);
  await expect(text(page, "time, place or currency has changed")).toBeVisible();

  await expect(button(page, "Place bid")).toBeEnabled();
  await organizer.patch(`/gigs/${gig.id}`, { venueName: "The Old Mill" });
  expect(await placeBid()).toBe(409);
  await expect(text(page, "The Old Mill")).toBeVisible();

  expect(await placeBid()).toBe(200);
  expect((await act.get("/bids")).items).toMatchObject([{ amount: 900, currency: "JPY" }]);
});

test("a bid keeps to its limits, and is revised, withdrawn and placed again", async ({
  market,
  openAs,
}) => {
  const gig = await market.postGig(await market.organizer(), { budgetMax: 100_000 });
  const act = await market.talent();
  const page = await openAs(act, `/gig/${gig.id}`);
  for (const [Amount, problem] of [
    ["0", "Enter more than 0."],
    ["3000.01", "A bid can be at most $3,000"],
    ["abc", "Enter a number"],
  ]) {
    await fill(page, { Amount });
    await tap(page, "Place bid");
    await expect(text(page, problem)).toBeVisible();
  }
  await fill(page, { Amount: "3,000", Message: "We bring our own sound." });
  await page.context().setOffline(true);
  await tap(page, "Place bid");
  await expect(toast(page).filter({ hasText: "You're offline" })).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, "Place bid");

  await tap(page, "Revise");
  await fill(page.getByRole("dialog"), { Amount: "3000.01" });
  await tap(page, "Send revised bid");
  await expect(text(page.getByRole("dialog"), "A bid can be at most $3,000")).toBeVisible();
  await fill(page.getByRole("dialog"), { Amount: "950" });
  await tap(page, "Send revised bid");
  await expect(ownBid(page, "Bid of $950")).toBeVisible();

  await tap(page, "Withdraw");
  await confirmWith(page, "Withdraw");
  await tap(page, /Use the last message/);
  await expect(field(page, "Message")).toHaveValue("We bring our own sound.");
  await fill(page, { Amount: "800" });
  await tap(page, "Place bid");
  await expect(ownBid(page, "Bid of $800")).toBeVisible();
  expect((await act.get("/bids")).items).toMatchObject([
    { status: "pending", amount: 80_000 },
    { status: "withdrawn", amount: 95_000 },
  ]);
});

test("a representative bids for several acts, with an amount and a result for each", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const gig = await market.postGig(organizer, { budgetMax: 200_000, slots: 3 });
  const agent = await market.representative();
  const velvet = await market.managedAct(agent, { commissionPct: 15 });
  await market.managedAct(agent, { stageName: "Copper Brass", commissionPct: 20 });
  const booked = await market.managedAct(agent, { stageName: "DJ Meridian" });
  const { startAt, endAt, cityId, currency, venueName } = gig;
  const offer = await agent
    .patch(`/talent/${booked.talentId}`, { published: true })
    .then(({ id }) =>
      organizer.post("/offers", {
        talentId: id,
        gigId: gig.id,
        amount: 90_000,
        eventDate: startAt,
        expiresAt: startAt,
        details: "One set.",
        endAt,
        cityId,
        currency,
        venueName,
      }),
    );
  await agent.post(`/offers/${offer.id}/accept`, { amount: offer.amount });

  const page = await openAs(agent, `/gig/${gig.id}?talentId=${velvet.talentId}`);
  await fill(page, { Amount: "1,800" });
  await expect(text(page, "− $270")).toBeVisible();
  await expect(text(page, "$1,530")).toBeVisible();
  await tap(page, "Copper Brass", "checkbox");
  await tap(page, "DJ Meridian", "checkbox");
  await fill(page, { "Amount for Copper Brass": "2000", "Amount for DJ Meridian": "700" });
  await tap(page, "Place 3 bids");

  await expect(text(page, "2 of 3 bids placed")).toBeVisible();
  await expect(page.getByTestId("bid-result").filter({ hasText: "DJ Meridian" })).toContainText(
    "already has a slot",
  );
  expect((await organizer.get(`/gigs/${gig.id}/bids?sort=lowest`)).items).toMatchObject([
    { amount: 180_000, talent: { stageName: "Velvet Hour" } },
    { amount: 200_000, talent: { stageName: "Copper Brass" } },
  ]);
});

test("My Bids shows how each bid was answered", async ({ market, openAs }) => {
  const [organizer, act, rival] = [
    await market.organizer(),
    await market.talent(),
    await market.talent(),
  ];
  const answers = {
    "The organizer has seen it.": (gig) => organizer.get(`/gigs/${gig.id}/bids`),
    "Accepted, and now a booking.": (gig, { id, amount }) =>
      organizer.post(`/bids/${id}/accept`, { amount }),
    "Declined: “We need a trio”": (gig, { id }) =>
      organizer.post(`/bids/${id}/decline`, { note: "We need a trio" }),
    "The last slot went to another act.": (gig) =>
      market.book({ gig, organizer, act: rival, to: "draft" }),
    "The gig was cancelled.": (gig) => organizer.post(`/gigs/${gig.id}/cancel`),
  };
  const page = await openAs(act, "/inbox?tab=bids");
  await expect(text(page, "No bids yet")).toBeVisible();

  for (const [index, [sentence, answer]] of Object.entries(answers).entries()) {
    const gig = await market.postGig(organizer, { title: `Party ${index}` });
    const bid = await market.bid(act, gig);
    await expect(ownBid(page, gig.title)).toContainText("has not seen it yet");
    await answer(gig, bid);
    await expect(ownBid(page, gig.title)).toContainText(sentence);
  }
  await expectAccessible(page);
});
