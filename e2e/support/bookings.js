import { expect } from "@playwright/test";
import { fill, tap } from "./controls.js";

/** A booking between two new users, carried as far as `to`. */
export async function newBooking(market, { organizer: asOrganizer, act: asAct, ...deal } = {}) {
  const [organizer, act] = [await market.organizer(asOrganizer), await market.talent(asAct)];
  const booking = await market.book({ organizer, act, ...deal });
  return { organizer, act, booking, path: `/booking/${booking.id}` };
}

export const sheet = (page) => page.getByRole("dialog");

/** A card, or anything else with a test id, on the screen in front. */
export const part = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** Signs the contract that is on screen. */
export async function signAs(page, name) {
  await tap(page, "Sign");
  await fill(sheet(page), { "Your full name": name });
  await tap(sheet(page), /agree to it/, "checkbox");
  await tap(sheet(page), "Sign contract");
  await expect(sheet(page)).toBeHidden();
}
