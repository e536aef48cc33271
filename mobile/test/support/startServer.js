const { spawn } = require("node:child_process");
const { mkdtempSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { createInterface } = require("node:readline");

const COMMAND = path.join(__dirname, "../../../server/bin/talent-booking.js");

/** Starts the real demo server, on a loopback port and a throwaway folder. */
module.exports = async () => {
  const folder = mkdtempSync(path.join(tmpdir(), "app-tests-"));
  const child = spawn(process.execPath, [COMMAND, "demo"], {
    env: { PORT: "0", DATA_DIR: folder, RATE_LIMITS: "off", LOG_LEVEL: "error" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.demoServer = { child, folder };
  for await (const line of createInterface(child.stdout)) {
    process.env.TEST_API_URL = line.match(/is running at (\S+)/)?.[1] ?? "";
    if (process.env.TEST_API_URL) return;
  }
  throw new Error("The demo server did not start.");
};
