import { confirmWith, expect, field, fill, fromDrawer, tap, test, text } from "./support/index.js";

async function swipe(page, fromX, toX) {
  await page.mouse.move(fromX, 700);
  await page.mouse.down();
  await page.mouse.move(toX, 700, { steps: 8 });
  await page.mouse.up();
}

test("a link opens above Home, and swiping moves between tabs", async ({ market, openAs }) => {
  const page = await openAs(await market.organizer(), "/settings");
  await tap(page, "Back");
  await expect(page).toHaveURL("/home");
  await expect(text(page, "No upcoming bookings")).toBeVisible();
  await swipe(page, 380, 100);
  await expect(page.getByRole("tab", { name: "Gigs", selected: true }).last()).toBeVisible();
  await swipe(page, 100, 380);
  await expect(page).toHaveURL("/home");
});

test("a sheet asks before typed text is thrown away", async ({ market, openAs }) => {
  const page = await openAs(await market.organizer(), "/settings");
  await tap(page, "Edit");
  await fill(page, { "Organization name": "Harbor Foundation" });
  await tap(page, "Close");
  await confirmWith(page, "Keep editing");
  await expect(field(page, "Organization name")).toHaveValue("Harbor Foundation");
  await page.keyboard.press("Escape");
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("alertdialog")).toHaveCount(0);
  await tap(page, "Close");
  await confirmWith(page, "Discard");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(text(page, "Lakeside Events")).toBeVisible();
});

test("on a wide screen, Escape or a click beside the column dismisses a question", async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.organizer(), "/", {
    viewport: { width: 1280, height: 800 },
  });
  for (const dismiss of [() => page.keyboard.press("Escape"), () => page.mouse.click(40, 400)]) {
    await page.goto("/home");
    await fromDrawer(page, "Sign out");
    await expect(page.getByRole("alertdialog")).toBeVisible();
    await dismiss();
    await expect(page.getByRole("alertdialog")).toHaveCount(0);
  }
});
