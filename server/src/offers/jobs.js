import { runOfferTimer } from "./timers.js";

export default { "offers.timer": runOfferTimer };
