// A stop is an address, then what to do there: a control's English name to tap, or a function of
// the page. `:name` in an address is one of the world's ids.

const SHEET = `Artist;Category;Home city;Min fee;Commission;Phone
The Tin Roof Revival and Marching Band;Band;Memphis;1.200,00;12,5%;555 0100
Moth;DJ;Springfield;;10;
Heckle;Comedian;Boston, MA;;65;`;

async function chooseSheet(page, { tap }) {
  const chooser = page.waitForEvent("filechooser");
  await tap("Choose a file");
  const file = { name: "acts.csv", mimeType: "text/csv", buffer: Buffer.from(SHEET) };
  await (await chooser).setFiles(file);
}

const tapRadius = (page) => page.getByRole("button", { name: /^\d+ (mi|km)$/ }).click();

const typeClaimCode = (page, { ids }) => page.getByRole("textbox").last().fill(ids.claim);

const typeAddress = (page) => page.getByRole("textbox").last().fill("sam@example.com");

async function bidForTwoActs(page, { tap }) {
  await page.getByRole("checkbox", { checked: false }).first().click();
  for (const amount of await page.locator("[inputmode=decimal]").all()) await amount.fill("1500");
  await tap("Place {{count}} bids");
  await page.getByRole("dialog").waitFor();
}

const BOOKING_STAGES = [
  "draft",
  "signing",
  "paying",
  "confirmed",
  "started",
  "disputed",
  "paidOut",
  "cancelled",
];

const everyone = (role) => [
  ["/home"],
  ["/home", "Open menu"],
  ["/needs"],
  ["/notifications"],
  ["/bookings"],
  ["/bookings?tab=awaiting"],
  ["/bookings?tab=past"],
  ["/bookings", "Show the calendar"],
  ...BOOKING_STAGES.map((stage) => [`/booking/:${stage}`]),
  ["/booking/:paying", "More actions"],
  ["/booking/:confirmed", "More actions", "Cancel booking"],
  ["/booking/:started?do=dispute"],
  ["/booking/:signing/contract"],
  ["/booking/:signing/contract", "Sign"],
  ["/booking/:signing/terms"],
  ["/offer/:offer"],
  ["/offer/:countered"],
  ["/offer/:declined"],
  ["/act/:act"],
  ["/chat"],
  ["/thread/:thread"],
  ["/payments?tab=invoices"],
  ["/help"],
  ["/help?bookingId=:confirmed"],
  [`/help/:${role}Question`],
  ["/settings"],
  ["/settings", "Edit"],
  ["/settings", "Delete account"],
  ["/onboarding"],
];

const TALENT_SIDE = [
  ["/discover"],
  ["/discover", "Category"],
  ["/discover", "Any date"],
  ["/discover", "Min. budget"],
  ["/discover", "Preferences"],
  ["/saved"],
  ["/gig/:openGig"],
  ["/gig/:closedGig"],
  ["/gig/:gig"],
  ["/gig/:gig", "Revise"],
  ["/gig/:gig", "Withdraw"],
  ["/inbox"],
  ["/inbox?tab=bids"],
  ["/inbox?tab=counters"],
  ["/offer/:offer", "Counter"],
  ["/offer/:offer", "Decline"],
  ["/offer/:offer", "Accept {{amount}}"],
  ["/calendar"],
  ["/calendar", "Agenda"],
  ["/calendar", "Subscribe"],
  ["/act/:act/edit"],
  ["/act/:act/edit", "Preview"],
  ["/act/:act/edit", "Add link"],
  ["/act/:act/availability"],
  ["/payments"],
  ["/payments?tab=accounts"],
  ["/statements"],
];

export const STOPS = {
  talent: [
    ...everyone("talent"),
    ...TALENT_SIDE,
    ["/discover", tapRadius],
    ["/profile"],
    ["/profile", "Enlarge: {{name}}"],
    ["/payments?tab=accounts", "Change"],
    ["/representation"],
    ["/representation", "Leave this agency"],
    ["/settings", "Verify"],
  ],
  unsigned: [["/representation"], ["/invite/:invitation"], ["/invite/NOT-A-CODE"], ["/nowhere"]],
  representative: [
    ...everyone("representative"),
    ...TALENT_SIDE,
    ["/home", "Open menu", "Find another act"],
    ["/discover", "Distance"],
    ["/booking/:unpaid"],
    ["/roster"],
    ["/roster?tab=calendar"],
    ["/roster?tab=statements"],
    ["/roster", "Add talent"],
    ["/roster", "Add talent", "Invite by code"],
    ["/roster/:act"],
    ["/roster/:act", "Commission, {{rate}}"],
    ["/roster/:act", "More actions", "Remove from roster"],
    ["/roster/:managedAct"],
    ["/roster/import"],
    ["/roster/import", chooseSheet],
    ["/roster/import", chooseSheet, "Columns"],
    ["/roster/import", chooseSheet, "Choose the city"],
    ["/gig/:openGig", bidForTwoActs],
  ],
  organizer: [
    ...everyone("organizer"),
    ["/gigs"],
    ["/gigs?tab=past"],
    ["/gigs?tab=offers"],
    ["/gig/new"],
    ["/gig/:gig"],
    ["/gig/:gig?tab=shortlist"],
    ["/gig/:gig?tab=lineup"],
    ["/gig/:gig?tab=suggested"],
    ["/gig/:gig", "Accept"],
    ["/gig/:gig", "Decline"],
    ["/gig/:gig/edit"],
    ["/gig/:closedGig", "Reopen"],
    ["/talent"],
    ...["Category", "Anywhere", "Any date", "Any fee", "Genre"].map((chip) => ["/talent", chip]),
    ["/offer/new?talentId=:act"],
    ["/offer/:countered", "Decline"],
    ["/booking/:paying?do=pay"],
    ["/booking/:started?do=confirm-performed"],
    ["/payments?tab=cards"],
    ["/payments?tab=cards", "Add a card"],
  ],
  signedOut: [
    ["/welcome"],
    ["/sign-in"],
    ["/sign-up"],
    ["/sign-up", "Create account"],
    ["/reset-password"],
    ["/reset-password", typeAddress, "Send code"],
  ],
  newcomer: [
    ["/onboarding"],
    ...["Talent", "Representative", "Organizer"].map((role) => ["/onboarding", role, "Continue"]),
    [
      "/onboarding",
      "Talent",
      "Continue",
      "I have a code from my agency",
      typeClaimCode,
      "Check code",
    ],
  ],
};
