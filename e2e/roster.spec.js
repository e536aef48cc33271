import { readFile } from "node:fs/promises";
import { DAY } from "@talent-booking/domain/time";
import { offersOf } from "../server/src/demo/offers.js";
import { represent } from "../server/src/demo/representation.js";
import { sheet } from "./support/bookings.js";
import {
  button,
  chooseCity,
  confirmWith,
  expect,
  expectAccessible,
  fill,
  fromDrawer,
  fromMenu,
  tap,
  test,
  text,
} from "./support/index.js";
import { regainNetwork } from "./support/traffic.js";

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

async function turnToMonthOf(page, booking) {
  await expect(button(page, "Next month")).toBeVisible();
  const thisMonth = await page.evaluate(() => new Date().getMonth());
  const monthsAhead = (new Date(booking.firstDay).getUTCMonth() - thisMonth + 12) % 12;
  for (let turn = 0; turn < monthsAhead; turn += 1) await tap(page, "Next month");
}

test("acceptance check 9: 20% of a 100000-cent booking pays 20000 and leaves 80000", async ({
  market,
  openAs,
}) => {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const act = await market.managedAct(agent, { commissionPct: 20 });
  const booking = await market.book({ organizer, act, amount: 100_000, gigFields: { inDays: 2 } });
  await market.goTo(booking.performanceAt, 3 * DAY);
  await expect.poll(async () => (await act.get(`/bookings/${booking.id}`)).status).toBe("paid_out");

  const page = await openAs(agent, "/roster");
  await expect(shown(page, "roster-card")).toContainText(/Commission20%Earned\$200/);
  await expectAccessible(page);
  await tap(page, "Statements", "tab");
  await expect(shown(page, "statement-act")).toContainText("Gross$1,000Commission$200Net$800");
  await expectAccessible(page);
  await tap(page, /Velvet Hour/);
  await expect(shown(page, "statement-line")).toContainText(/Paid.*Commission\$200Net\$800/);

  const download = page.waitForEvent("download");
  await tap(page, "Export CSV");
  expect(await readFile(await (await download).path(), "utf8")).toMatch(
    /^\ufeffSettled,.*USD,1000,20,200,800,,Paid/s,
  );
  await tap(page, /Lakeside Wedding Reception/);
  await expect(text(page, "− $200")).toBeVisible();
  await expect(text(page, "$800")).toBeVisible();
});

test("acceptance check 10: a removed link blocks the representative's actions", async ({
  market,
  openAs,
}) => {
  const [organizer, owner] = [await market.organizer(), await market.talent()];
  const agent = await represent(await market.representative(), owner);
  const booking = await market.book({ organizer, act: agent, to: "awaiting_signatures" });
  await market.bid(agent, await market.postGig(organizer, { title: "Harvest Dance" }));
  const agents = await openAs(agent, `/roster/${owner.talentId}`);
  await expect(button(agents, "Find gigs")).toBeVisible();

  const owners = await openAs(owner, "/home");
  await fromDrawer(owners, "Representation");
  await expect(text(owners, "Northside Agency bid $1,000 for Velvet Hour")).toBeVisible();
  await tap(owners, "Leave this agency");
  await expect(text(owners, "They keep their commission on one live booking.")).toBeVisible();
  await confirmWith(owners, "Leave");
  await expect(text(owners, "Bid by Northside Agency")).toBeVisible();
  await expectAccessible(owners);
  await tap(owners, "Keep");
  await expect(button(owners, "Keep")).toBeHidden();

  await expect(text(agents, "You do not represent this act")).toBeVisible();
  await expect(button(agents, "Find gigs")).toBeHidden();
  await expect(button(agents, "More actions")).toBeHidden();
  await agents.goto(`/booking/${booking.id}`);
  await expect(text(agents, "This isn't available")).toBeVisible();
  await expect(button(agents, /sign/i)).toBeHidden();
});

test("an act joins by invitation, and approves a higher rate", async ({ market, openAs }) => {
  const agents = await openAs(await market.representative(), "/roster");
  await tap(agents, "Add talent");
  await tap(agents, "Invite by code", "radio");
  await fill(agents, { "Your commission": "12.5" });
  await tap(agents, "Create invitation");
  const code = await agents.getByTestId("invite-code").innerText();
  await tap(agents, "Done");

  const owners = await openAs(await market.talent(), "/representation");
  await fill(owners, { Code: "2222-2222" });
  await tap(owners, "Check code");
  await expect(text(owners, "This code does not work.")).toBeVisible();
  await fill(owners, { Code: code.toLowerCase().replace("-", " ") });
  await tap(owners, "Check code");
  await expect(text(owners, "Commission, 12.5%")).toBeVisible();
  await expect(text(owners, "Edit and sign contracts")).toBeVisible();
  await expectAccessible(owners);
  await tap(owners, "Agree and join");
  await expect(button(owners, "Leave this agency")).toBeVisible();

  await shown(agents, "roster-card").click();
  await tap(agents, /Commission, 12.5%/);
  await fill(agents, { "Your commission": "15" });
  await tap(agents, "Ask for approval");
  await expect(text(agents, "15% is waiting for the performer's approval")).toBeVisible();
  await tap(owners, "Approve 15%");
  await confirmWith(owners, "Approve 15%");
  await expect(text(agents, "Commission, 15%")).toBeVisible();
  await expectAccessible(agents);
});

