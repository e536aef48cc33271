import assert from "node:assert/strict";
import { once } from "node:events";
import { join } from "node:path";
import { test } from "node:test";
import { findPostgres, startPostgres } from "../../../scripts/withPostgres.js";
import { postgresUrl } from "../support/database.js";
import { folderGatewayEnv, readGatewayBooks } from "../support/folderGateway.js";
import { eventually, siteFor } from "../support/processes.js";
import { remoteMarketplace } from "../support/remoteMarketplace.js";

/** Two servers, started at the same moment on an empty database, that take requests in turn. */
async function twoServers(t, site) {
  const servers = await Promise.all([site.serve(), site.serve()]);
  let turn = 0;
  const market = remoteMarketplace(() => servers[turn++ % 2].url);
  t.after(market.disconnectAll);
  const [organizer, agent] = await Promise.all([market.organizer(), market.representative()]);
  const act = await market.managedAct(agent);

  async function assertChatCrosses({ threadId }, text) {
    const sender = await market.connect(organizer, servers[0].url);
    const reader = await market.connect(act, servers[1].url);
    const heard = once(reader, "message:new", { signal: AbortSignal.timeout(10_000) });
    sender.emit("message:send", { threadId, clientTempId: String(turn++), text });
    assert.equal((await heard)[0].text, text);
  }
  return { servers, market, organizer, act, assertChatCrosses };
}

test("two servers on one PostgreSQL act as one", { skip: !postgresUrl }, async (t) => {
  const site = await siteFor(t);
  const books = join(site.folder, "gateway");
  Object.assign(site.env, folderGatewayEnv(books, 50));
  const { servers, market, organizer, act, assertChatCrosses } = await twoServers(t, site);
  const book = () => market.book({ organizer, act, gigFields: { inDays: 3 } });
  const bookings = await Promise.all(Array.from({ length: 10 }, book));

  await t.test("a chat crosses them, even a message too large for one notification", async () => {
    await assertChatCrosses(bookings[0], "Load-in is at five.");
    await assertChatCrosses(bookings[0], "語".repeat(2000));
  });

  await t.test(
    "each server's sockets hear a notification once, however many go together",
    async () => {
      const readers = await Promise.all(Array.from({ length: 30 }, () => market.talent()));
      const devices = readers.flatMap((reader) =>
        servers.map(({ url }) => ({ reader, url, heard: [] })),
      );
      for (const { reader, url, heard } of devices) {
        const socket = await market.connect(reader, url);
        socket.on("notification", (notification) => heard.push(notification));
      }
      await market.postGig(organizer, { title: "Crowded Fair" });
      await eventually(() => assert.ok(devices.every(({ heard }) => heard.length > 0)));
      const wording = ({ id, title, body }) => ({ id, title, body });
      for (const { reader, heard } of devices) {
        const { items } = await reader.get("/notifications");
        assert.match(items[0].title, /Crowded Fair/);
        assert.deepEqual(heard.map(wording), items.map(wording));
      }
    },
  );

  await t.test("each payout is asked for once", async () => {
    await Promise.all(
      bookings.map(({ id }) => organizer.post(`/bookings/${id}/cancel`, { refund: 55_000 })),
    );
    await eventually(() => assert.equal(readGatewayBooks(books).movements.length, 40));
    const payouts = readGatewayBooks(books).requests.filter((key) =>
      /:(net|commission)$/.test(key),
    );
    assert.equal(payouts.length, 20);
    assert.equal((await site.run(["audit"])).code, 0);
  });

  await t.test("wrong passwords are counted across both", async () => {
    const guess = () =>
      market.signedOut.attempt.post("/auth/sign-in", {
        email: organizer.email,
        password: "not the one",
      });
    let guesses = 0;
    while (guesses < 100 && (await guess()).status !== 429) guesses += 1;
    assert.ok(guesses > 0 && guesses < 100);
    assert.equal((await guess()).status, 429, "the other server refuses too");
  });
});

test(
  "servers outlive a crash of PostgreSQL",
  { skip: !postgresUrl || !findPostgres() },
  async (t) => {
    const postgres = await startPostgres({ durable: true });
    const site = await siteFor(t, { onPostgres: false, env: { DATABASE_URL: postgres.url } });
    t.after(postgres.stop);
    const { servers, market, organizer, act, assertChatCrosses } = await twoServers(t, site);
    const booking = await market.book({ organizer, act });
    const health = async () => (await market.signedOut.attempt.get("/health")).status;
    const dropped = once(await market.connect(act), "disconnect");

    await postgres.crash();
    assert.deepEqual([await health(), await health()], [503, 503]);
    await postgres.resume();
    await eventually(async () => assert.deepEqual([await health(), await health()], [200, 200]));

    await dropped; // Which tells the app to reconnect and catch up.
    await eventually(() => assertChatCrosses(booking, "Still there?"));
    for (const server of servers) {
      const { code, output } = await server.stop();
      assert.equal(code, 0, output);
      assert.ok(!output.includes(new URL(postgres.url).password));
    }
  },
);
