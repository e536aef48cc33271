import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

// On Windows npm is a batch file, which only a shell can start.
const needsShell = (command) => process.platform === "win32" && command.startsWith("np");

export const launch = (command, args, { env, ...options } = {}) =>
  spawn(command, args, {
    cwd: root,
    stdio: "inherit",
    shell: needsShell(command),
    env: { EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
    ...options,
  });

export async function run(command, args, options) {
  const [code, signal] = await once(launch(command, args, options), "exit");
  if (code !== 0) throw new Error(`${command} ${args[0]} ended with ${signal ?? code}.`);
}

/** A signal sent to npm ends only the shell that started this process, which would then linger. */
export function stopWithParent() {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), 200).unref();
}
