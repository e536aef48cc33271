import { join } from "node:path";
import { startMailbox } from "../server/test/support/mailbox.js";
import { expect, findViolations, test as base } from "./support/index.js";
import { CONDITIONS } from "./walk/conditions.js";
import { doubleText, findFlaws, scrollOn, startAfresh } from "./walk/inspection.js";
import { STOPS } from "./walk/stops.js";
import { watchTraffic } from "./support/traffic.js";
import { tapTranslated } from "./walk/wording.js";
import { emptyWorld, fullWorld } from "./walk/world.js";

const PICTURES = process.env.WALK_PICTURES;
const ONLY = new RegExp(process.env.WALK_STOPS ?? "");
const LOADING = "[role=progressbar]:not([aria-valuenow]):visible";
// Like a further page, this is asked for only once its list has ended.
const LIST_ENDS = /^\/discover\/widening/;
const MOST_PICTURES_OF_A_STOP = 4;

const test = base.extend({
  async marketEnv({ browserName: _ }, use) {
    const mailbox = await startMailbox();
    await use({ SMTP_URL: mailbox.url });
    await mailbox.close();
  },
});
test.describe.configure({ mode: "parallel", timeout: 20 * 60_000 });

const nameOf = (stop) => stop.map((step) => step.name ?? step).join(" ");

/** Sheets need something to open on, and a new account has no records to visit. */
function isReachable([path, ...steps], { names, server }, role) {
  if (steps.length > 0) return names && !server;
  return (
    names || [...path.matchAll(/:(\w+)/g)].every(([, id]) => id === "act" && role === "talent")
  );
}

async function photograph(page, name) {
  for (let part = 1; part <= MOST_PICTURES_OF_A_STOP; part++) {
    await page.screenshot({ path: join(PICTURES, `${name}.${part}.png`) });
    if (!(await page.evaluate(scrollOn))) return;
    await page.waitForTimeout(100);
  }
}

async function openDevice(
  { market, openAs },
  { viewport, language, names, server, hasLargeText },
  role,
) {
  const world = names ? await fullWorld(market, names) : await emptyWorld(market);
  const person = role === "newcomer" ? await market.newcomer() : (world[role] ?? null);
  const user = person && (await person.patch("/me", { language }));
  const locale = language === "es" ? "es-ES" : "en-US";
  const page = await openAs(person, "/", { viewport, locale });
  await page.addInitScript(startAfresh, { user, isOnline: server !== "offline" });
  if (hasLargeText) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Page.enable");
    await devTools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  }
  return { page, ids: world.ids, traffic: await watchTraffic(page, server) };
}

async function arrive({ page, ids, traffic }, condition, [path, ...steps]) {
  const tap = (english) => tapTranslated(page, condition.language, english);
  await page.goto("about:blank");
  traffic.restart();
  await page.goto(path.replace(/:(\w+)/g, (_, name) => ids[name]));
  await page.locator("[role=main]").last().waitFor();
  await traffic.settle();
  for (const step of steps) {
    await (typeof step === "string" ? tap(step) : step(page, { tap, ids }));
    await traffic.settle();
  }
  if (condition.server !== "slow") await expect(page.locator(LOADING)).toHaveCount(0);
  if (condition.hasLargeText) {
    await page.evaluate(doubleText);
    await traffic.settle();
  }
}

async function inspect({ page, traffic }, condition, pictureName) {
  const flaws = [...(await findViolations(page)), ...(await page.evaluate(findFlaws))];
  if (PICTURES) await photograph(page, pictureName);
  const late = condition.server === "slow" ? await traffic.release() : [];
  return [
    ...flaws,
    ...late.filter((path) => !LIST_ENDS.test(path)).map((path) => `second round trip: ${path}`),
  ];
}

for (const [title, condition] of Object.entries(CONDITIONS)) {
  if (!condition.always && !PICTURES) continue;
  for (const [role, stops] of Object.entries(STOPS)) {
    if (role === "unsigned" && !condition.names) continue;

    test(`${title}: every screen of ${role}`, async ({ market, openAs }) => {
      const device = await openDevice({ market, openAs }, condition, role);
      const findings = [];
      for (const [position, stop] of stops.entries()) {
        const name = nameOf(stop);
        if (!isReachable(stop, condition, role) || !ONLY.test(name)) continue;
        const file = `${String(position).padStart(2, "0")}${name.replace(/\W+/g, "-")}`;
        const flaws = await arrive(device, condition, stop)
          .then(() => inspect(device, condition, join(title, role, file)))
          .catch((error) => [error.message.slice(0, 300)]);
        findings.push(...flaws.map((flaw) => `${name}: ${flaw}`));
      }
      expect(findings).toEqual([]);
    });
  }
}
