import { createInterface } from "node:readline";

/** The first line of standard input. At a terminal it is asked for, and not shown. */
export async function readPassword() {
  const terminal = Boolean(process.stdin.isTTY);
  if (terminal) process.stderr.write("Password: ");
  const lines = createInterface({ input: process.stdin, terminal });
  lines.on("SIGINT", () => process.exit(130));
  const { value = "" } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (terminal) process.stderr.write("\n");
  return value;
}
