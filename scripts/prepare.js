// npm runs this when it packs the project or installs it from git: both need the built web app.
// It also runs after an install in the checkout itself, which does not.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { join, relative } from "node:path";
import { root } from "./run.js";
import { buildWebApp, installDependencies } from "./setUp.js";

const { env } = process;

// `npm install --global GIT_URL` links its temporary clone in the place where it is about to
// unpack the package, and then fails on that link.
function undoLinkToClone() {
  const place = join(env.npm_config_global_prefix, "lib/node_modules", env.npm_package_name);
  if (!existsSync(place) || realpathSync(place) !== realpathSync(root)) return;
  unlinkSync(place);
  mkdirSync(place);
}

const isGitInstall = Boolean(env._PACOTE_NO_PREPARE_);
const isPacking = ["pack", "publish", "link"].includes(env.npm_command);
const startedElsewhere = relative(root, env.INIT_CWD).startsWith("..");

if (isGitInstall) undoLinkToClone();
if (isPacking || startedElsewhere) {
  await installDependencies();
  await buildWebApp();
}
