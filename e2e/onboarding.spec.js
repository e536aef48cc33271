import {
  button,
  chooseCity,
  expect,
  expectAccessible,
  field,
  fill,
  fromDrawer,
  tap,
  test,
  text,
} from "./support/index.js";

async function signUpAs(page, role) {
  await tap(page, "Create account");
  await fill(page, {
    "Your name": "Ana Ruiz",
    "E-mail": "Ana@Example.com ",
    Password: "open sesame",
  });
  await expectAccessible(page);
  await tap(page, "Create account");
  await tap(page, new RegExp(`^${role}`), "radio");
  await expectAccessible(page);
  await tap(page, "Continue");
}

async function describeAct(page) {
  await fill(page, { "Stage name": "Velvet Hour", "Travel radius": 50 });
  await chooseCity(page, "Austin", "Home city");
  await tap(page, "Band", "checkbox");
}

test("an organizer signs up, is told of a wrong card number, and saves a card", async ({
  openAs,
}) => {
  const page = await openAs(null);
  await signUpAs(page, "Organizer");
  await fill(page, { "Organization name": "Lakeside Events", City: "Aus" });
  await tap(page, "Continue");
  await expect(text(page, "Choose a city from the list.")).toBeVisible();
  await chooseCity(page, "Austin");
  await tap(page, "Continue");

  await expect(text(page, "Test payments")).toBeVisible();
  await fill(page, { "Card number": "1234 5678 9012 3456" });
  await tap(page, "Save card");
  await expect(field(page, "Card number")).toHaveAttribute("aria-invalid", "true");
  await expectAccessible(page);
  await tap(page, "Fill in");
  await tap(page, "Save card");
  await expect(page.getByRole("tab", { name: "Gigs" })).toBeVisible();
});

test("a representative creates a first act, and can close the app halfway", async ({ openAs }) => {
  const page = await openAs(null);
  await signUpAs(page, "Representative");
  await fill(page, { "Agency name": "Northside Agency" });
  await tap(page, "Continue");
  await expect(text(page, "Add your first act")).toBeVisible();
  await page.reload();

  await describeAct(page);
  await fill(page, { "Your commission": "51" });
  await tap(page, "Add to roster");
  await expect(text(page, "Enter 50 or less.")).toBeVisible();
  await fill(page, { "Your commission": "12,5" });
  await tap(page, "Add to roster");
  await fill(page, { "Account number": "000123456789" });
  await tap(page, "Save account");
  await tap(page, "Open menu");
  await expect(text(page.getByRole("navigation", { name: "Menu" }), "Velvet Hour")).toBeVisible();
});

test("a profile link opened while signed out is shown after signing in", async ({
  market,
  openAs,
}) => {
  const act = await market.talent({ profile: { published: true } });
  const organizer = await market.organizer();
  const page = await openAs(null, `/act/${act.talentId}`);
  await expectAccessible(page);
  await tap(page, "Sign in");
  await fill(page, { "E-mail": organizer.email, Password: "not my password" });
  await tap(page, "Sign in");
  await expect(text(page, "That e-mail address and password do not match.")).toBeVisible();
  await fill(page, { Password: organizer.password });
  await tap(page, "Sign in");
  await expect(page).toHaveURL(`/act/${act.talentId}`);
  await tap(page, "Back");
  await expect(button(page, "Open menu")).toBeVisible();
});

test("acceptance check 1: a new act finishes onboarding to an empty Home and an unpublished profile", async ({
  openAs,
}) => {
  const page = await openAs(null);
  await signUpAs(page, "Talent");
  await describeAct(page);
  await tap(page, "Continue");
  await tap(page, "Later");

  await expect(page).toHaveURL("/home");
  await expect(text(page, "Publish your profile")).toBeVisible();
  await expect(text(page, "No upcoming bookings")).toBeVisible();
  await expect(button(page, /^Pending offers\W*0/)).toBeVisible();
  await expectAccessible(page);

  await fromDrawer(page, "Profile");
  await expect(text(page, "Velvet Hour")).toBeVisible();
  await expect(text(page, /^Unpublished$/)).toBeVisible();
  await expect(text(page, "Travels 50 mi")).toBeVisible();
});
