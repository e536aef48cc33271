import { represent } from "../server/src/demo/representation.js";
import { TEST_NUMBERS } from "../server/test/support/marketplace.js";
import { newBooking, part, sheet } from "./support/bookings.js";
import {
  button,
  confirmWith,
  expect,
  expectAccessible,
  fill,
  fromDrawer,
  tap,
  test,
  text,
} from "./support/index.js";

async function saveAccount(page) {
  await fill(sheet(page), { "Account number": TEST_NUMBERS.account });
  await tap(sheet(page), "Save account");
}

test("acceptance check 7: paying with a good card confirms the booking and pays the invoice", async ({
  market,
  openAs,
}) => {
  const { organizer, act, booking, path } = await newBooking(market, { to: "awaiting_payment" });
  const actPage = await openAs(act, path);
  await expect(text(actPage, "Waiting for Lakeside Events to pay")).toBeVisible();
  await expect(button(actPage, "Pay $1,050")).toBeHidden();

  const page = await openAs(organizer, path);
  await expect(part(page, "invoice")).toContainText(/INV-0001Open/);
  await expectAccessible(page);
  await tap(page, "Pay $1,050");
  await expect(sheet(page)).toContainText(/\$1,000.*\$50.*\$1,050.*Test payments/);
  await expectAccessible(page);
  await tap(sheet(page), "Pay $1,050");

  for (const side of [page, actPage]) {
    await expect(text(side, "Confirmed and paid for")).toBeVisible();
    await expect(part(side, "invoice")).toContainText(/INV-0001Paid/);
  }
  expect((await act.get(`/bookings/${booking.id}`)).status).toBe("confirmed");
});

test("acceptance check 8: a declined card leaves the booking awaiting payment, with a toast", async ({
  market,
  openAs,
}) => {
  const { organizer, booking } = await newBooking(market, {
    to: "awaiting_payment",
    organizer: { card: TEST_NUMBERS.declinedCard },
  });
  const page = await openAs(organizer);
  await tap(page, /Pay \$1,050 to confirm/);
  await tap(sheet(page), "Pay $1,050");
  await expect(page.getByRole("alert")).toContainText("Your card was declined");
  await expect(button(sheet(page), "Try again · $1,050")).toBeEnabled();
  expect((await organizer.get(`/bookings/${booking.id}`)).status).toBe("awaiting_payment");

  await tap(sheet(page), "Another card", "radio");
  await fill(sheet(page), { "Card number": TEST_NUMBERS.card });
  await tap(sheet(page), "Pay $1,050");
  await expect(part(page, "invoice")).toContainText(/INV-0001Paid.*ending in 4242/);
});

test("a charge with no answer shows as in progress, then confirms by itself", async ({
  market,
  openAs,
}) => {
  const { organizer, path } = await newBooking(market, { to: "awaiting_payment" });
  const { gateway } = market.ctx;
  const { charge } = gateway;
  gateway.charge = () => Promise.reject(new Error("no answer"));

  const page = await openAs(organizer, `${path}?do=pay`);
  await tap(sheet(page), "Pay $1,050");
  await expect(text(page, "Payment in progress")).toBeVisible();
  await expect(button(page, "Pay $1,050")).toBeHidden();

  gateway.charge = charge;
  await market.goTo(market.clock.now(), 60_000);
  await expect(text(page, "Confirmed and paid for")).toBeVisible();
});

test("paying offline says so and charges nothing", async ({ market, openAs }) => {
  const { organizer, booking, path } = await newBooking(market, { to: "awaiting_payment" });
  const page = await openAs(organizer, `${path}?do=pay`);
  await expect(sheet(page)).toContainText("Card ending in 4242");
  await page.context().setOffline(true);
  await tap(sheet(page), "Pay $1,050");
  await expect(page.getByRole("alert").filter({ hasText: "You're offline" })).toBeVisible();
  expect((await organizer.get(`/bookings/${booking.id}`)).status).toBe("awaiting_payment");
});

test("a failed payout prompts the fix, and is then paid", async ({ market, openAs }) => {
  const { organizer, act, booking, path } = await newBooking(market, {
    act: { account: TEST_NUMBERS.failingAccount },
  });
  await market.goTo(booking.endAt);
  const organizerPage = await openAs(organizer);
  await tap(organizerPage, /Confirm performance/);
  await tap(sheet(organizerPage), "Release the fee");

  const page = await openAs(act, path);
  await expect(text(page, "The payout of $1,000 failed")).toBeVisible();
  await expect(part(page, "payout")).toContainText("Failed");
  const accountsPage = await openAs(act, "/payments?tab=accounts");
  await expect(text(accountsPage, "A payout to this account failed")).toBeVisible();
  await tap(page, "Fix");
  await saveAccount(page);
  await expect(part(page, "payout")).toContainText(/Paid.*You take home\$1,000/);
  await expect(text(accountsPage, "Payouts go here")).toBeVisible();

  await expect(text(organizerPage, "Velvet Hour has been paid.")).toBeVisible();
  await tap(organizerPage, "Book again");
  await expect(organizerPage).toHaveURL(
    `/offer/new?talentId=${act.talentId}&bookingId=${booking.id}`,
  );
});

