import { once } from "node:events";
import { join } from "node:path";
import { launch, root, stopWithParent } from "./run.js";
import { installDependencies } from "./setUp.js";

stopWithParent();
await installDependencies();

const port = process.env.PORT || "3000";
console.log("The demo will be open to every device on this network until you press Ctrl-C.");
const demo = launch(process.execPath, ["server/bin/talent-booking.js", "demo"], {
  env: { HOST: process.env.HOST || "0.0.0.0", PORT: port },
  stdio: ["ignore", "pipe", "inherit"],
});
demo.stdout.pipe(process.stdout);

// Expo starts second, so that its QR code is the last thing on the screen.
let expo;
demo.stdout.on("data", (output) => {
  if (expo || !output.includes("is running at")) return;
  const args = [join(root, "node_modules/expo/bin/cli"), "start", ...process.argv.slice(2)];
  expo = launch(process.execPath, args, { cwd: join(root, "mobile"), env: { API_PORT: port } });
  expo.on("exit", (code) => {
    process.exitCode = code;
    demo.kill();
  });
});

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => demo.kill());
const [code] = await once(demo, "exit");
process.exitCode ||= code;
expo?.kill();
