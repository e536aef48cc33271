import { execFile, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync, readdirSync, realpathSync } from "node:fs";
import { appendFile, chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { findProgram } from "./findProgram.js";
import { freePort } from "./freePort.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const SIGN_IN = ["--username=postgres", "--auth=scram-sha-256", "--pwfile=password"];
const UNICODE = process.platform === "darwin" ? "en_US.UTF-8" : "C.UTF-8";
const SAME_TEXT_RULES_AS_EMBEDDED = ["--encoding=UTF8", "--locale=C", `--lc-ctype=${UNICODE}`];
const NOT_DURABLE = ["fsync = off", "synchronous_commit = off", "full_page_writes = off"];

/** The folder of PostgreSQL's server programs, if they are installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions.sort((a, b) => b - a).map((v) => join(DEBIAN_VERSIONS, v, "bin"));
  const initdb = findProgram(["initdb"], folders);
  return initdb && dirname(realpathSync(initdb));
}

// PostgreSQL refuses to run as root.
function serverAccount() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

/** A throwaway server on loopback. `settings` are extra lines for postgresql.conf. */
export async function startPostgres({ durable = false, settings = [] } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL's server programs (initdb, pg_ctl) were not found.");
  const account = serverAccount();
  const folder = await mkdtemp(join(tmpdir(), "postgres-"));
  if (account.uid) await chown(folder, account.uid, account.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(programs, program), ["-D", "data", ...args], {
      cwd: folder,
      ...account,
    });

  const password = randomUUID();
  const port = await freePort();
  await writeFile(join(folder, "password"), password);
  await run("initdb", ...SIGN_IN, ...SAME_TEXT_RULES_AS_EMBEDDED, "--no-sync");
  const lines = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    "max_connections = 300",
    ...(durable ? [] : NOT_DURABLE),
    ...settings,
  ];
  await appendFile(join(folder, "data", "postgresql.conf"), lines.join("\n"));

  const resume = () => run("pg_ctl", "start", "--log=server.log");
  const crash = () => run("pg_ctl", "stop", "--mode=immediate");
  await resume();
  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    crash,
    resume,
    async stop() {
      if (existsSync(join(folder, "data", "postmaster.pid"))) await crash();
      await rm(folder, { recursive: true, force: true });
    },
  };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [command, ...args] = process.argv.slice(2);
  const postgres = await startPostgres();
  try {
    const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
    const child = spawn(command, args, { env, stdio: "inherit" });
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
    const [code] = await once(child, "exit");
    process.exitCode = code ?? 1;
  } finally {
    await postgres.stop();
  }
}
