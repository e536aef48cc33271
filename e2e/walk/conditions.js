import { LONG_NAMES, USUAL_NAMES } from "./names.js";

const SMALL = { width: 360, height: 640 };
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };

/**
 * With no `names` the accounts are new. `server` is "slow", "failing" or "offline".
 * The tests walk those that are `always` on, and `npm run walk` all of them.
 */
export const CONDITIONS = {
  "small-es": { viewport: SMALL, language: "es", names: LONG_NAMES },
  "small-en": { viewport: SMALL, language: "en", names: LONG_NAMES },
  "phone-es": { viewport: PHONE, language: "es", names: USUAL_NAMES },
  "phone-en": { viewport: PHONE, language: "en", names: USUAL_NAMES },
  "desktop-es": { viewport: DESKTOP, language: "es", names: USUAL_NAMES },
  "desktop-en": { viewport: DESKTOP, language: "en", names: LONG_NAMES },
  "large-text": { viewport: PHONE, language: "en", names: USUAL_NAMES, hasLargeText: true },
  empty: { viewport: SMALL, language: "es", always: true },
  slow: { viewport: PHONE, language: "en", names: USUAL_NAMES, server: "slow" },
  failing: { viewport: SMALL, language: "es", names: USUAL_NAMES, server: "failing" },
  offline: { viewport: PHONE, language: "en", names: USUAL_NAMES, server: "offline" },
};
