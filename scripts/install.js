// Lets `npm run lint`, `bench` and `faults` work on a fresh clone.
import { installDependencies } from "./setUp.js";

await installDependencies();
