import {
  button,
  confirmWith,
  expect,
  expectAccessible,
  fill,
  field,
  fromDrawer,
  tap,
  test,
  text,
  toast,
} from "./support/index.js";

const TITLE = "Lakeside Wedding Reception";

const savedData = (page) => page.evaluate(() => localStorage.getItem("persist:talent-booking"));

async function bookedAct(market) {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  return { organizer, act, booking: await market.book({ organizer, act, to: "draft" }) };
}

test("a list and an opened booking stay readable after a restart with no server", async ({
  market,
  openAs,
}) => {
  const { act } = await bookedAct(market);
  const page = await openAs(act, "/home");
  await tap(page, "Bookings", "tab");
  await tap(page, /^Awaiting/, "tab");
  await tap(page, new RegExp(TITLE));
  await expect.poll(() => savedData(page)).toContain("timeline");

  await page.route("**/api/**", (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(text(page, "No connection")).toBeVisible();
  await expect(text(page, "Bid accepted")).toBeVisible();
  await tap(page, "Back");
  await tap(page, "Bookings", "tab");
  await tap(page, /^Awaiting/, "tab");
  await expect(text(page, TITLE)).toBeVisible();
});

test("a tab out of sight asks for nothing, and catches up when it returns", async ({
  market,
  openAs,
}) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  await market.postGig(organizer, { title: "First Fair" });
  const page = await openAs(act, "/discover");
  await expect(text(page, "First Fair")).toBeVisible();
  await tap(page, /^Chat/, "tab");
  await expect(page).toHaveURL(/\/chat$/);

  const asked = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  await market.postGig(organizer, { title: "Second Fair" });
  await market.book({ organizer, act, to: "draft" });
  await expect(page.getByRole("button", { name: /No messages yet/ })).toBeVisible();
  expect(asked).not.toContain("/api/discover");

  await tap(page, "Discover", "tab");
  await expect(page.getByTestId("match-card").filter({ hasText: "Second Fair" })).toBeVisible();
});

test("a bid made offline is refused once, kept, and placed after reconnecting", async ({
  market,
  openAs,
}) => {
  const organizer = await market.organizer();
  const gig = await market.postGig(organizer);
  const bids = async () => (await organizer.get(`/gigs/${gig.id}/bids`)).items;
  const page = await openAs(await market.talent(), `/gig/${gig.id}`);
  await fill(page, { Amount: "950" });

  await page.context().setOffline(true);
  await tap(page, "Place bid");
  await tap(page, "Place bid");
  await expect(toast(page)).toHaveText("You're offline");
  await page.context().setOffline(false);
  await expect(text(page, "Back online")).toBeVisible();
  await expect(field(page, "Amount")).toHaveValue("950");
  expect(await bids()).toEqual([]);

  await tap(page, "Place bid");
  await expect.poll(bids).toMatchObject([{ amount: 95_000 }]);
});

test("a submission whose answer was lost is repeated with the same key", async ({
  market,
  openAs,
}) => {
  const gig = await market.postGig(await market.organizer());
  const page = await openAs(await market.talent(), `/gig/${gig.id}`);
  const keys = [];
  await page.route("**/bids", (route) => {
    keys.push(route.request().headers()["idempotency-key"]);
    return keys.length === 1 ? route.abort() : route.continue();
  });
  await fill(page, { Amount: "950" });
  await tap(page, "Place bid");
  await expect(toast(page)).toHaveText("You're offline");
  await tap(page, "Place bid");
  await expect.poll(() => keys.length).toBe(2);
  expect(keys[1]).toBe(keys[0]);
});

test("a slow call offers a retry", async ({ market, openAs }) => {
  const { act, booking } = await bookedAct(market);
  const page = await openAs(act, "/settings");
  await expect(button(page, "Back")).toBeVisible();
  await page.route(`**/api/bookings/${booking.id}`, () => {});
  await page.goto(`/booking/${booking.id}`);
  await expect(text(page, "This is taking longer than usual.")).toBeVisible();
  await page.route(`**/api/bookings/${booking.id}`, (route) => route.continue());
  await tap(page, "Try again");
  await expect(text(page, "Bid accepted")).toBeVisible();
});

test("a live notification opens its subject", async ({ market, openAs }) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const gig = await market.postGig(organizer);
  const page = await openAs(organizer, "/home");
  await expect.poll(() => market.ctx.sockets.sockets.sockets.size).toBe(1);
  await market.bid(act, gig);
  await toast(page).getByRole("button").click();
  await expect(page).toHaveURL(`/gig/${gig.id}`);
});

test("signing out leaves nothing of the user on the device", async ({ market, openAs }) => {
  const { act } = await bookedAct(market);
  const page = await openAs(act, "/home");
  await expect.poll(() => savedData(page)).toContain(TITLE);
  await fromDrawer(page, "Sign out");
  await confirmWith(page, "Sign out");
  await expect(page).toHaveURL("/welcome");
  await expect.poll(() => savedData(page)).not.toMatch(new RegExp(`${TITLE}|${act.id}`));
  await expect.poll(() => market.ctx.sockets.sockets.sockets.size).toBe(0);
});

test("a list that is still loading can be scrolled by keyboard on a small phone", async ({
  market,
  openAs,
}) => {
  const viewport = { width: 360, height: 640 };
  const page = await openAs(await market.organizer(), "/settings", { viewport });
  await page.route("**/api/bookings?*", () => {});
  await page.goto("/bookings?tab=awaiting");
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await expectAccessible(page);
});
