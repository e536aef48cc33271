import { startMailbox } from "../server/test/support/mailbox.js";
import { startSignInProvider } from "../server/test/support/signInProvider.js";
import {
  button,
  expect,
  expectAccessible,
  field,
  fill,
  tap,
  test as base,
  text,
} from "./support/index.js";

const whileRunning =
  (start) =>
  async ({ browserName: _ }, use) => {
    const server = await start();
    await use(server);
    await server.close();
  };

const test = base.extend({
  mailbox: whileRunning(startMailbox),
  provider: whileRunning(startSignInProvider),
  marketEnv: ({ mailbox, provider }, use) =>
    use({ SMTP_URL: mailbox.url, OIDC_PROVIDERS: provider.setting }),
});

test("a provider signs a new user in and leads to onboarding", async ({ provider, openAs }) => {
  provider.claims = { sub: "ana", email: "ana@example.com", email_verified: true };
  const page = await openAs(null);
  await tap(page, "Continue with Local ID");
  await expect(text(page, "What brings you here?")).toBeVisible();
});

test("a forgotten password is reset with a mailed code", async ({ market, mailbox, openAs }) => {
  const { email } = await market.talent();
  const page = await openAs(null, "/sign-in");
  await tap(page, "Forgot your password?");
  await fill(page, { "E-mail": email });
  await tap(page, "Send code");
  await fill(page, { Code: "123", "New password": "a new password" });
  await tap(page, "Save password");
  await expect(text(page, "That code is wrong or has expired")).toBeVisible();
  await expectAccessible(page);
  await fill(page, { Code: (await mailbox.take(email, /^Reset/)).code });
  await tap(page, "Save password");
  await expect(page).toHaveURL("/home");
});

test("Settings verifies the address, mutes a kind and changes language", async ({
  market,
  mailbox,
  openAs,
}) => {
  const act = await market.talent();
  const page = await openAs(act, "/settings");
  await tap(page, "Verify");
  await fill(page, { Code: (await mailbox.take(act.email)).code });
  await tap(page, "Verify e-mail");
  await expect(button(page, "Verify")).toBeHidden();

  await field(page, "Offers").click();
  await expect.poll(async () => (await act.get("/me")).mutedGroups).toEqual(["offers"]);
  await expectAccessible(page);

  await tap(page, "Español", "radio");
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "Ajustes" })).toBeVisible();
});

test("deleting an account waits for its confirmed booking to end", async ({ market, openAs }) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  const booking = await market.book({ organizer, act });
  const page = await openAs(act, "/settings");
  await tap(page, "Delete account");
  await expect(text(page, "You have a booking that is confirmed or on hold")).toBeVisible();
  await expect(text(page, "Invoices, signed contracts")).toBeVisible();
  await expect(button(page, "Delete my account")).toBeDisabled();
  await expectAccessible(page);

  await organizer.post(`/bookings/${booking.id}/cancel`, { refund: 105_000 });
  await tap(page, "I understand that this cannot be undone", "checkbox");
  await tap(page, "Delete my account");
  await expect(page).toHaveURL("/welcome");
  expect((await act.attempt.get("/me")).status).toBe(401);
});

test("Settings leads straight to the payout account", async ({ market, openAs }) => {
  const page = await openAs(await market.talent(), "/settings");
  await tap(page, /^Payout account/);
  await expect(text(page, "Account ending in 6789")).toBeVisible();
});

test("the open drawer is accessible on a wide screen", async ({ market, openAs }) => {
  const viewport = { width: 1280, height: 800 };
  const page = await openAs(await market.representative(), "/home", { viewport });
  await tap(page, "Open menu");
  await expect(page.getByRole("dialog", { name: "Menu" })).toBeVisible();
  await expectAccessible(page);
});
