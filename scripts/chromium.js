import { findProgram } from "./findProgram.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "Google Chrome"];
const MAC_CHROME = "/Applications/Google Chrome.app/Contents/MacOS";

/** The browser for Playwright's `executablePath`. Undefined leaves Playwright to use its own. */
export const findChromium = () => process.env.CHROMIUM_PATH || findProgram(NAMES, [MAC_CHROME]);
