import { HOUR } from "@talent-booking/domain/time";
import { offersOf } from "../server/src/demo/offers.js";
import { newBooking, part } from "./support/bookings.js";
import { button, expect, expectAccessible, tap, test, text } from "./support/index.js";

test("Home tells a new user of each role what to do first", async ({ market, openAs }) => {
  const firstSteps = [
    [await market.talent({ account: null }), /Publish your profile/, "Find gigs"],
    [await market.representative(), /Add your first act/, "Add talent"],
    [await market.organizer(), /Post your first gig/, "Post a gig"],
    [await market.organizer({ card: null }), /Save a card/, "Post a gig"],
  ];
  for (const [person, step, action] of firstSteps) {
    const page = await openAs(person);
    await expect(button(page, step)).toBeVisible();
    await expect(button(page, action)).toBeVisible();
    await expectAccessible(page);
  }
});

test("Needs you ranks what waits, grows live, and lists the rest", async ({ market, openAs }) => {
  const [organizer, agency] = [await market.organizer(), await market.representative()];
  const act = await market.managedAct(agency, { profile: { published: true } });
  for (const inDays of [10, 20, 30])
    await market.book({ organizer, act, to: "awaiting_signatures", gigFields: { inDays } });
  const page = await openAs(agency);
  await expect(part(page, "need")).toHaveCount(3);

  const offer = await offersOf(market).sendOffer(organizer, act, {
    amount: 240_000,
    expiresAt: new Date(+market.clock.now() + 5.5 * HOUR),
  });
  await expect(part(page, "need").first()).toContainText(
    /Answer offer, \$2,400Velvet Hour.*5 h left/,
  );
  await expect(part(page, "tile-offers")).toContainText("1");

  await tap(page, "See all 4");
  await expect(part(page, "need")).toHaveCount(4);
  await part(page, "need").first().click();
  await expect(page).toHaveURL(`/offer/${offer.id}`);
});

test("the bell lists notifications, and each opens its subject and is then read", async ({
  market,
  openAs,
}) => {
  const { organizer, act, booking, path } = await newBooking(market, { to: "draft" });
  await market.runJobs();
  await act.post("/notifications/read", {});
  await market.sign(organizer, await organizer.post(`/bookings/${booking.id}/send`));
  const page = await openAs(act);
  await tap(page, "Notifications, 2 unread");
  await expect(part(page, "notification").getByRole("img", { name: "Unread" })).toHaveCount(2);
  await expectAccessible(page);

  await tap(page, /^Contract ready to sign/);
  await expect(page).toHaveURL(path);
  await tap(page, "Back");
  await expect(text(page, "1 unread")).toBeVisible();
  await tap(page, "Mark all as read");
  await expect(text(page, "Nothing unread")).toBeVisible();
  expect((await act.get("/me/badges")).notifications).toBe(0);
});
