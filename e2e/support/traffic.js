import { expect } from "@playwright/test";
import { text } from "./controls.js";

const QUIET_MS = 250;
const FAULT = { status: 503, json: {} };

const isCall = (request) => request.resourceType() === "xhr";

/** Watches a page's API calls, and makes the server "slow" or "failing" for them. */
export async function watchTraffic(page, server) {
  const open = new Set();
  let lastChange;
  let held = null;
  let asked = [];

  function finish(request) {
    if (open.delete(request)) lastChange = Date.now();
  }
  page.on("requestfinished", finish).on("requestfailed", finish);
  page.on("request", (request) => {
    if (!isCall(request)) return;
    open.add(request);
    asked.push(request.url().replace(/.*\/api/, ""));
    lastChange = Date.now();
  });
  if (server) {
    await page.route("**/api/**", (route) => {
      if (server === "failing") return route.fulfill(FAULT);
      return held ? held.push(route) : route.continue();
    });
  }

  async function settle() {
    lastChange = Date.now();
    const isQuiet = () => Date.now() - lastChange > QUIET_MS && (held || open.size === 0);
    await expect.poll(isQuiet, { intervals: [50] }).toBeTruthy();
  }

  return {
    settle,

    restart() {
      open.clear();
      asked = [];
      held = server === "slow" ? [] : null;
    },

    /** Answers the held calls, and gives the addresses that were asked for only after that. */
    async release() {
      const [firstWave, routes] = [new Set(asked), held];
      held = null;
      await Promise.all(routes.map((route) => route.continue()));
      await settle();
      return [...new Set(asked)].filter((address) => !firstWave.has(address));
    },
  };
}

/** Drops the network for a moment, after which the app reads again whatever it keeps up to date. */
export async function regainNetwork(page) {
  const traffic = await watchTraffic(page);
  for (const offline of [true, false]) {
    await page.context().setOffline(offline);
    await expect(text(page, "No connection")).toBeVisible({ visible: offline });
  }
  await traffic.settle();
}
