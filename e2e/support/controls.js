import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

// Screens behind the one in front stay mounted, so everything here looks only at what shows.
const showing = (locator) => locator.filter({ visible: true });

export const text = (scope, words) => showing(scope.getByText(words)).first();

export const field = (scope, label) => showing(scope.getByLabel(label, { exact: true }));

export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const toast = (page) => page.getByRole("alert");

/** Taps a button by its whole name, or by a pattern. Other roles: tab, radio, checkbox, menuitem. */
export const tap = (scope, name, role = "button") =>
  scope.getByRole(role, { name, exact: true }).click();

/** Fills fields by label. Dates are written "2027-06-12" and times "19:00". */
export async function fill(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await field(scope, label).fill(String(value));
  }
}

export const fillMoment = (scope, label, { date, time }) =>
  fill(scope, { [`${label}: date`]: date, [`${label}: time`]: time });

export async function chooseCity(scope, name, label = "City") {
  await field(scope, label).fill(name);
  await scope.getByTestId("city-matches").getByRole("button", { name }).first().click();
}

export const confirmWith = (page, name) => tap(page.getByRole("alertdialog"), name);

export async function fromMenu(page, name) {
  await tap(page, "More actions");
  await tap(page, name, "menuitem");
}

export async function fromDrawer(page, name) {
  await tap(page, "Open menu");
  await tap(page.getByRole("dialog", { name: "Menu" }), name);
}

export async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

export async function expectAccessible(page) {
  await expect(page.getByRole("main").or(page.getByRole("dialog")).first()).toBeVisible();
  expect(await findViolations(page)).toEqual([]);
}