test("a representative adds the missing accounts from Home, and sees gross, commission and net", async ({
  market,
  openAs,
}) => {
  const [organizer, agency] = [
    await market.organizer(),
    await market.representative({ account: null }),
  ];
  const act = await market.managedAct(agency, { account: null });
  const booking = await market.book({ organizer, act });
  await market.goTo(booking.completesAt);

  const page = await openAs(agency, `/booking/${booking.id}`);
  await expect(text(page, "The payout of $800 is waiting")).toBeVisible();
  await expect(text(page, "Your commission of $200 is waiting")).toBeVisible();
  await tap(page, "Back");
  for (const need of [/Add a payout account.*\$800 waiting/, /Add a commission account.*\$200/]) {
    await tap(page, need);
    await saveAccount(page);
    await expect(sheet(page)).toBeHidden();
    await tap(page, "Back");
  }
  await expect(part(page, "need")).toHaveCount(0);
  await expect(part(page, "tile-paidOut")).toContainText("$800");

  await fromDrawer(page, "Payments");
  await expect(part(page, "payout-card")).toContainText(
    /Velvet Hour.*Paid.*Gross\$1,000Commission\$200Net\$800/,
  );
  await expectAccessible(page);
});

test("an owner approves the payout account that their representative proposed", async ({
  market,
  openAs,
}) => {
  const [owner, agency] = [await market.talent({ account: null }), await market.representative()];
  await represent(agency, owner, 10);
  const agentPage = await openAs(agency, `/payments?tab=accounts&fix=${owner.talentId}`);
  await saveAccount(agentPage);
  await expect(text(agentPage, "Proposed: account ending in 6789")).toBeVisible();
  await expect(button(agentPage, "Approve")).toBeHidden();

  const page = await openAs(owner);
  await tap(page, /Approve payout account/);
  await tap(page, "Approve");
  await confirmWith(page, "Approve");
  await expect(text(page, /^Account ending in 6789/)).toBeVisible();
  await expect(text(agentPage, "Proposed")).toBeHidden();
});

test("an account that is swapped while its owner decides is not approved", async ({
  market,
  openAs,
}) => {
  const [owner, agency] = [await market.talent({ account: null }), await market.representative()];
  await represent(agency, owner, 10);
  const account = `/talent/${owner.talentId}/payout-account`;
  await agency.put(account, { accountNumber: TEST_NUMBERS.account });
  const page = await openAs(owner, "/payments?tab=accounts");
  await tap(page, "Approve");

  await agency.put(account, { accountNumber: TEST_NUMBERS.failingAccount });
  await expect(text(page, "Proposed: account ending in 1116")).toBeVisible();
  await expect(page.getByRole("alertdialog")).toContainText("ending in 6789");
  await confirmWith(page, "Approve");
  await expect(text(page, "That is no longer the account waiting for your answer.")).toBeVisible();
  expect((await owner.get(account)).proposed.last4).toBe("1116");
});

test("an organizer finds their invoices, and adds and removes cards", async ({
  market,
  openAs,
}) => {
  const { organizer } = await newBooking(market);
  const page = await openAs(organizer, "/payments");
  await expect(part(page, "invoice-card")).toContainText(/INV-0001.*\$1,050Paid/);

  await tap(page, "Cards", "tab");
  await tap(page, "Add a card");
  await fill(sheet(page), { "Card number": TEST_NUMBERS.declinedCard });
  await tap(sheet(page), "Save card");
  await tap(page, "Remove the card ending in 4242");
  await confirmWith(page, "Remove");
  await expect(text(page, /^Card ending in 4242/)).toBeHidden();
  expect((await organizer.get("/me/cards")).items).toMatchObject([{ last4: "0002" }]);
});

test("no card number is asked for until it is known whether payments are a test", async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.organizer({ card: null }), "/");
  await page.route("**/api/config", (route) => route.fulfill({ status: 503, json: {} }));
  await page.goto("/payments?tab=cards");
  await tap(page, "Add a card");
  await expect(sheet(page)).toContainText("This didn't load");
  await expect(sheet(page).getByRole("textbox")).toHaveCount(0);
  await page.unroute("**/api/config");
  await tap(sheet(page), "Try again");
  await expect(sheet(page)).toContainText(/Test payments.*Card number/s);
});
