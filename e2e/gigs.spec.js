import {
  chooseCity,
  confirmWith,
  expect,
  expectAccessible,
  field,
  fill,
  fromMenu,
  tap,
  test,
  text,
} from "./support/index.js";

// In 2037 New York's clocks go forward on March 8 and back on November 1.
const ESSENTIALS = { Title: "Harbor Gala", Venue: "Pier Hall", From: "1,500", "Up to": "2,200" };

async function publish(page, organizer) {
  await tap(page, "Publish gig");
  await expect(page.getByTestId("slots").filter({ visible: true })).toBeVisible();
  return (await organizer.get("/gigs")).items.at(-1);
}

test("a gig is posted in venue time, and its draft survives leaving", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const page = await openAs(organizer, "/gigs", {
    geolocation: { latitude: 52.5, longitude: 13.4 },
    permissions: ["geolocation"],
  });
  await tap(page, "Post a gig");
  await tap(page, "Publish gig");
  await expect(text(page, "This is required.")).toBeVisible();
  await chooseCity(page, "Berlin");
  await fill(page, { ...ESSENTIALS, Date: "2037-06-12", "Start time": "22:00" });
  await tap(page, "Back");

  await tap(page, /Continue your draft/);
  await expect(field(page, "Title")).toHaveValue("Harbor Gala");
  await tap(page, "DJ", "radio");
  await fill(page, { "End time": "02:00", Slots: "2" });
  await tap(page, "A day before", "radio");
  await tap(page, "I'm at the venue");
  await expect(field(page, "Latitude")).toHaveValue("52.5");
  await expectAccessible(page);
  expect(await publish(page, organizer)).toMatchObject({
    category: "dj",
    startAt: "2037-06-12T20:00:00.000Z",
    endAt: "2037-06-13T00:00:00.000Z",
    bidDeadline: "2037-06-11T20:00:00.000Z",
    timeZone: "Europe/Berlin",
    currency: "EUR",
    budgetMax: 220_000,
    slots: 2,
    lat: 52.5,
    lng: 13.4,
  });
  await expect(text(page, "10:00 PM GMT+2 · Berlin")).toBeVisible();

  await tap(page, "Back");
  await expect(page.getByTestId("own-gig")).toContainText("0 of 2 filled");
  await tap(page, "Post a gig");
  await expect(field(page, "Title")).toHaveValue("");
});

test("a skipped time is refused, a repeated one asked about, and an event can last days", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer({ city: "New York" });
  const page = await openAs(organizer, "/gig/new", { timezoneId: "Asia/Tokyo" });
  await tap(page, "Band", "radio");
  await fill(page, {
    ...ESSENTIALS,
    Longitude: "-73,99",
    Date: "2037-03-08",
    "Start time": "02:30",
    "End time": "05:00",
  });
  await tap(page, "Publish gig");
  await expect(text(page, "That time does not exist")).toBeVisible();

  await fill(page, { Date: "2037-11-01", "Start time": "01:30" });
  await tap(page, /The second/, "radio");
  await tap(page, "It lasts more than a day", "checkbox");
  await fill(page, { "Last day": "2037-11-03" });
  await tap(page, "At the start", "radio");
  expect(await publish(page, organizer)).toMatchObject({
    startAt: "2037-11-01T06:30:00.000Z",
    endAt: "2037-11-03T10:00:00.000Z",
    lng: -73.99,
  });
});

test("editing keeps bids, unless the time moves, which warns first", async ({ market, openAs }) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const gig = await market.postGig(organizer, { time: "19:00" });
  const bid = await market.bid(act, gig);
  const page = await openAs(organizer, `/gig/${gig.id}`);

  await fromMenu(page, "Edit gig");
  await expect(field(page, "Start time")).toHaveValue("19:00");
  await fill(page, { Title: "Spring Wedding" });
  await tap(page, "Save changes");
  await expect(page.getByRole("heading", { name: "Spring Wedding" })).toBeVisible();
  expect((await act.get(`/bids/${bid.id}`)).status).toBe("pending");

  await fromMenu(page, "Edit gig");
  await fill(page, { "Start time": "20:00" });
  await tap(page, "Save changes");
  await expect(text(page, "1 bid will expire")).toBeVisible();
  await confirmWith(page, "Save anyway");
  await expect(text(page, /8:00 PM C[DS]T · Austin/)).toBeVisible();
  await tap(page, "Answered", "radio");
  await expect(page.getByTestId("received-bid")).toContainText("time, place or currency changed");
});

test("a gig is closed, cancelled and duplicated", async ({ market, openAs }) => {
  const organizer = await market.organizer();
  const gig = await market.postGig(organizer, { requirements: "Own sound" });
  const page = await openAs(organizer, `/gig/${gig.id}`);
  for (const [action, state] of [
    ["Close bidding", "Bidding closed"],
    ["Cancel gig", "Cancelled"],
  ]) {
    await fromMenu(page, action);
    await confirmWith(page, action);
    await expect(page.getByTestId("slots")).toContainText(state);
  }

  await fromMenu(page, "Duplicate");
  await fill(page, { Date: "2037-05-08", "Start time": "19:00", "End time": "23:00" });
  await tap(page, "7 days before", "radio");
  const { title, budgetMax, requirements } = gig;
  expect(await publish(page, organizer)).toMatchObject({
    title,
    budgetMax,
    requirements,
    status: "open",
    firstDay: "2037-05-08",
  });
});

test("a gig opens with what its row knew, and asks for its bids without waiting", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const gig = await market.postGig(organizer);
  const page = await openAs(organizer, "/gigs");
  await page.route(`**/api/gigs/${gig.id}`, () => {});
  const bidsRequest = page.waitForRequest(`**/api/gigs/${gig.id}/bids?*`);
  await text(page, gig.title).click();
  await bidsRequest;
  await expect(page.getByRole("heading", { name: gig.title })).toBeVisible();
});

test("a gig with a booked act is edited without its time, place or currency", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const { gigId } = await market.book({ organizer, act: await market.talent(), to: "draft" });
  const { startAt, venueName, lat, currency } = await organizer.get(`/gigs/${gigId}`);
  const page = await openAs(organizer, `/gig/${gigId}/edit`);
  await fill(page, { Title: "Renamed" });
  for (const label of ["Venue", "Start time", "Latitude"])
    await expect(field(page, label)).toHaveCount(0);
  await tap(page, "Save changes");
  await expect(text(page, "Gig saved")).toBeVisible();
  expect(await organizer.get(`/gigs/${gigId}`)).toMatchObject({
    title: "Renamed",
    startAt,
    venueName,
    lat,
    currency,
  });
});
