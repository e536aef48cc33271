import assert from "node:assert/strict";
import { test } from "node:test";
import { BROKEN_REQUESTS, exampleOf, spoil, spoilCursor } from "./support/malformed.js";
import { useMarketplace } from "./support/useMarketplace.js";

const BAD_PATH_PARTS = ["0", "%00", "%ff", "x".repeat(300), "00000000-0000-4000-8000-000000000000"];
const BOOKING_STAGE = {
  send: "draft",
  contract: "draft",
  sign: "awaiting_signatures",
  pay: "awaiting_payment",
};

const market = await useMarketplace();
const [organizer, talent, agent, newcomer, staff] = await Promise.all([
  market.organizer(),
  market.talent({ profile: { published: true } }),
  market.representative(),
  market.newcomer(),
  market.staff(),
]);
const act = await market.managedAct(agent, { profile: { published: true } });
const people = { organizer, agent, talent, newcomer, staff };

// Two of everything, so that lists have a real cursor to spoil.
const { id: bookingId, threadId } = await market.book({ organizer, act });
await market.book({ organizer, act });
const [gig] = [await market.postGig(organizer), await market.postGig(organizer)];
const { startAt, endAt, cityId, bidDeadline } = gig;
const day = startAt.slice(0, 10);

const KNOWN = {
  ...{ startAt, endAt, cityId, bidDeadline, eventDate: startAt, expiresAt: bidDeadline },
  ...{ from: day, to: day, date: day, firstDay: day, lastDay: day },
  ...{ amount: 100_000, budgetMin: 50_000, budgetMax: 100_000, refund: 105_000, currency: "USD" },
  ...{ talentId: act.talentId, gigId: gig.id, bookingId, cardId: organizer.cardId },
  ...{ email: "someone@example.com", number: "4242424242424242", accountNumber: "000123456789" },
};

const offerFields = {
  ...KNOWN,
  gigId: undefined,
  bookingId: undefined,
  venueName: "Hall",
  details: "One set.",
};

/** A fresh record for the route to work on, so that bad values get past the state checks. */
const SUBJECTS = {
  gigs: () => market.postGig(organizer),
  bids: async () => market.bid(act, await market.postGig(organizer)),
  offers: () => organizer.post("/offers", offerFields),
  bookings: (path) => market.book({ organizer, act, to: BOOKING_STAGE[path.split("/").at(-1)] }),
  conversations: () => organizer.post("/support/conversations", { text: "A question." }),
  threads: () => ({ id: threadId }),
};

async function subjectId(path) {
  const [, collection] = path.match(/([\w-]+)\/\{/) ?? [];
  return (await SUBJECTS[collection]?.(path))?.id ?? act.talentId;
}

const fill = (path, value) => path.replace(/\{[^}]+\}/g, value);

function withQuery(path, query) {
  if (typeof query !== "object") return path;
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, one]),
  );
  return `${path}?${new URLSearchParams(pairs)}`;
}

function schemasOf({ parameters = [], requestBody }) {
  const inQuery = parameters.filter((parameter) => parameter.in === "query");
  return {
    body: requestBody?.content["application/json"]?.schema,
    query: {
      type: "object",
      properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
      required: inQuery.filter(({ required }) => required).map(({ name }) => name),
    },
  };
}

async function faultsOf({ method, path, operation }, person) {
  const schemas = schemasOf(operation);
  const goodQuery = exampleOf(schemas.query, KNOWN);
  const goodBody = schemas.body && exampleOf(schemas.body, KNOWN);
  const faults = [];

  async function send(address, query, body, headers) {
    const url = withQuery(address, query);
    const answer = await person.attempt[method](url, body, headers);
    if (answer.status === 500)
      faults.push(`${person.role} ${url.slice(0, 200)} ${JSON.stringify(body)?.slice(0, 400)}`);
    return answer;
  }

  const sendJson = (address, body) =>
    send(address, goodQuery, JSON.stringify(body), { "content-type": "application/json" });
  for (const part of BAD_PATH_PARTS.slice(path.includes("{") ? 0 : -1)) {
    const { status } = await sendJson(fill(path, part), method === "get" ? undefined : []);
    if (status === 403) return faults;
  }

  const address = fill(path, await subjectId(path));
  for (const query of spoil(schemas.query, KNOWN)) {
    if (query?.constructor === Object && !query.length) await send(address, query, goodBody);
  }
  if (schemas.query.properties.cursor) {
    const { body } = await send(address, { ...goodQuery, limit: 1 });
    for (const cursor of spoilCursor(body.nextCursor))
      await send(address, { ...goodQuery, cursor });
  }
  if (method !== "get") {
    for (const broken of BROKEN_REQUESTS) await send(address, goodQuery, ...broken);
    for (const body of schemas.body ? spoil(schemas.body, KNOWN) : [])
      await sendJson(address, body);
  }
  await send(address, goodQuery, goodBody);
  return faults;
}

const { paths } = await market.signedOut.get("/openapi.json");
const routes = Object.entries(paths)
  .filter(([path]) => path.startsWith("/api/"))
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method,
      path: path.slice(4),
      operation,
    })),
  );

// Some of the values are acceptable, so the routes that take things away go last.
const rank = ({ method, path }) =>
  ["get", "post", "put", "patch", "delete"].indexOf(method) + (path === "/me");

for (const route of routes.sort((a, b) => rank(a) - rank(b))) {
  test(`${route.method.toUpperCase()} ${route.path} never answers malformed input with a 500`, async () => {
    const isPublic = route.operation.security?.length === 0;
    const faults = [];
    for (const person of isPublic ? [market.signedOut] : Object.values(people)) {
      faults.push(...(await faultsOf(route, person)));
    }
    assert.deepEqual(faults, []);
  });
}
