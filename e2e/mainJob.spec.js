import { addDays, toVenueTime } from "@talent-booking/domain/time";
import { auditLedger } from "../server/src/payments/audit.js";
import { part, sheet, signAs } from "./support/bookings.js";
import {
  chooseCity,
  confirmWith,
  expect,
  fill,
  fillMoment,
  tap,
  test,
  text,
} from "./support/index.js";

async function createAccount(page, name, role) {
  const email = `${role}@example.com`;
  await tap(page, "Create account");
  await fill(page, { "Your name": name, "E-mail": email, Password: "first night nerves" });
  await tap(page, "Create account");
  await tap(page, new RegExp(`^${role}`), "radio");
  await tap(page, "Continue");
}

test("new users take a gig from posting to payout through the screens alone", async ({
  market,
  openAs,
}) => {
  test.slow();
  const [organizer, act] = [await openAs(null), await openAs(null)];
  const today = toVenueTime(market.clock.now(), "America/Chicago").date;

  await test.step("an organizer signs up and posts a gig", async () => {
    await createAccount(organizer, "Maya Chen", "Organizer");
    await fill(organizer, { "Organization name": "Harbor Foundation" });
    await chooseCity(organizer, "Austin");
    await tap(organizer, "Continue");
    await tap(organizer, "Fill in");
    await tap(organizer, "Save card");

    await tap(organizer, "Post a gig");
    await tap(organizer, "Band", "radio");
    await fill(organizer, {
      Title: "Harbor Gala",
      Description: "Two sets after dinner.",
      Venue: "Pier Hall",
      Date: addDays(today, 10),
      "Start time": "19:00",
      "End time": "23:00",
      From: "1,500",
      "Up to": "2,200",
    });
    await fillMoment(organizer, "Bid deadline", { date: addDays(today, 5), time: "12:00" });
    await tap(organizer, "Publish gig");
    await expect(text(organizer, "No bids are waiting")).toBeVisible();
  });

  await test.step("an act signs up, finds the gig and bids", async () => {
    await createAccount(act, "Ada Okafor", "Talent");
    await fill(act, { "Stage name": "Copper Brass", "Travel radius": 50 });
    await chooseCity(act, "Round Rock", "Home city");
    await tap(act, "Band", "checkbox");
    await tap(act, "Continue");
    await tap(act, "Fill in");
    await tap(act, "Save account");

    await tap(act, "Find gigs");
    await tap(act, /Harbor Gala.*Pier Hall/);
    await fill(act, { Amount: "1,800", Message: "Nine players, own backline." });
    await tap(act, "Place bid");
    await expect(text(organizer, "Nine players, own backline.")).toBeVisible();
  });

  await test.step("the organizer accepts, and both sign", async () => {
    await tap(organizer, /^Accept/);
    await confirmWith(organizer, "Accept bid");
    await tap(organizer, "Review contract");
    await tap(organizer, "Send for signing");
    await signAs(organizer, "Maya Chen");

    await tap(act, "Back");
    await tap(act, "Home", "tab");
    await tap(act, /Sign contract, version 1/);
    await signAs(act, "Ada Okafor");
  });

  await test.step("the organizer pays", async () => {
    await tap(organizer, "Pay $1,890");
    await tap(sheet(organizer), "Pay $1,890");
    await expect(text(act, "Confirmed and paid for")).toBeVisible();
  });

  await test.step("after the event the organizer confirms, and the act is paid", async () => {
    await market.goTo(`${addDays(today, 11)}T15:00Z`);
    for (const page of [organizer, act]) {
      await page.clock.setSystemTime(market.clock.now());
      await page.goto("/");
    }
    await tap(organizer, /Confirm performance/);
    await tap(sheet(organizer), "Release the fee");

    await tap(act, /Paid out \$1,800/i);
    await expect(part(act, "payout-card")).toContainText(/Harbor Gala.*Paid.*Net\$1,800/);
    await expect(text(organizer, "Copper Brass has been paid.")).toBeVisible();
  });

  expect(await auditLedger(market.ctx)).toEqual([]);
});
