import { test as base, expect } from "@playwright/test";
import { MINUTE } from "@talent-booking/domain/time";
import { roomOf } from "../../server/src/platform/realtime.js";
import { startMarketplace } from "../../server/test/support/marketplace.js";
import { signedInStorage } from "./device.js";

// Chromium itself logs refused and failed requests, which tests bring about on purpose.
const NETWORK_NOISE = /status of (4\d\d|503)|net::ERR_|^WebSocket connection to/;

export const test = base.extend({
  marketEnv: [{}, { option: true }],

  /** The real server on a fresh database, serving the built web app. */
  market: async ({ marketEnv }, use) => {
    const market = await startMarketplace({ backgroundJobs: true, env: marketEnv });
    await use(market);
    await market.close();
  },

  /**
   * Opens the app on a new device, as `person` or with null signed out. Console errors fail the test.
   * It waits for the app's socket, since an event sent before then never reaches the screen.
   */
  openAs: async ({ browser, market }, use) => {
    const contexts = [];
    const errors = [];

    await use(async (person, path = "/", options = {}) => {
      const context = await browser.newContext({
        baseURL: market.url,
        storageState: person ? await signedInStorage(market.ctx, market.url, person) : undefined,
        ...options,
      });
      contexts.push(context);
      if (Math.abs(market.clock.now() - Date.now()) > MINUTE) {
        await context.clock.setSystemTime(market.clock.now());
      }
      const page = await context.newPage();
      page.on("pageerror", (error) => errors.push(error.stack));
      page.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_NOISE.test(message.text())) {
          errors.push(message.text());
        }
      });
      const socketCount = () =>
        market.ctx.sockets.of("/").adapter.rooms.get(roomOf(person.id))?.size ?? 0;
      const before = person?.role && socketCount();
      await page.goto(path);
      if (person?.role) await expect.poll(socketCount, { intervals: [25] }).toBeGreaterThan(before);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, "errors in the browser's console").toEqual([]);
  },
});

export { expect };
