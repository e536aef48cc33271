// Kills a real server again and again while money and messages move, then checks what is left.
import assert from "node:assert/strict";
import { join } from "node:path";
import { parseArgs } from "node:util";
import * as z from "zod";
import { findPostgres, startPostgres } from "../../../scripts/withPostgres.js";
import { folderGatewayEnv } from "../support/folderGateway.js";
import { createSite, eventually } from "../support/processes.js";
import { createTraffic } from "./traffic.js";
import { verifyMoney, verifyRecords } from "./verify.js";

const GATEWAY_DELAY_MS = 120;
const KILLS_PER_DATABASE_CRASH = 5;

const { values } = parseArgs({
  options: { kills: { type: "string" }, engine: { type: "string" } },
});
const { kills, engine } = z
  .object({
    kills: z.coerce.number().int().min(1).max(500).default(50),
    engine: z.enum(["embedded", "postgres"]).optional(),
  })
  .parse(values);

// A client that gets a wrong answer fails the run, but only after its servers are cleared away.
const clientFault = new Promise((_, reject) => process.on("unhandledRejection", reject));
const interruption = new Promise((_, reject) => {
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => reject(new Error(signal)));
});

async function withstandFaults(site, postgres) {
  const books = join(site.folder, "gateway");
  Object.assign(site.env, folderGatewayEnv(books, GATEWAY_DELAY_MS), { RATE_LIMITS: "off" });
  let server = await site.serve();
  // Keeping the port means that clients never knock on one that another program has taken.
  site.env.PORT = new URL(server.url).port;
  const traffic = await createTraffic(() => server.url);

  let crashes = 0;
  for (let kill = 0; kill < kills; kill += 1) {
    await traffic.flow();
    if (postgres && kill % KILLS_PER_DATABASE_CRASH === 0) {
      await postgres.crash();
      await postgres.resume();
      crashes += 1;
      await traffic.flow();
    }
    const { code, output } = await server.stop("SIGKILL");
    assert.equal(code, null, `The server had already ended by itself:\n${output}`);
    server = await site.serve();
    process.stdout.write(".");
  }

  await traffic.finish();
  const movements = await eventually(() => verifyMoney(traffic, books));
  await eventually(() => verifyRecords(traffic));
  const audit = await site.run(["audit"]);
  assert.equal(audit.code, 0, audit.output);
  const { bookings, messages } = traffic.record;
  console.log(
    `\n${kills} kills and ${crashes} crashes of PostgreSQL. ` +
      `${bookings.length} bookings, ${movements} movements of money and ${messages.length} ` +
      "messages: none lost, none doubled, and the audit is clean.",
  );
}

async function runOn(name) {
  console.log(`On the ${name} engine`);
  const postgres = name === "postgres" ? await startPostgres({ durable: true }) : undefined;
  const site = await createSite({ onPostgres: false, env: { DATABASE_URL: postgres?.url ?? "" } });
  try {
    await Promise.race([withstandFaults(site, postgres), clientFault, interruption]);
  } finally {
    await site.close();
    await postgres?.stop();
  }
}

try {
  if (engine !== "postgres") await runOn("embedded");
  if (engine === "embedded") process.exit();
  if (engine || findPostgres() || process.env.CI) await runOn("postgres");
  else console.log("Not run on PostgreSQL, which is not installed.");
} catch (error) {
  console.error(error);
  // Clients that are still retrying would otherwise keep this process alive.
  process.exit(1);
}