test("a rate that rises while its owner decides is not approved", async ({ market, openAs }) => {
  const [owner, agency] = [await market.talent(), await market.representative()];
  await represent(agency, owner, 10);
  const link = `/roster/${owner.talentId}`;
  await agency.patch(link, { commissionPct: 12 });
  const page = await openAs(owner, "/representation");
  await tap(page, "Approve 12%");

  await agency.patch(link, { commissionPct: 50 });
  await expect(text(page, "Approve 50%")).toBeVisible();
  await confirmWith(page, "Approve 12%");
  await expect(text(page, "The commission has changed.")).toBeVisible();
  expect(await agency.get(link)).toMatchObject({ commissionPct: 10, proposedCommissionPct: 50 });
});

test("an act is not taken over at a rate that rose while its terms were on screen", async ({
  market,
  openAs,
}) => {
  const [agency, performer] = [await market.representative(), await market.newcomer()];
  const link = `/roster/${(await market.managedAct(agency, { commissionPct: 10 })).talentId}`;
  const { claimCode } = await agency.post(`${link}/claim-code`);
  const page = await openAs(performer, `/invite/${claimCode}`);
  await tap(page, /^Talent/, "radio");
  await tap(page, "Continue");
  await tap(page, /Take over Velvet Hour/);
  await expect(sheet(page)).toContainText("Commission, 10%");

  await agency.patch(link, { commissionPct: 50 });
  await regainNetwork(page);
  await tap(page, "Agree and take over");
  await expect(text(page, "The commission has changed.")).toBeVisible();
  await expect(sheet(page)).toContainText("Commission, 50%");
  await tap(page, "Agree and take over");
  await expect(sheet(page)).toBeHidden();
  expect((await performer.get("/me/representation")).link.commissionPct).toBe(50);
});

test("a performer takes over a managed act from its link, and is then removed", async ({
  market,
  openAs,
}) => {
  const agents = await openAs(await market.representative(), "/roster");
  await tap(agents, "Add talent");
  await fill(agents, { "Stage name": "Copper Brass" });
  await chooseCity(agents, "Austin", "Home city");
  await tap(agents, "Band", "checkbox");
  await tap(agents, "Add to roster");
  await tap(agents, "Publish");
  await tap(agents, "Create a claim code");
  const code = await agents.getByTestId("invite-code").innerText();

  const performer = await market.newcomer();
  const page = await openAs(performer, `/invite/${code}`);
  await tap(page, /^Talent/, "radio");
  await tap(page, "Continue");
  await tap(page, /Take over Copper Brass/);
  await expect(text(sheet(page), "Commission, 15%")).toBeVisible();
  await tap(page, "Agree and take over");
  await expect(text(page, "Connect a payout account")).toBeVisible();
  expect((await performer.get("/me/acts")).items).toMatchObject([
    { stageName: "Copper Brass", published: true, agencyName: "Northside Agency" },
  ]);

  await expect(agents.getByTestId("invite-code")).toBeHidden();
  await fromMenu(agents, "Remove from roster");
  await confirmWith(agents, "Remove");
  await expect(text(agents, "Your roster is empty")).toBeVisible();
});

test("a managed act with a live booking cannot be removed, and the agent is shown why", async ({
  market,
  openAs,
}) => {
  const act = await market.managedAct(await market.representative());
  await market.book({ organizer: await market.organizer(), act, to: "draft" });
  const page = await openAs(act, `/roster/${act.talentId}`);
  await fromMenu(page, "Remove from roster");
  await expect(text(page, "This act has live bookings.")).toBeVisible();
  await confirmWith(page, "See its bookings");
  await expect(page.getByRole("tab", { name: "Awaiting action 1" })).toBeVisible();
});

test("the calendar marks a clash, and its feed lasts until it is revoked", async ({
  market,
  openAs,
}) => {
  const [organizer, agent] = [await market.organizer(), await market.representative()];
  const act = await market.managedAct(agent, { profile: { published: true } });
  const other = await market.managedAct(agent, { stageName: "Copper Brass" });
  const booking = await market.book({ organizer, act });
  await offersOf(market).sendOffer(organizer, act, { title: "Harbor Gala" });
  await market.bid(other, await market.postGig(organizer, { title: "Harvest Dance" }));

  const page = await openAs(agent, "/calendar");
  await turnToMonthOf(page, booking);
  await expect(button(page, /1 confirmed, 2 pending, Clash$/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Agenda", "radio");
  await expect(shown(page, "calendar-entry")).toHaveCount(3);
  await tap(page, "Show these");
  await expect(shown(page, "calendar-entry")).toHaveCount(2);
  await tap(page, "Copper Brass", "radio");
  await expect(shown(page, "calendar-entry")).toHaveText([/Harvest Dance/]);

  await tap(page, "Subscribe");
  await tap(page, "Create a private link");
  const address = await page.getByTestId("feed-address").innerText();
  expect(await (await fetch(address)).text()).toContain("SUMMARY:Copper Brass: Harvest Dance");
  await tap(page, "Revoke link");
  await confirmWith(page, "Revoke link");
  await expect(button(page, "Create a private link")).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});

test("on a short screen, choosing a day brings its first entry into sight", async ({
  market,
  openAs,
}) => {
  const agent = await market.representative();
  const act = await market.managedAct(agent);
  const booking = await market.book({ organizer: await market.organizer(), act });

  const page = await openAs(agent, "/calendar", { viewport: { width: 360, height: 640 } });
  await turnToMonthOf(page, booking);
  await tap(page, /1 confirmed$/);
  await expect(shown(page, "calendar-entry")).toBeInViewport({ ratio: 0.25 });
  await expect(button(page, "Next month")).toBeInViewport({ ratio: 1 });
});

test("a dead invitation leads to entering another code", async ({ market, openAs }) => {
  const page = await openAs(await market.talent(), "/invite/AAAA-AAAA");
  await tap(page, "Enter another code");
  await expect(button(page, "Check code")).toBeVisible();
});
