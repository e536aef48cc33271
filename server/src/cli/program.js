import "./heapGrowth.js";
import { resolve } from "node:path";
import { json } from "node:stream/consumers";
import { Command } from "commander";
import { saveBackup } from "../backups/file.js";
import { restoreBackup } from "../backups/restore.js";
import { checkGateway } from "../payments/conformance.js";
import { loadGateway } from "../payments/gateways.js";
import { hasDatabase } from "../platform/database/open.js";
import { describeError } from "../platform/logging.js";
import { OperatorError, readSettings } from "../platform/settings.js";
import { version } from "../platform/version.js";
import { demoSettings, prepareDemo } from "./demo.js";
import { withDatabase } from "./lifetimes.js";
import { readPassword } from "./password.js";
import { serve } from "./serve.js";
import { runTask } from "./tasks.js";

const DEMO_OPTION = ["--demo", "use the demo's database"];
const settingsFor = ({ demo }) => (demo ? demoSettings : readSettings)(process.env);
const placeOf = ({ databaseUrl, dataDir }) => (databaseUrl ? "PostgreSQL" : dataDir);

const program = new Command("talent-booking").version(version).showHelpAfterError();

program
  .command("serve")
  .description("migrate the database, then serve the API, sockets, jobs and web app")
  .action(() => serve(readSettings(process.env)));

program
  .command("demo")
  .description("serve a sample marketplace from its own database, with one-tap sign-in")
  .option("--reset", "discard the demo's data and make it again")
  .action(async (options) => {
    const settings = demoSettings(process.env);
    await prepareDemo(settings, options);
    await serve(settings);
  });

program
  .command("staff")
  .description("manage support logins")
  .command("add <email>")
  .description("create a support login; the password is read from standard input")
  .option(...DEMO_OPTION)
  .action(async (email, options) => {
    const settings = settingsFor(options);
    const password = await readPassword();
    await runTask(settings, "addStaff", { email, password }, json);
    console.log(`${email} can now sign in at /support.`);
  });

program
  .command("backup <file>")
  .description("write all data and images to a file that only you can read")
  .option(...DEMO_OPTION)
  .action(async (file, options) => {
    const settings = settingsFor(options);
    if (!hasDatabase(settings)) {
      throw new OperatorError(`${settings.dataDir} has no database. Set DATA_DIR or DATABASE_URL.`);
    }
    await runTask(settings, "backup", {}, (lines) => saveBackup(lines, file));
    console.log(`Backed up ${placeOf(settings)} to ${file}.`);
  });

program
  .command("restore <file>")
  .description("load a backup into an empty database, on either engine")
  .action(async (file) => {
    const settings = readSettings(process.env);
    await withDatabase(settings, ({ db }) => restoreBackup(db, file));
    console.log(`Restored ${file} into ${placeOf(settings)}.`);
  });

program
  .command("audit")
  .description("check the ledger against bookings and the gateway; exits 1 on a mismatch")
  .option(...DEMO_OPTION)
  .action(async (options) => {
    const settings = settingsFor(options);
    const mismatches = await runTask(settings, "audit", {}, json);
    for (const mismatch of mismatches) console.log(mismatch);
    console.log(`Audited ${placeOf(settings)}. Mismatches: ${mismatches.length}.`);
    if (mismatches.length > 0) process.exitCode = 1;
  });

program
  .command("gateway")
  .description("work with payment gateway modules")
  .command("check <module>")
  .description("test a gateway module against its provider's sandbox; exits 1 if it falls short")
  .option("--card <number>", "a card that works", "4242424242424242")
  .option("--declined-card <number>", "a card that saves, then is declined", "4000000000000002")
  .option("--account <number>", "a payout account that works", "000123456789")
  .option("--failing-account <number>", "an account that saves, then fails", "000111111116")
  .option("--currency <code>", "the currency to use", "USD")
  .action(async (module, sandbox) => {
    const results = await checkGateway(() => loadGateway({ gateway: resolve(module) }), sandbox);
    for (const { name, problem } of results) {
      console.log(problem ? `FAILED  ${name}: ${problem}` : `ok      ${name}`);
    }
    if (results.some(({ problem }) => problem)) process.exitCode = 1;
  });

export async function runCommand(args) {
  try {
    await program.parseAsync(args, { from: "user" });
  } catch (error) {
    // A failed system call, such as opening a missing file, explains itself too.
    const isExplained = error instanceof OperatorError || error.syscall;
    console.error(isExplained ? error.message : describeError(error).stack);
    process.exitCode = 1;
  }
}
