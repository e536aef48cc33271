import { HOUR } from "@talent-booking/domain/time";
import {
  button,
  confirmWith,
  expect,
  expectAccessible,
  fill,
  tap,
  test,
  text,
  toast,
} from "./support/index.js";

const PUBLISHED = { profile: { published: true } };

/** A $2,400 offer, open on the organizer's device and on the act's. */
async function openOffer({ market, openAs }, act) {
  const organizer = await market.organizer();
  const offer = await market.sendOffer(organizer, act, { title: "Harbor Gala", amount: 240_000 });
  const path = `/offer/${offer.id}`;
  const [buyer, seller] = [await openAs(organizer, path), await openAs(act, path)];
  await expect(text(buyer, /^Their turn · expires in/)).toBeVisible();
  await expect(text(seller, /^Your turn · expires in/)).toBeVisible();
  return { organizer, offer, buyer, seller };
}

async function counterWith(page, amount) {
  await tap(page, "Counter");
  await fill(page, { "Your amount": amount, Note: "Includes travel" });
  await tap(page, "Send counter");
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("the act accepts after a warning of the overlap, and both reach the draft booking", async ({
  market,
  openAs,
}) => {
  const act = await market.talent(PUBLISHED);
  await market.book({ organizer: await market.organizer(), act });
  const { offer, buyer, seller } = await openOffer({ market, openAs }, act);
  await expectAccessible(seller);
  await tap(seller, "Accept $2,400");
  await expect(seller.getByRole("alertdialog")).toContainText("another confirmed booking");
  await confirmWith(seller, "Accept");
  await expect(seller).toHaveURL(/\/booking\//);

  await expect(text(buyer, "Accepted at $2,400")).toBeVisible();
  await tap(buyer, "Open booking");
  await expect(buyer).toHaveURL(seller.url());
  const booking = await act.get(`/bookings/${seller.url().split("/").at(-1)}`);
  expect(booking).toMatchObject({ status: "draft", fee: 240_000, threadId: offer.threadId });
});

test("the act declines with a reason, and the organizer sends again", async ({
  market,
  openAs,
}) => {
  const { buyer, seller } = await openOffer({ market, openAs }, await market.talent(PUBLISHED));
  await tap(seller, "Decline");
  await tap(seller, "The fee is too low");
  await tap(seller, "Decline offer");
  await expect(text(buyer, /^Velvet Hour declined$/)).toBeVisible();
  await expect(text(buyer, /^The fee is too low$/)).toBeVisible();

  await seller.goto("/inbox");
  await tap(buyer, "Send again");
  await fill(buyer, { Amount: "2,800" });
  await tap(buyer, "Send offer");
  const rows = seller.getByTestId("offer-card");
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: "Your turn" })).toContainText(/Harbor Gala.*\$2,800/);
  await expect(rows.filter({ hasText: "Declined" })).toContainText("$2,400");
});

test("a representative counters, seeing the take-home, and the organizer accepts", async ({
  market,
  openAs,
}) => {
  const act = await market.managedAct(await market.representative(), {
    commissionPct: 15,
    ...PUBLISHED,
  });
  const { organizer, buyer, seller } = await openOffer({ market, openAs }, act);
  await tap(seller, "Counter");
  await fill(seller, { "Your amount": "2,900", Note: "Includes travel" });
  await expect(seller.getByRole("dialog")).toContainText(
    "Above their offer+ $500Commission, 15%− $435Velvet Hour takes home$2,465",
  );
  await tap(seller, "Send counter");
  await expect(text(seller, /^Their turn/)).toBeVisible();
  await expect(button(seller, "Counter")).toBeHidden();

  await expect(text(buyer, "Includes travel")).toBeVisible();
  await expect(button(buyer, "Counter")).toBeHidden();
  await tap(buyer, "Accept $2,900");
  await expect(buyer.getByRole("alertdialog")).toContainText("$3,045");
  await confirmWith(buyer, "Accept");
  await expect(text(seller, "Accepted at $2,900")).toBeVisible();
  expect((await organizer.get("/bookings")).items).toMatchObject([{ fee: 290_000 }]);
});

test("a second counter is refused in plain words, and the organizer declines the first", async ({
  market,
  openAs,
}) => {
  const act = await market.talent(PUBLISHED);
  const { offer, buyer, seller } = await openOffer({ market, openAs }, act);
  const otherDevice = await openAs(act, `/offer/${offer.id}`);
  await tap(otherDevice, "Counter");
  await fill(otherDevice, { "Your amount": "3,500" });
  await counterWith(seller, "3,000");
  await tap(otherDevice, "Send counter");
  await expect(toast(otherDevice)).toContainText("Only one counter is allowed");

  await tap(buyer, "Decline");
  await tap(buyer, "Decline counter");
  await expect(text(seller, "Lakeside Events declined the counter")).toBeVisible();
  await seller.goto("/inbox?tab=counters");
  await expect(seller.getByTestId("offer-card")).toContainText(/Declined.*\$3,000/);
});

test("the organizer withdraws, and the act's open screen loses its buttons", async ({
  market,
  openAs,
}) => {
  const { buyer, seller } = await openOffer({ market, openAs }, await market.talent(PUBLISHED));
  await tap(buyer, "Withdraw offer");
  await confirmWith(buyer, "Withdraw");
  await expect(text(seller, "Lakeside Events withdrew the offer")).toBeVisible();
  await expect(button(seller, /^Accept/)).toBeHidden();
  await expect(button(buyer, "Send again")).toBeVisible();
});

test("an offer is reminded of, then expires on both open screens", async ({ market, openAs }) => {
  const act = await market.talent(PUBLISHED);
  const organizer = await market.organizer();
  const offer = await market.sendOffer(organizer, act);
  await market.goTo(offer.expiresAt, -HOUR / 12);
  const seller = await openAs(act, "/inbox");
  const buyer = await openAs(organizer, `/offer/${offer.id}`);
  await expect(seller.getByTestId("offer-card")).toContainText(/Your turn\d min left/);
  await expect(text(buyer, /expires in \d minutes/)).toBeVisible();
  expect((await act.get("/notifications")).items[0].title).toMatch(/expires soon$/);

  await market.goTo(offer.expiresAt);
  await expect(seller.getByTestId("offer-card")).toContainText("Expired");
  await expect(text(buyer, "This offer expired")).toBeVisible();
  await expect(button(buyer, "Send again")).toBeVisible();
});

test("a representative's inbox names each act, and follows the chosen one", async ({
  market,
  openAs,
}) => {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  for (const stageName of ["Velvet Hour", "Copper Brass"])
    await market.sendOffer(organizer, await market.managedAct(agent, { stageName, ...PUBLISHED }));
  const page = await openAs(agent, "/inbox");
  const rows = page.getByTestId("offer-card");
  await expect(rows).toContainText(["Velvet Hour · from", "Copper Brass · from"]);
  await expectAccessible(page);

  await tap(page, "Open menu");
  await page.getByRole("navigation", { name: "Menu" }).getByText("Copper Brass").click();
  await expect(rows).toHaveText([/Copper Brass/]);
  await expect(page.getByRole("tab", { name: "Offers 1" })).toBeVisible();
});
