import { DAY, toVenueTime } from "@talent-booking/domain/time";
import {
  button,
  chooseCity,
  expect,
  expectAccessible,
  field,
  fill,
  fillMoment,
  tap,
  test,
  text,
} from "./support/index.js";

const listed = (market, stageName, profile, options) =>
  market.talent({ stageName, ...options, profile: { published: true, ...profile } });

const dayIn = (days) => toVenueTime(Date.now() + days * DAY, "America/Chicago").date;

async function setFilter(page, chip, enter) {
  await tap(page, chip);
  await enter(page.getByRole("dialog"));
  await tap(page, "Show acts");
}

test("an organizer narrows the directory, keeps a favourite and makes an offer", async ({
  market,
  openAs,
}) => {
  const act = await listed(market, "Velvet Hour", { genres: ["Soul"], feeMin: 150_000 });
  await listed(market, "Far Away", {}, { city: "Boston" });
  await listed(market, "DJ Meridian", {}, { categories: ["dj"] });
  await listed(market, "Too Dear", { feeMin: 900_000 });
  await listed(market, "Tin Whistle", { genres: ["Folk"] });
  const busy = await listed(market, "Busy Bees");
  const { firstDay: date } = await market.book({ organizer: await market.organizer(), act: busy });
  const page = await openAs(await market.organizer({ city: "Dallas" }), "/talent");
  const rows = page.getByTestId("act-listing");
  await expect(rows).toHaveCount(6);
  await expectAccessible(page);

  await fill(page, { "Search by name": "whis" });
  await expect(rows).toHaveText([/Tin Whistle/]);
  await tap(page, "Add Tin Whistle to favourites");
  await fill(page, { "Search by name": "nobody" });
  await tap(page, "Clear the search");
  await tap(page, "Favourites", "checkbox");
  await expect(rows).toHaveText([/Tin Whistle/]);
  await tap(page, "Favourites", "checkbox");

  await tap(page, "Anywhere");
  await chooseCity(page, "Austin");
  await expect(rows).toHaveCount(5);
  await setFilter(page, "Category", (sheet) => tap(sheet, "Band", "radio"));
  await expect(rows).toHaveCount(4);
  await setFilter(page, "Any date", (sheet) => fill(sheet, { Date: date }));
  await expect(rows).toHaveCount(3);
  await setFilter(page, "Any fee", (sheet) => fill(sheet, { "Highest fee": "2,000" }));
  await expect(rows).toHaveCount(2);
  await setFilter(page, "Genre", (sheet) => fill(sheet, { Genre: "soul" }));
  await expect(rows).toHaveText([/Velvet Hour.*From \$1,500/]);

  await text(page, "Velvet Hour").click();
  await tap(page, "Make an offer");
  await expect(field(page, "City")).toHaveValue(/^Austin/);
  await expect(field(page, "Date")).toHaveValue(date);
  await fill(page, {
    Amount: "1,800",
    Venue: "Pier Hall",
    "Start time": "22:00",
    "End time": "01:00",
  });
  await expect(text(page, "$1,890")).toBeVisible();
  await tap(page, "1 day", "radio");
  await expectAccessible(page);
  await tap(page, "Send offer");
  await expect(text(page, /^Their turn · expires in 2\d hours/)).toBeVisible();

  const [offer] = (await act.get("/offers")).items;
  expect(offer).toMatchObject({ amount: 180_000, currency: "USD", city: "Austin", firstDay: date });
  expect(new Date(offer.endAt) - new Date(offer.eventDate)).toBe(DAY / 8);
});

test("the form warns of the date, the distance and the fee, and checks the expiry", async ({
  market,
  openAs,
}) => {
  const act = await listed(market, "Velvet Hour", { feeMin: 150_000 });
  const { firstDay } = await market.book({ organizer: await market.organizer(), act });
  const page = await openAs(await market.organizer(), `/offer/new?talentId=${act.talentId}`);
  await fill(page, {
    Amount: "900",
    Venue: "Terrace",
    Date: firstDay,
    "Start time": "19:00",
    "End time": "21:00",
  });
  await chooseCity(page, "Dallas");
  await expect(text(page, "Velvet Hour usually starts at $1,500.")).toBeVisible();
  await expect(
    text(page, "That is 182 mi away, and Velvet Hour travels up to 50 mi."),
  ).toBeVisible();
  await expect(text(page, "Velvet Hour is not free on that date.")).toBeVisible();

  await tap(page, "Other", "radio");
  await fillMoment(page, "Expires", { date: firstDay, time: "19:30" });
  await tap(page, "Send offer");
  await expect(text(page, "This cannot be later than the start of the event.")).toBeVisible();
  await fillMoment(page, "Expires", { date: dayIn(2), time: "12:00" });
  await tap(page, "Send offer");
  await expect(button(page, "Withdraw offer")).toBeVisible();
});

test("the form fills from one of the organizer's gigs, and from an earlier booking", async ({
  market,
  openAs,
}) => {
  const [organizer, act] = [await market.organizer(), await listed(market, "Velvet Hour")];
  const gig = await market.postGig(organizer, { title: "Berlin Ball", city: "Berlin" });
  const page = await openAs(organizer, `/offer/new?talentId=${act.talentId}`);
  await fill(page, { "Details (optional)": "Waltzes only" });
  await tap(page, /^\w{3}, \w{3} \d+.* · Berlin Ball$/, "radio");
  await tap(page, "Send offer");
  await expect(button(page, "Withdraw offer")).toBeVisible();
  const [tied] = (await act.get("/offers")).items;
  const { id: gigId, startAt: eventDate, endAt, cityId } = gig;
  expect(tied).toMatchObject({ gigId, eventDate, endAt, cityId, currency: "EUR", amount: 100_000 });

  expect(tied.details).toBe("Waltzes only");

  const booking = await act.post(`/offers/${tied.id}/accept`, { amount: tied.amount });
  await page.goto(`/offer/new?talentId=${booking.talentId}&bookingId=${booking.id}`);
  await expect(field(page, "Start time")).toHaveValue("19:00");
  await tap(page, "Send offer");
  await expect(text(page, "This is required.")).toBeVisible();
  await fill(page, { Date: dayIn(90) });
  await tap(page, "Send offer");
  await expect(button(page, "Withdraw offer")).toBeVisible();
  const [again] = (await act.get("/offers")).items;
  expect(again).toMatchObject({ gigId: null, title: "Berlin Ball", firstDay: dayIn(90), cityId });
});
