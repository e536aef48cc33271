import { newBooking, part, sheet, signAs } from "./support/bookings.js";
import {
  button,
  confirmWith,
  expect,
  expectAccessible,
  field,
  fill,
  fromMenu,
  tap,
  test,
  text,
} from "./support/index.js";

const HOSTILE = "<img src=x onerror=alert(1)>";

/** The document that the browser was asked to print. */
const printed = (page) => page.frameLocator("#printed-document").locator("body");

test("acceptance check 6: editing the fee clears both signatures and raises the version", async ({
  market,
  openAs,
}) => {
  const { organizer, act, booking, path } = await newBooking(market, { to: "awaiting_payment" });
  const page = await openAs(organizer, `${path}/contract`);
  await expect(text(page, "Version 1")).toBeVisible();
  await expect(part(page, "signature-talent")).toContainText("Sam Rivera");

  await tap(page, "Edit terms");
  await fill(page, { Fee: "1,200" });
  await expect(text(page, "$1,260")).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Save terms");
  await confirmWith(page, "Save and clear");

  await expect(part(page, "signature-talent")).toContainText("Not signed");
  await expect(part(page, "signature-organizer")).toContainText("Not signed");
  await expect(text(page, /^Version 2$/)).toBeVisible();
  expect(await act.get(`/bookings/${booking.id}`)).toMatchObject({
    status: "awaiting_signatures",
    contract: { version: 2, fee: 120_000, signedByTalentAt: null, signedByOrganizerAt: null },
  });

  const actPage = await openAs(act);
  await tap(actPage, /Sign contract, version 2/);
  await expect(part(actPage, "changes")).toContainText(/version 1.*Fee.*\$1,000.*\$1,200/);
  await expectAccessible(actPage);
  await tap(actPage, "Version 1", "radio");
  await expect(text(actPage, "The fee is $1,000")).toBeVisible();
  await expect(part(actPage, "signature-talent")).toContainText("Sam Rivera");
  await expect(button(actPage, "Sign")).toBeHidden();
});

test("every term can be edited, and an organizer's terms start their next contract", async ({
  market,
  openAs,
}) => {
  const { organizer, act, booking, path } = await newBooking(market, { to: "draft" });
  const page = await openAs(organizer, path);
  await fromMenu(page, "Edit terms");
  await tap(page, "Add a clause");
  await tap(page, "Add a clause");
  await fill(page, {
    Fee: "19.9999",
    Deposit: "25",
    "Cancellation window": "72",
    "Cancellation fee": "12.5",
    "Set times": "7 and 9 PM",
    Rider: "Two monitors",
    "Clause 2": "No confetti.",
  });
  await tap(page, "Save terms");
  await expect(field(page, "Fee")).toHaveAttribute("aria-invalid", "true");
  await expect(field(page, "Clause 1")).toHaveAttribute("aria-invalid", "true");

  await fill(page, { Fee: "1,800" });
  await tap(page, "Remove clause 1");
  await tap(page, /Start my next contracts/, "switch");
  await tap(page, "Save terms");
  await expect(part(page, "invoice")).toContainText(/deposit\$450.*balance\$1,350.*\$1,890/);

  const kept = {
    depositPct: 25,
    cancelWindowHours: 72,
    cancelFeePct: 12.5,
    clauses: ["No confetti."],
  };
  const { contract } = await act.get(`/bookings/${booking.id}`);
  expect(contract).toMatchObject({ ...kept, setTimes: "7 and 9 PM", rider: "Two monitors" });
  expect((await market.book({ organizer, act, to: "draft" })).contract).toMatchObject(kept);
});

test("an edit made meanwhile by the other side is shown and kept", async ({ market, openAs }) => {
  const { organizer, act, booking, path } = await newBooking(market, { to: "draft" });
  const page = await openAs(act, `${path}/contract`);
  await tap(page, "Edit terms");
  await fill(page, { Rider: "A drum riser" });
  await organizer.patch(`/bookings/${booking.id}/contract`, { version: 1, fee: 90_000 });
  await expect(part(page, "changes")).toContainText(/\$1,000.*\$900/);

  await tap(page, "Save terms");
  await expect(text(page, /^Version 3$/)).toBeVisible();
  const { contract } = await act.get(`/bookings/${booking.id}`);
  expect(contract).toMatchObject({ fee: 90_000, rider: "A drum riser" });
});

test("signing needs a name and the box, warns of an overlap, and stops when the terms change", async ({
  market,
  openAs,
}) => {
  const { organizer, act } = await newBooking(market);
  const clash = await market.book({ organizer, act, to: "awaiting_signatures" });
  const page = await openAs(act, `/booking/${clash.id}/contract`);
  await tap(page, "Sign");
  const [warning] = (await act.get(`/bookings/${clash.id}`)).warnings;
  await expect(sheet(page)).toContainText(warning.message);
  await fill(sheet(page), { "Your full name": "Ada Okafor" });
  await tap(sheet(page), "Sign contract");
  await expect(text(page, "Check the marked fields.")).toBeVisible();

  await organizer.patch(`/bookings/${clash.id}/contract`, { version: 1, fee: 10_000 });
  await expect(sheet(page)).toBeHidden();
  await signAs(page, "Ada Okafor");
  await expect(part(page, "signature-talent")).toContainText("Ada Okafor");
  await expect(button(page, "Sign")).toBeHidden();
  const { contract } = await act.get(`/bookings/${clash.id}`);
  expect(contract.signatures).toMatchObject([{ name: "Ada Okafor", version: 2 }]);
});

test("the contract and the invoice print with their signatures, and users' text stays text", async ({
  market,
  openAs,
}) => {
  const { organizer, booking, path } = await newBooking(market, {
    gigFields: { title: HOSTILE },
    act: { displayName: "</p><b>Ada" },
    terms: { depositPct: 20, clauses: [`${HOSTILE} & more`] },
  });
  const page = await openAs(organizer, path);

  await fromMenu(page, "Contract as PDF");
  await expect(printed(page)).toContainText(`${HOSTILE} & more`);
  await expect(printed(page).locator(".signed")).toHaveText(["Sam Rivera", "</p><b>Ada"]);
  await expect(printed(page).getByText(`SHA-256 ${booking.contract.textHash}`)).toHaveCount(2);
  await expect(printed(page).locator("img, b")).toHaveCount(0);

  await fromMenu(page, "Invoice as PDF");
  await expect(printed(page)).toContainText("Invoice INV-0001");
  await expect(printed(page).locator("td + td")).toHaveText(["$200", "$800", "$50", "$1,050"]);
  await expect(printed(page)).toContainText(HOSTILE);
  await expect(printed(page).locator("img")).toHaveCount(0);
});

test("the act is told what is the organizer's: the language, the free cancellation and the invoice", async ({
  market,
  openAs,
}) => {
  const [organizer, act] = [await market.organizer(), await market.talent()];
  await organizer.patch("/me", { language: "es" });
  const { id } = await market.book({ organizer, act });
  const page = await openAs(act, `/booking/${id}`);
  await expect(text(page, "Billed to Lakeside Events")).toBeVisible();
  await tap(page, /The organizer can cancel free until/);
  await expect(text(page, "This contract is in Spanish")).toBeVisible();
});
