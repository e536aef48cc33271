import { cityNamed } from "../server/test/support/marketplace.js";
import {
  button,
  chooseCity,
  expect,
  expectAccessible,
  fill,
  tap,
  test,
  text,
  toast,
} from "./support/index.js";

const EMPTY = "No gigs match yet — widen your radius.";
const IN_KILOMETRES = { locale: "en-CA" };
const FEES = { feeMin: 80_000, feeMax: 120_000 };
const AUSTIN = cityNamed("Austin");

const kmNorth = (km) => ({ lat: AUSTIN.lat + km / 111.19508, lng: AUSTIN.lng });
const cards = (page) => page.getByTestId("match-card").filter({ visible: true });
const card = (page, title) => cards(page).filter({ hasText: title });
const sheet = (page) => page.getByRole("dialog");

async function expectGigs(page, titles) {
  await expect(cards(page)).toHaveCount(titles.length);
  for (const title of titles) await expect(card(page, title)).toBeVisible();
}

async function postGigs(market, gigsByTitle) {
  const organizer = await market.organizer();
  const posted = [];
  for (const [title, fields] of Object.entries(gigsByTitle)) {
    posted.push(await market.postGig(organizer, { title, ...fields }));
  }
  return posted;
}

test("acceptance check 2: a gig 80 km away is not in the Discover of an act with a 50 km radius", async ({
  market,
  openAs,
}) => {
  await postGigs(market, { "Far Fair": kmNorth(80), "Near Fair": kmNorth(25) });
  const act = await market.talent({ travelRadiusKm: 50, profile: FEES });
  const page = await openAs(act, "/discover", IN_KILOMETRES);
  await expectGigs(page, ["Near Fair"]);
  await expect(cards(page)).toContainText(/85.*25\skm.*Your category.*In your range.*Date free/);
  await expectAccessible(page);
});

test("an empty Discover counts what a wider radius adds, and widens in one tap", async ({
  market,
  openAs,
}) => {
  await postGigs(market, { Rodeo: kmNorth(90), Regatta: kmNorth(110), Remote: kmNorth(130) });
  const page = await openAs(
    await market.talent({ travelRadiusKm: 50 }),
    "/discover",
    IN_KILOMETRES,
  );
  await expect(text(page, EMPTY)).toBeVisible();
  await expect(text(page, "70 km more adds 2 gigs")).toBeVisible();
  await tap(page, "Widen");
  await expectGigs(page, ["Rodeo", "Regatta"]);
  await expect(text(page, "120 km around Austin")).toBeVisible();
});

test("filters narrow the list, are remembered, and clear in one tap", async ({
  market,
  openAs,
}) => {
  const rich = { budgetMax: 300_000, inDays: 5 };
  await postGigs(market, {
    "Café Opening": rich,
    "Garden Party": rich,
    "Small Purse": { inDays: 5 },
    "Out of Town": { ...rich, ...kmNorth(40) },
    "Much Later": { ...rich, inDays: 60 },
    "Club Night": { ...rich, category: "dj" },
  });
  const page = await openAs(await market.talent(), "/discover");
  await tap(page, "Category");
  await tap(sheet(page), "Band", "radio");
  await tap(page, "Any date");
  await tap(sheet(page), "Next 30 days");
  await tap(page, "50 mi");
  await tap(sheet(page), "10 mi", "radio");
  await tap(sheet(page), "Show gigs");
  await tap(page, "Min. budget");
  await fill(sheet(page), { "At least": "2,000" });
  await tap(sheet(page), "Show gigs");
  await expectGigs(page, ["Café Opening", "Garden Party"]);
  await fill(page, { "Search gigs": "cafe" });
  await expectGigs(page, ["Café Opening"]);

  await page.reload();
  await expectGigs(page, ["Café Opening"]);
  await tap(page, "Clear filters");
  await expect(card(page, "Much Later")).toBeVisible();
  await expect(button(page, "Any date")).toBeVisible();
});

test("location is used only on request; refused, the home city stays", async ({
  market,
  openAs,
}) => {
  await postGigs(market, { "Home Show": {}, "Dallas Show": { city: "Dallas" } });
  const act = await market.talent();
  const { lat: latitude, lng: longitude } = cityNamed("Dallas");
  async function chooseNearMe(permissions) {
    const page = await openAs(act, "/discover", {
      permissions,
      geolocation: { latitude, longitude },
    });
    await expectGigs(page, ["Home Show"]);
    await tap(page, "50 mi");
    await tap(sheet(page), "Near me", "radio");
    return page;
  }

  const allowed = await chooseNearMe(["geolocation"]);
  await expectGigs(allowed, ["Dallas Show"]);

  const refused = await chooseNearMe([]);
  await expect(text(refused, "so this stays around Austin")).toBeVisible();
  await expectGigs(refused, ["Home Show"]);
  await tap(sheet(refused), "Another city", "radio");
  await chooseCity(sheet(refused), "Dallas", "City on tour");
  await expectGigs(refused, ["Dallas Show"]);
});

