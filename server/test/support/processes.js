import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { createPostgresDatabase, postgresUrl } from "./database.js";

const CHECKOUT_BIN = fileURLToPath(new URL("../../bin/talent-booking.js", import.meta.url));

export function startCommand(args, env, { bin = CHECKOUT_BIN, cwd, input = "" } = {}) {
  const child = spawn(process.execPath, [bin, ...args], {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", ...env },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  child.stdin.end(input);
  const ended = once(child, "close").then(([code]) => ({ code, output }));
  return {
    pid: child.pid,
    ended,
    output: () => output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
    /** The first match of `pattern` in what the process prints. */
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        const look = () => pattern.test(output) && resolve(output.match(pattern));
        child.stdout.on("data", look);
        look();
        ended.then(() => reject(new Error(`talent-booking ${args[0]} ended:\n${output}`)));
      }),
  };
}

/** Runs the real command to its end: `{ code, output }`. */
export const runCommand = (args, env, options) => startCommand(args, env, options).ended;

export async function startServer(env, { command = "serve", ...options } = {}) {
  const server = startCommand([command], env, options);
  const [, url] = await server.printed(/is running at (\S+)\n/);
  return { ...server, url };
}

/** Somewhere to run the real commands. `close` ends its servers and removes its data. */
export async function createSite({ onPostgres = Boolean(postgresUrl), env: extra } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "site-"));
  const database = onPostgres ? await createPostgresDatabase() : undefined;
  const env = { DATA_DIR: join(folder, "data"), DATABASE_URL: database?.url ?? "", ...extra };
  const servers = [];
  return {
    folder,
    env,
    run: (args, options) => runCommand(args, env, options),
    async serve(moreEnv, options) {
      const server = await startServer({ ...env, ...moreEnv }, options);
      servers.push(server);
      return server;
    },
    async close() {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      await database?.drop();
      await rm(folder, { recursive: true });
    },
  };
}

/** A site that closes when the test `t` ends. */
export async function siteFor(t, options) {
  const site = await createSite(options);
  t.after(site.close);
  return site;
}

/** Repeats `check` until it stops throwing, for what jobs and other processes do in their own time. */
export async function eventually(check, patienceMs = 60_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}
