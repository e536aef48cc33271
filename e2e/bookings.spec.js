import { MINUTE } from "@talent-booking/domain/time";
import { newBooking, part, sheet } from "./support/bookings.js";
import {
  button,
  expect,
  expectAccessible,
  fill,
  fromMenu,
  tap,
  test,
  text,
} from "./support/index.js";
import { regainNetwork } from "./support/traffic.js";

const timeline = (page) => page.getByRole("list", { name: "Timeline" });

test("acceptance check 12: a late cancellation at 50% pays out half the fee and refunds the rest", async ({
  market,
  openAs,
}) => {
  const { organizer, act, booking, path } = await newBooking(market, { gigFields: { inDays: 3 } });
  const actPage = await openAs(act, path);
  const page = await openAs(organizer, path);
  await fromMenu(page, "Cancel booking");
  await expect(sheet(page)).toContainText(/\$1,050To Velvet Hour−\s\$500Your refund\$550/);
  await fill(sheet(page), { "Reason (optional)": "The marquee flooded." });
  await expectAccessible(page);
  await tap(sheet(page), "Cancel booking");

  await expect(part(page, "refund")).toContainText(/Paid.*Your refund\$550/);
  await expect(part(actPage, "payout")).toContainText(/Paid.*You take home\$500/);
  await expect(timeline(actPage)).toContainText(
    /Cancelled.*by Lakeside Events.*The marquee flooded/,
  );
  expect(await act.get(`/bookings/${booking.id}`)).toMatchObject({
    status: "cancelled",
    invoice: { refundedAmount: 55_000 },
    payout: { net: 50_000, status: "paid" },
  });
});

test("a quote that changed while it was on screen must be confirmed again", async ({
  market,
  openAs,
}) => {
  const { organizer, booking, path } = await newBooking(market);
  await market.goTo(booking.freeCancellationUntil, -2 * MINUTE);
  const page = await openAs(organizer, `${path}?do=cancel`);
  await expect(sheet(page)).toContainText("Your refund$1,050");

  await market.goTo(booking.freeCancellationUntil, MINUTE);
  await regainNetwork(page);
  await tap(sheet(page), "Cancel booking");
  await expect(sheet(page)).toContainText(/The amounts have changed.*Your refund\$550/);
  expect((await organizer.get(`/bookings/${booking.id}`)).status).toBe("confirmed");
  await tap(sheet(page), "Cancel booking");
  await expect(part(page, "refund")).toContainText("$550");
});

test("a reported problem freezes the payout until support resolves it", async ({
  market,
  openAs,
}) => {
  const { organizer, act, booking, path } = await newBooking(market);
  await market.goTo(booking.endAt);
  const [page, actPage] = [await openAs(organizer, path), await openAs(act, path)];
  await tap(page, /^Report a problem/);
  await fill(sheet(page), { "What went wrong?": "They left after one set." });
  await tap(sheet(page), "Send report");
  await expect(text(actPage, "On hold with support")).toBeVisible();
  await expect(button(page, "Confirm performance")).toBeHidden();

  const staff = await market.staff();
  await staff.post(`/admin/bookings/${booking.id}/resolve`, {
    award: 70_000,
    reason: "One set of two.",
  });
  await expect(part(actPage, "payout")).toContainText(/Paid.*You take home\$700/);
  await expect(part(page, "refund")).toContainText(/Paid.*\$350/);
  await expect(timeline(page)).toContainText(
    /Problem reported.*by you.*one set.*Resolved: \$700 to the act.*by support.*Paid out/,
  );
});

test("Booking Detail follows the other side live, and says who did what", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const act = await market.managedAct(await market.representative());
  const booking = await market.book({ organizer, act, to: "draft" });
  const page = await openAs(organizer, `/booking/${booking.id}`);
  await expect(text(page, "Your turn: send the contract")).toBeVisible();

  await act.post(`/bookings/${booking.id}/send`);
  await expect(text(page, "Your turn: sign the contract")).toBeVisible();
  await market.sign(organizer, booking);
  await expect(text(page, "Waiting for Velvet Hour to sign")).toBeVisible();
  await market.sign(act, booking);
  await expect(button(page, "Pay $1,050")).toBeVisible();
  await expect(timeline(page)).toContainText(
    /Contract signed.*by you.*Northside Agency for Velvet Hour/,
  );
  await expect(text(page, /Commission/)).toBeHidden();

  await tap(page, "Full history");
  await expect(timeline(page)).toContainText(/Contract sent.*Signed.*Signed.*INV-0001 issued/);
  await tap(page, "Open chat");
  await expect(page).toHaveURL(`/thread/${booking.threadId}`);
});

test("bookings are grouped, searched across groups, and shown on a calendar", async ({
  market,
  openAs,
}) => {
  const [organizer, agency] = [await market.organizer(), await market.representative()];
  const act = await market.managedAct(agency, { stageName: "Copper Brass" });
  const book = (title, inDays, to) =>
    market.book({ organizer, act, to, gigFields: { title, inDays } });
  const gala = await book("Harbor Gala", 2);
  await book("Wine Walk", 70, "draft");
  await act.post(`/bookings/${(await book("Rooftop Friday", 80, "draft")).id}/cancel`, {});
  await market.goTo(gala.performanceAt, -MINUTE * 120);

  const page = await openAs(agency, "/bookings");
  const cards = part(page, "booking-card");
  await expect(cards).toHaveText([/Harbor Gala.*Copper Brass.*Confirmed/]);
  await expectAccessible(page);
  await tap(page, "Awaiting action 1", "tab");
  await expect(cards).toHaveText([/Wine Walk.*Your turn: send the contract/]);
  await tap(page, "Past", "tab");
  await expect(cards).toHaveText([/Rooftop Friday.*Cancelled/]);

  await fill(page, { "Search bookings": "wine" });
  await expect(cards).toHaveText([/Wine Walk/]);
  await tap(page, "Clear");
  await tap(page, "Show the calendar");
  await tap(page, /, 1 booking$/);
  await expect(cards).toHaveText([/Harbor Gala/]);
  await cards.click();
  await expect(text(page, "Confirmed and paid for")).toBeVisible();
});

test("asked whether the act performed, an organizer can report a problem instead", async ({
  market,
  openAs,
}) => {
  const { organizer, booking, path } = await newBooking(market);
  await market.goTo(booking.endAt);
  const page = await openAs(organizer, `${path}?do=confirm-performed`);
  await tap(sheet(page), "Report a problem");
  await fill(sheet(page), { "What went wrong?": "Nobody came." });
  await tap(sheet(page), "Send report");
  await expect(text(page, "On hold with support")).toBeVisible();
});
