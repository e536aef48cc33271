import { DAY } from "@talent-booking/domain/time";
import { offersOf } from "../server/src/demo/offers.js";
import { TEST_NUMBERS } from "../server/src/demo/people.js";
import { signAs } from "./support/bookings.js";
import { expect, expectAccessible, fill, fromDrawer, tap, test, text } from "./support/index.js";

const SPREADSHEET = `Name,Category,City,Commission
Tin Roof,Band,"Austin, TX",15
Copper Brass,Band,"Austin, TX",20`;

const openTab = (page, name) => tap(page, new RegExp(`^${name}`), "tab");

test("an agent's day: import, bid for two acts, counter, sign, read the statement", async ({
  market,
  openAs,
}) => {
  test.slow();
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const gig = await market.postGig(organizer, { title: "Street Fair", slots: 2, inDays: 3 });
  const page = await openAs(agent, "/home");

  await fromDrawer(page, "Roster");
  await tap(page, "Import");
  const chooser = page.waitForEvent("filechooser");
  await tap(page, "Choose a file");
  await (
    await chooser
  ).setFiles({
    name: "acts.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(SPREADSHEET),
  });
  await tap(page, "Import 2 acts");
  await tap(page, /Tin Roof/);
  await tap(page, "Publish");
  await tap(page, "Add");
  await fill(page, { "Account number": TEST_NUMBERS.account });
  await tap(page.getByRole("dialog"), /^Save/);
  await expect(text(page, "Account ending in 6789")).toBeVisible();

  await tap(page, "Find gigs");
  await tap(page, /^Match score.*Street Fair/);
  await tap(page, "Copper Brass", "checkbox");
  await fill(page, { "Amount for Tin Roof": "900", "Amount for Copper Brass": "1,000" });
  await tap(page, "Place 2 bids");
  await expect(text(page, "2 bids placed")).toBeVisible();
  const { items: bids } = await organizer.get(`/gigs/${gig.id}/bids?sort=lowest`);
  expect(bids).toMatchObject([
    { amount: 90_000, placedByUserId: agent.id, talent: { stageName: "Tin Roof" } },
    { amount: 100_000, placedByUserId: agent.id, talent: { stageName: "Copper Brass" } },
  ]);

  const offer = await offersOf(market).sendOffer(organizer, bids[0], {
    title: "Harbor Gala",
    inDays: 5,
  });
  await page.goto("/home");
  await tap(page, /Answer offer, \$1,000/);
  await tap(page, "Counter");
  await fill(page, { "Your amount": "1,200" });
  await tap(page, "Send counter");
  await expect(text(page, /^Their turn/)).toBeVisible();

  const draft = await organizer.post(`/offers/${offer.id}/accept`, { amount: 120_000 });
  await market.sign(organizer, await organizer.post(`/bookings/${draft.id}/send`));
  await tap(page, "Back");
  await tap(page, /Sign contract.*Tin Roof/);
  await signAs(page, "Nora Adeyemi");
  await expect(text(page, "Waiting for Lakeside Events to pay")).toBeVisible();

  await organizer.post(`/bookings/${draft.id}/pay`, { cardId: organizer.cardId });
  await page.goto("/roster?tab=statements");
  await expect(page.getByTestId("statement-act")).toContainText("$1,200 in escrow");
  await market.goTo(draft.performanceAt, 3 * DAY);
  const later = await openAs(agent, "/roster?tab=statements");
  await expect(later.getByTestId("statement-act")).toContainText(
    "Gross$1,200Commission$180Net$1,020",
  );
});

test("the switcher scopes Home, Discover, Inbox, Bookings, Chat and Payments", async ({
  market,
  openAs,
}) => {
  test.slow();
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const cities = { "Velvet Hour": "Austin", "Zéphyr Trio": "Chicago" };
  for (const stageName of ["Alto", "Basso"]) await market.managedAct(agent, { stageName });
  for (const [stageName, city] of Object.entries(cities)) {
    const act = await market.managedAct(agent, { stageName, city, profile: { published: true } });
    await market.book({ organizer, act, gigFields: { title: `${city} booking`, city } });
    await market.postGig(organizer, { title: `${city} gig`, city });
    await offersOf(market).sendOffer(organizer, act, { title: `${city} offer`, city });
  }
  const page = await openAs(agent, "/home");
  const main = page.getByRole("main");

  async function expectOnEveryScreen(shownCities) {
    async function expectRows(noun) {
      for (const city of shownCities) await expect(main).toContainText(`${city} ${noun}`);
      for (const city of Object.values(cities).filter((each) => !shownCities.includes(each)))
        await expect(main).not.toContainText(city);
    }
    const rows = { Home: "offer", Discover: "gig", Inbox: "offer", Bookings: "booking" };
    for (const [tab, noun] of Object.entries({ ...rows, Chat: "booking" })) {
      await openTab(page, tab);
      await expect(page.getByRole("heading", { level: 1 })).toHaveText(tab);
      await expectRows(noun);
    }
    await fromDrawer(page, "Payments");
    await openTab(page, "Invoices");
    await expectRows("booking");
    await tap(page, "Back");
  }

  await expectOnEveryScreen(["Austin", "Chicago"]);
  await tap(page, "Open menu");
  await expect(page.getByRole("radio", { name: "All talent" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Velvet Hour, 1 waiting for you" })).toBeVisible();
  await tap(page, "Find another act");
  await expectAccessible(page);
  await fill(page, { "Search the roster": "zephyr" });
  await page.getByRole("dialog").getByRole("radio").click();
  await expectOnEveryScreen(["Chicago"]);
});
