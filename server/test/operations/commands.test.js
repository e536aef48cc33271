import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { postgresUrl } from "../support/database.js";
import { folderGatewayEnv, readGatewayBooks } from "../support/folderGateway.js";
import { eventually, siteFor, startCommand } from "../support/processes.js";
import { remoteMarketplace } from "../support/remoteMarketplace.js";

const PASSWORD = "a staff password";

test("the commands work beside a running server", async (t) => {
  const site = await siteFor(t);
  const books = join(site.folder, "gateway");
  Object.assign(site.env, folderGatewayEnv(books, 300), { LOG_LEVEL: "trace" });
  let server = await site.serve();
  const market = remoteMarketplace(() => server.url);
  const [organizer, act] = await Promise.all([market.organizer(), market.talent()]);
  const booking = await market.book({ organizer, act });

  await t.test("serve has no sample users", async () => {
    const { status } = await market.signedOut.attempt.post("/demo/sign-in", { role: "talent" });
    assert.equal(status, 404);
  });

  await t.test("staff add makes a login, and says why when it cannot", async () => {
    const add = (input) => site.run(["staff", "add", "help@example.com"], { input });
    assert.deepEqual(await add("short\n"), {
      code: 1,
      output: "password: Use at least 8 characters.\n",
    });
    assert.equal((await add(`${PASSWORD}\n`)).code, 0);
    const login = { email: "help@example.com", password: PASSWORD };
    assert.equal((await market.signedOut.post("/auth/sign-in", login)).user.role, "support");
  });

  await t.test("audit is clean", async () => {
    const { code, output } = await site.run(["audit"]);
    assert.equal(code, 0, output);
  });

  await t.test("a second server is refused the folder, or the port", async () => {
    const env = { ...site.env, PORT: new URL(server.url).port };
    const { code, output } = await startCommand(["serve"], env).ended;
    assert.equal(code, 1);
    assert.match(output, postgresUrl ? /Port \d+ is in use/ : /Another process is using/);
  });

  await t.test("stopping finishes the payment that is under way, and logs no secret", async () => {
    const unpaid = await market.book({ organizer, act, to: "awaiting_payment" });
    await market.connect(act);
    const paying = organizer.post(`/bookings/${unpaid.id}/pay`, { cardId: organizer.cardId });
    await eventually(() => assert.equal(readGatewayBooks(books).requests.length, 2));
    const { code, output } = await server.stop();
    assert.equal(code, 0, output);
    assert.equal((await paying).status, "confirmed");

    const secrets = [PASSWORD, act.password, act.refreshToken, market.tokenOf(act.id), "4242 4242"];
    if (postgresUrl) secrets.push(new URL(postgresUrl).password);
    assert.deepEqual(
      secrets.filter((secret) => secret && output.includes(secret)),
      [],
    );
  });

  await t.test("data and sign-ins outlive a stop and a crash", async () => {
    server = await site.serve();
    const gig = await market.postGig(organizer);
    await server.stop("SIGKILL");
    server = await site.serve();
    assert.equal((await act.get(`/gigs/${gig.id}`)).title, gig.title);
    assert.equal((await act.get(`/bookings/${booking.id}`)).status, "confirmed");
    await server.stop();
  });

  await t.test("audit exits 1 when the gateway's books disagree", async () => {
    Object.assign(site.env, folderGatewayEnv(join(site.folder, "other books")));
    const { code, output } = await site.run(["audit"]);
    assert.equal(code, 1);
    assert.match(output, new RegExp(`Booking ${booking.id}: gateway operation`));
  });
});

test(
  "a demo that was interrupted is made again, whole",
  { skip: Boolean(postgresUrl) },
  async (t) => {
    const site = await siteFor(t, { env: { DATABASE_URL: "postgres://127.0.0.1:1/ignored" } });
    const interrupted = startCommand(["demo"], site.env);
    const cluster = join(site.env.DATA_DIR, "demo/database/cluster");
    await eventually(() => assert.ok(existsSync(join(cluster, "postmaster.pid"))));
    await interrupted.stop("SIGKILL");

    const first = await site.serve({}, { command: "demo" });
    assert.match(first.output(), /Making the sample marketplace/);
    const market = remoteMarketplace(() => first.url);
    for (const role of ["talent", "representative", "organizer"]) {
      assert.equal((await market.signedOut.post("/demo/sign-in", { role })).user.role, role);
    }
    assert.equal((await site.run(["audit", "--demo"])).code, 0);
    await first.stop();

    const second = await site.serve({}, { command: "demo" });
    assert.doesNotMatch(second.output(), /Making/);
  },
);
