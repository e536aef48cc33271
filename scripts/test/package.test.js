import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { eventually, siteFor } from "../../server/test/support/processes.js";
import { remoteMarketplace, startingIn } from "../../server/test/support/remoteMarketplace.js";
import { root } from "../run.js";

// Under `npm test` these would point a nested npm back at the checkout.
const OWN_RUN =
  /^(npm_(config_local_prefix|package_.*|lifecycle_.*|command)|INIT_CWD|NODE_TEST_CONTEXT)$/;
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OWN_RUN.test(name)));
const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, env, maxBuffer: 2 ** 26 });

async function assertServesApp(url) {
  const page = await (await fetch(`${url}/bookings`)).text();
  const script = await fetch(url + page.match(/<script src="([^"]+)"/)[1]);
  assert.equal(script.status, 200);
  assert.match(script.headers.get("content-encoding"), /^(br|gzip)$/);

  const assets = (await script.text()).match(/(?<=")\/assets\/[^"]+\.\w+(?=")/g);
  for (const asset of new Set(assets)) {
    assert.equal((await fetch(url + asset, { method: "HEAD" })).status, 200, asset);
  }
}

async function assertRunsMainJob(url) {
  const market = remoteMarketplace(() => url);
  await market.signedOut.post("/demo/sign-in", { role: "talent" });
  const [organizer, act] = await Promise.all([market.organizer(), market.talent()]);
  const { id } = await market.book({ organizer, act, amount: 90_000, gigFields: startingIn(10) });
  await eventually(() => organizer.post(`/bookings/${id}/confirm-performed`));
  await eventually(async () => {
    const { status, payout } = await act.get(`/bookings/${id}`);
    assert.deepEqual([status, payout.net], ["paid_out", 90_000]);
  });
}

async function assertInstallsFrom(t, findSource) {
  const site = await siteFor(t, { onPostgres: false });
  const project = join(site.folder, "project");
  await mkdir(project);
  await writeFile(join(project, "package.json"), "{}");
  await npm(project, "install", "--no-audit", "--prefer-offline", await findSource(site.folder));
  assert.ok(!existsSync(join(project, "node_modules/expo")));

  const bin = join(project, "node_modules/.bin/talent-booking");
  const { url } = await site.serve({}, { command: "demo", bin, cwd: project });
  await assertServesApp(url);
  await assertRunsMainJob(url);
}

describe(
  "installed outside the checkout, the demo serves the app and runs the main job",
  { concurrency: true },
  () => {
    test("from the tarball", (t) =>
      assertInstallsFrom(t, async (folder) => {
        const { stdout } = await npm(root, "pack", "--pack-destination", folder);
        return join(folder, stdout.trim().split("\n").at(-1));
      }));

    test("from a git URL", { skip: !existsSync(join(root, ".git")) }, (t) =>
      assertInstallsFrom(t, () => `git+${pathToFileURL(root)}`),
    );
  },
);
