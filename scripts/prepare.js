// npm runs this when it packs the project or installs it from git: both need the built web app.
// It also runs after an install in the checkout itself, which does not.
import { relative } from "node:path";
import { root } from "./run.js";
import { buildWebApp, installDependencies } from "./setUp.js";

const { npm_command: command, INIT_CWD: startedIn } = process.env;
const startedInCheckout = !relative(root, startedIn).startsWith("..");

if (["pack", "publish", "link"].includes(command) || !startedInCheckout) {
  await installDependencies();
  await buildWebApp();
}