test("a new match raises an alert that opens the gig and explains its score", async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.talent(), "/discover");
  await expect(text(page, EMPTY)).toBeVisible();
  await postGigs(market, { "Pier Party": {} });
  await tap(toast(page), /New gig for Velvet Hour: Pier Party/);
  await expect(text(page, "Why it scores 70")).toBeVisible();
  await expect(text(page, "No fee range is set")).toBeVisible();
});

test("changed preferences rank the list again at once", async ({ market, openAs }) => {
  await postGigs(market, { "Club Night": { category: "dj" } });
  const page = await openAs(await market.talent(), "/discover");
  await expect(page.getByLabel("Match score 30 of 100")).toBeVisible();
  await tap(page, "Preferences");
  await fill(sheet(page), { "Fee from": "900" });
  await tap(sheet(page), "DJ", "checkbox");
  await expectAccessible(page);
  await tap(sheet(page), "Save and show gigs");
  await expect(page.getByLabel("Match score 100 of 100")).toBeVisible();
});

test("gigs can be saved, hidden and brought back", async ({ market, openAs }) => {
  await postGigs(market, { Gala: {}, Picnic: {} });
  const page = await openAs(await market.talent(), "/discover");
  await tap(page, "Save Gala");
  await tap(page, "Hide Picnic");
  await expectGigs(page, ["Gala"]);
  await tap(page, "Saved gigs");
  await expectGigs(page, ["Gala"]);
  await tap(page, "Hidden", "tab");
  await tap(page, "Show Picnic again");
  await expect(text(page, "No hidden gigs")).toBeVisible();
  await tap(page, "Back");
  await expectGigs(page, ["Gala", "Picnic"]);
});

test("a blocked day labels its gigs, and free dates only leaves them out", async ({
  market,
  openAs,
}) => {
  await market.goTo(`${new Date().getFullYear() + 1}-06-10T17:00Z`);
  await postGigs(market, { Clash: { inDays: 5 }, Fine: { inDays: 9 } });
  const page = await openAs(await market.talent(), "/discover");
  await tap(page, "Preferences");
  await tap(sheet(page), /^Availability/);
  await tap(page, /Jun 14/);
  await tap(page, /Jun 16/);
  await tap(page, "Block these days");
  await expect(button(page, /Jun 15.*Blocked/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Back");
  await expect(card(page, "Clash")).toContainText("Day blocked");
  await tap(page, "Free dates only", "checkbox");
  await expectGigs(page, ["Fine"]);
});

test("All talent shows a gig once, with the acts that suit it", async ({ market, openAs }) => {
  const agent = await market.representative();
  await market.managedAct(agent, { stageName: "Velvet Hour" });
  await market.managedAct(agent, { stageName: "Far Away", city: "Chicago" });
  const busy = await market.managedAct(agent, { stageName: "Copper Brass" });
  const [{ firstDay, lastDay }] = await postGigs(market, { Gala: {} });
  await agent.put(`/talent/${busy.talentId}/availability`, { firstDay, lastDay, blocked: true });
  const page = await openAs(agent, "/discover");
  await expectGigs(page, ["Gala"]);
  await expect(cards(page)).toContainText(/BandVelvet HourBlocked · Copper Brass$/);
});

test("scrolling loads further pages, down to the last gig", async ({ market, openAs }) => {
  const byDistance = Array.from({ length: 45 }, (_, km) => [`Gig at ${km} km`, kmNorth(km)]);
  await postGigs(market, Object.fromEntries(byDistance));
  const page = await openAs(await market.talent(), "/discover");
  await card(page, "Gig at 0 km").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(page, "Gig at 44 km")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("an organizer invites a suggested act, which is told", async ({ market, openAs }) => {
  const organizer = await market.organizer();
  const gig = await market.postGig(organizer);
  const act = await market.talent({ profile: { published: true, alertThreshold: null } });
  const page = await openAs(organizer, `/gig/${gig.id}`);
  await tap(page, "Suggested", "tab");
  await tap(page, "Invite to bid");
  await expect(page.getByTestId("suggested-act")).toContainText("Invited");
  const { items } = await act.get("/notifications");
  expect(items.map(({ title }) => title)).toEqual(["Lakeside Events invites Velvet Hour to bid"]);
});
