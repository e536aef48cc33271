import assert from "node:assert/strict";
import { test } from "node:test";
import { bookingTable } from "@talent-booking/domain/states/booking";
import { HOUR } from "@talent-booking/domain/time";
import { translatorFor } from "../src/platform/i18n.js";
import { assertHas, assertRefused } from "./support/assertions.js";
import { useMarketplace } from "./support/useMarketplace.js";

const market = await useMarketplace();
const MARKUP = "<img src=x onerror=alert(1)>";
const ESCAPED = "&lt;img src=x onerror=alert(1)&gt;";

/** The console as a browser uses it: a cookie, and the hidden fields of the page on show. */
function browser() {
  const state = { cookie: "", hidden: {} };
  async function visit(path, form) {
    const response = await fetch(`${market.url}/support${path}`, {
      redirect: "manual",
      headers: { cookie: state.cookie },
      ...(form && { method: "POST", body: new URLSearchParams({ ...state.hidden, ...form }) }),
    });
    state.cookie = response.headers.get("set-cookie")?.split(";")[0] ?? state.cookie;
    const location = response.headers.get("location");
    if (location) return visit(location.replace("/support", ""));
    const html = await response.text();
    const fields = html.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
    state.hidden = Object.fromEntries([...fields].map(([, name, value]) => [name, value]));
    return { status: response.status, path, html };
  }
  return { visit, state };
}

async function signedInStaff() {
  const { email, password } = await market.staff();
  const staff = browser();
  assert.equal((await staff.visit("/sign-in", { email, password })).path, "");
  return staff;
}

async function paidBooking(options) {
  const parties = { organizer: await market.organizer(), act: await market.talent() };
  return { ...parties, booking: await market.book({ ...parties, ...options }) };
}

test("a question about a booking is answered, closed and reopened", async () => {
  const { act, booking } = await paidBooking();
  const asked = await act.post("/support/conversations", { text: MARKUP, bookingId: booking.id });
  assertHas(asked, { status: "waiting", topic: MARKUP, bookingTitle: booking.title });
  const path = `/conversations/${asked.id}`;
  const statusNow = async () => (await act.get(`/support${path}`)).status;

  const { visit } = await signedInStaff();
  for (const page of [await visit(""), await visit(path)]) {
    assert.ok(page.html.includes(ESCAPED) && !page.html.includes(MARKUP));
  }
  assert.equal((await visit(path, { text: " " })).status, 400);
  await visit(path, { text: "It is released two days after the show." });
  assert.equal(await statusNow(), "answered");
  assert.ok(!(await visit("")).html.includes(asked.id));
  const { items } = await act.get(`/support${path}/messages`);
  assert.deepEqual(
    items.map(({ fromStaff }) => fromStaff),
    [true, false],
  );
  assertHas((await act.get("/notifications")).items[0], {
    title: "Support answered you",
    subject: { type: "help", id: asked.id },
  });

  await visit(`${path}/close`, {});
  assert.equal(await statusNow(), "closed");
  await act.post(`/support${path}/messages`, { text: "One more thing" });
  assert.equal(await statusNow(), "waiting");
});

test("conversations and bookings of others are out of reach", async () => {
  const { act, organizer, booking } = await paidBooking();
  const path = `/support/conversations/${(await act.post("/support/conversations", { text: "Hi" })).id}`;
  await assertRefused(organizer.attempt.get(path), 404);
  await assertRefused(organizer.attempt.get(`${path}/messages`), 404);
  await assertRefused(organizer.attempt.post(`${path}/messages`, { text: "Hi" }), 404);
  assert.deepEqual((await organizer.get("/support/conversations")).items, []);
  const stranger = await market.talent();
  await assertRefused(
    stranger.attempt.post("/support/conversations", { text: "Hi", bookingId: booking.id }),
    404,
  );
});

test("staff read a contract, hold its booking, and resolve it after seeing the split", async () => {
  const { organizer, booking } = await paidBooking({
    gigFields: { title: `Gala ${MARKUP}` },
    terms: { clauses: [`No ${MARKUP}`] },
  });
  const path = `/bookings/${booking.id}`;
  const { visit } = await signedInStaff();
  assert.ok((await visit("/bookings?q=gala")).html.includes(booking.id));
  const { html } = await visit(path);
  assert.ok(
    html.includes(`No ${ESCAPED}`) && html.includes("Paid into escrow") && !html.includes(MARKUP),
  );

  await visit(`${path}/hold`, { reason: "The venue flooded" });
  assert.ok((await visit("/bookings")).html.includes(booking.id));

  const resolve = (award) => visit(`${path}/resolve`, { award, reason: "Played one set" });
  for (const award of ["1,000.01", "-5", "most"]) {
    const refused = await resolve(award);
    assert.equal(refused.status, 400);
    assert.ok(refused.html.includes("Played one set"));
  }
  await resolve("100");
  assert.match((await resolve("$700")).html, /Back to the organizer <strong>\$350</);
  assert.equal((await organizer.get(path)).status, "disputed");
  await resolve("$700");
  assertHas((await organizer.get(path)).money, { settled: true, award: 70000, refund: 35000 });
});

test("only staff get in, and only their own forms are accepted", async () => {
  const { organizer, booking } = await paidBooking();
  const hold = [`/bookings/${booking.id}/hold`, { reason: "Forged" }];
  const visitor = browser();
  const { email, password } = organizer;
  assert.equal((await visitor.visit("/sign-in", { email, password })).status, 401);
  assert.equal((await visitor.visit(`/bookings/${booking.id}`)).path, "/sign-in");
  assert.equal((await visitor.visit(...hold)).path, "/sign-in");

  const [staff, colleague] = [await signedInStaff(), await signedInStaff()];
  for (const hidden of [{}, colleague.state.hidden]) {
    staff.state.hidden = hidden;
    assert.equal((await staff.visit(...hold)).status, 403);
  }
  assert.equal((await organizer.get(`/bookings/${booking.id}`)).status, "confirmed");
  assert.equal((await staff.visit("/bookings/nonsense")).status, 404);
});

test("a console session ends at sign-out, or after a shift", async () => {
  const [leaving, staying] = [await signedInStaff(), await signedInStaff()];
  const { cookie } = leaving.state;
  await leaving.visit("/sign-out", {});
  leaving.state.cookie = cookie;
  assert.equal((await leaving.visit("")).path, "/sign-in");
  assert.equal((await staying.visit("")).path, "");
  await market.goTo(market.clock.now(), 12 * HOUR);
  assert.equal((await staying.visit("")).path, "/sign-in");
});

test("the console has words for every step of a booking", () => {
  const events = translatorFor("en")("console:events", { returnObjects: true });
  assert.deepEqual(
    bookingTable.filter(({ action }) => !events[action]),
    [],
  );
});
