import { stopWithParent } from "./run.js";
import { buildWebApp, installDependencies } from "./setUp.js";

stopWithParent();
await installDependencies();
await buildWebApp();
const { runCommand } = await import("../server/src/cli/program.js");
await runCommand(["demo", ...process.argv.slice(2)]);
