// Walks every screen under every condition and keeps the pictures. Arguments go to Playwright.
import { run } from "./run.js";
import { buildWebApp, installDependencies } from "./setUp.js";

await installDependencies();
await buildWebApp();
await run("npx", ["playwright", "test", "e2e/walk.spec.js", ...process.argv.slice(2)], {
  env: { WALK_PICTURES: "walk-pictures" },
});
