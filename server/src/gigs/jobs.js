import { runGigTimer } from "./timers.js";

export default { "gigs.timer": runGigTimer };
