import {
  confirmWith,
  expect,
  expectAccessible,
  fill,
  fromMenu,
  tap,
  test,
  text,
} from "./support/index.js";

const bidCards = (page) => page.getByTestId("received-bid").filter({ visible: true });
const bidOf = (page, name) => bidCards(page).filter({ hasText: name });

/** Rows are recycled, so their order on screen is not their order in the document. */
const topBid = (page) =>
  bidCards(page).evaluateAll(
    (cards) =>
      cards.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)[0]
        ?.textContent,
  );

test("acceptance check 5: accepting a bid makes a draft booking and a chat for both", async ({
  market,
  openAs,
}) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const gig = await market.postGig(organizer);
  await market.bid(act, gig, 90_000);
  const actPage = await openAs(act, `/gig/${gig.id}`);
  const organizerPage = await openAs(organizer, `/gig/${gig.id}`);

  await tap(organizerPage, "Accept");
  await expect(organizerPage.getByRole("alertdialog")).toContainText("Total$945");
  await confirmWith(organizerPage, "Accept bid");
  await tap(actPage, "Open booking");

  const [booking] = (await act.get("/bookings")).items;
  expect(booking).toMatchObject({ status: "draft", fee: 90_000 });
  for (const page of [organizerPage, actPage]) {
    await expect(page).toHaveURL(`/booking/${booking.id}`);
    await expect(text(page, /contract/i)).toBeVisible();
    await page.goto("/chat");
    await tap(page, new RegExp(gig.title));
    await expect(page).toHaveURL(`/thread/${booking.threadId}`);
  }
});

test("a three-slot lineup is sorted, shortlisted, filled and reopened", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const gig = await market.postGig(organizer, { slots: 3 });
  const acts = {};
  for (const [stageName, amount, city] of [
    ["Velvet Hour", 100_000, "Austin"],
    ["Copper Brass", 120_000, "San Marcos"],
    ["Low Tide", 60_000, "Round Rock"],
    ["Juniper Lane", 80_000, "Round Rock"],
    ["Sol Navarro", 90_000, "San Marcos"],
  ]) {
    acts[stageName] = await market.talent({ stageName, city });
    await market.bid(acts[stageName], gig, amount);
  }
  await market.book({ organizer: await market.organizer(), act: acts["Velvet Hour"] });
  const lastBidOf = async (name) => (await acts[name].get(`/gigs/${gig.id}/bids`)).items[0];

  const page = await openAs(organizer, `/gig/${gig.id}`, {
    viewport: { width: 390, height: 1500 },
  });
  await expect.poll(() => topBid(page)).toContain("Velvet Hour");
  await expect(bidOf(page, "Copper Brass")).toContainText("$200 over budget");
  await expectAccessible(page);
  await tap(page, "Lowest bid", "radio");
  await expect.poll(() => topBid(page)).toContain("Low Tide");

  await tap(bidOf(page, "Sol Navarro"), "Decline");
  await fill(page, { "Note (optional)": "We need a full band" });
  await tap(page, "Decline bid");
  await expect(bidOf(page, "Sol Navarro")).toHaveCount(0);
  expect(await lastBidOf("Sol Navarro")).toMatchObject({
    status: "declined",
    note: "We need a full band",
  });

  const chosen = {
    "Low Tide": "Total$630",
    "Velvet Hour": "another confirmed booking",
    "Copper Brass": "the other bid is declined",
  };
  for (const name of Object.keys(chosen)) await tap(page, `Shortlist ${name}`);
  await tap(page, "Shortlist 3", "tab");
  await expect(bidCards(page)).toHaveCount(3);
  for (const [name, warning] of Object.entries(chosen)) {
    await tap(bidOf(page, name), "Accept");
    await expect(page.getByRole("alertdialog")).toContainText(warning);
    await confirmWith(page, "Accept bid");
    await expect(bidOf(page, name)).toHaveCount(0);
  }

  await expect(page.getByTestId("slot")).toHaveCount(3);
  await expect(page.getByTestId("slots")).toContainText(/3 of 3.*\$2,940/);
  expect(await lastBidOf("Juniper Lane")).toMatchObject({
    status: "declined",
    endReason: "filled",
  });

  await acts["Low Tide"].post(`/bookings/${(await lastBidOf("Low Tide")).bookingId}/cancel`, {
    refund: 0,
  });
  await expect(page.getByTestId("slots")).toContainText("2 of 3");
  await fromMenu(page, "Reopen bidding");
  await tap(page.getByRole("dialog"), "Reopen bidding");
  await expect(text(page, "Bidding closes in")).toBeVisible();
  expect((await acts["Juniper Lane"].get("/notifications")).items[0].title).toContain(
    "is open again",
  );
});
