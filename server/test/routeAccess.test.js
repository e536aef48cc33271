import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { uploadPhoto } from "../src/demo/photos.js";
import { represent } from "../src/demo/representation.js";
import { ANYONE, ROUTE_ACCESS } from "./support/routeAccess.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
  .png()
  .toBuffer();
const staff = await market.staff();

async function meetStrangers() {
  const strangeAgent = await market.representative();
  await market.managedAct(strangeAgent);
  return {
    signedOut: market.signedOut,
    staff,
    newcomer: await market.newcomer(),
    strangeOrganizer: await market.organizer(),
    strangeOwner: await market.talent(),
    strangeAgent,
  };
}

/** One record of each kind, shared by three parties. */
async function makeDeals() {
  const [organizer, owner, agent] = [
    await market.organizer(),
    await market.talent({ profile: { published: true } }),
    await market.representative(),
  ];
  const act = await represent(agent, owner);
  const gig = await market.postGig(organizer);
  const bid = await market.bid(act, gig);
  const offer = await market.sendOffer(organizer, act);
  const booking = await market.book({ organizer, act });
  const feed = await agent.post("/calendar/feeds", {});
  const ids = {
    gigs: gig.id,
    bids: bid.id,
    "left-pending": bid.id,
    offers: offer.id,
    bookings: booking.id,
    threads: booking.threadId,
    talent: act.talentId,
    roster: act.talentId,
    favourites: act.talentId,
    cards: organizer.cardId,
    cities: gig.cityId,
    contracts: 1,
    feeds: feed.id,
    token: feed.url.split("/").at(-2),
    invites: (await agent.post("/roster/invites", { commissionPct: 10 })).inviteCode,
    uploads: (await uploadPhoto(owner, photo)).split("/").at(-1),
    conversations: (await owner.post("/support/conversations", { text: "Help" })).id,
  };
  return { organizer, owner, agent, talentId: act.talentId, gig, booking, ids };
}

function call(world, caller, route, extraQuery = "") {
  const [method, pattern] = route.split(" ");
  const input = ROUTE_ACCESS[route][1];
  const path = pattern.replace(
    /([\w-]+)\/\{(\w+)\}/g,
    (_, kind, name) => `${kind}/${world.ids[name] ?? world.ids[kind]}`,
  );
  if (method === "GET") return world[caller].attempt.get(`${path}?${input ?? ""}${extraQuery}`);
  return world[caller].attempt[method.toLowerCase()](
    path,
    typeof input === "function" ? input(world) : input,
  );
}

const world = { ...(await meetStrangers()), ...(await makeDeals()) };
const routes = Object.entries(ROUTE_ACCESS).map(([route, [allowed]]) => ({ route, allowed }));

test("every route has a stated expectation", async () => {
  const { paths } = await market.signedOut.get("/openapi.json");
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace("/api", "")}`),
  );
  assert.deepEqual(Object.keys(ROUTE_ACCESS).sort(), served.sort());
});

test("everyone else is refused: 401 when signed out, else 403 or 404", async () => {
  const letIn = [];
  for (const { route, allowed } of routes) {
    for (const caller of ANYONE.filter((name) => !allowed.includes(name))) {
      const { status } = await call(world, caller, route);
      // A private image is simply absent, and an offer is out of turn for the party who made it.
      const refusals = caller === "signedOut" && !route.includes("uploads/") ? [401] : [403, 404];
      if (caller === "organizer" && route.startsWith("POST /offers/")) refusals.push(409);
      if (!refusals.includes(status)) letIn.push(`${route} as ${caller}: ${status}`);
    }
  }
  assert.deepEqual(letIn, []);
});

test("nothing that a stranger can read names the parties' records, even filtered by their act", async () => {
  const { bids, offers, bookings, threads, cards, feeds, invites, conversations } = world.ids;
  const secrets = new RegExp(
    [bids, offers, bookings, threads, cards, feeds, invites, conversations, world.owner.email].join(
      "|",
    ),
  );
  for (const { route } of routes.filter(
    ({ route }) => /^GET /.test(route) && !/\{(token|code)\}/.test(route),
  )) {
    for (const caller of ["strangeOrganizer", "strangeOwner", "strangeAgent"]) {
      for (const filter of ["", `&talentId=${world.talentId}`]) {
        assert.doesNotMatch(
          JSON.stringify((await call(world, caller, route, filter)).body),
          secrets,
          `${route} as ${caller}`,
        );
      }
    }
  }
});

test("those expected are let in", async () => {
  const keptOut = [];
  for (const { route, allowed } of routes) {
    for (const caller of allowed) {
      const removesSomething = /^DELETE|invites.*accept/.test(route);
      const own = removesSomething && { ...(await meetStrangers()), ...(await makeDeals()) };
      const { status } = await call(own || world, caller, route);
      // Past the door, a request may still be incomplete or come at the wrong moment.
      if (![200, 302, 400, 409, 415].includes(status))
        keptOut.push(`${route} as ${caller}: ${status}`);
    }
  }
  assert.deepEqual(keptOut, []);
});
