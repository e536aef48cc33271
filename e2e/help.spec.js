import { expect, expectAccessible, field, fill, tap, test, text } from "./support/index.js";

test("a question about a booking is answered from the console, which holds and resolves it", async ({
  market,
  openAs,
}) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const booking = await market.book({ organizer, act });
  const page = await openAs(organizer, `/help?bookingId=${booking.id}`);
  await expect(page.getByRole("dialog")).toContainText(booking.title);
  await fill(page, { "Your question": "The venue flooded. What now?" });
  await tap(page, "Send");
  await expect(text(page, "Support has your message")).toBeVisible();

  const { email, password } = await market.staff();
  const desk = await openAs(null, "/support");
  await fill(desk, { "E-mail": email, Password: password });
  await tap(desk, "Sign in");
  await tap(desk, "The venue flooded. What now?", "link");
  await fill(desk, { "Your answer": "We will hold the money while we look." });
  await tap(desk, "Send answer");
  await expectAccessible(desk);

  await expect(page.getByTestId("message").first()).toContainText("We will hold the money");
  await fill(page, { Message: "Thank you" });
  await tap(page, "Send");
  await expect(field(page, "Message")).toHaveValue("");
  await expect(page.getByTestId("message")).toHaveCount(3);
  await expectAccessible(page);

  await tap(desk, booking.title, "link");
  await fill(desk, { Reason: "Flooded venue" });
  await tap(desk, "Put on hold");
  await fill(desk, { "Award (USD)": "250", Reason: "Travel costs only" });
  await tap(desk, "Preview the split");
  await expect(desk.getByRole("status")).toContainText("Back to the organizer $800");
  await expectAccessible(desk);
  await tap(desk, "Resolve and move the money");
  await expect(text(desk, "Resolved with an award")).toBeVisible();
  expect((await organizer.get(`/bookings/${booking.id}`)).money.refund).toBe(80_000);
});
