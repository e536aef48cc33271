export default {
  title: "Set up your account",
  step: "Step {{position}} of {{steps}}",
  later: "Later",
  canWait: "You can also do this later, under Payments.",
  lastFourOnly: "We keep only the last four digits.",
  agencyName: "Agency name",
  organizationName: "Organization name",
  role: {
    heading: "What brings you here?",
    message: "An account has one role, and it cannot be changed later.",
    talent: "I perform, and want to find gigs and answer offers.",
    representative: "I am an agent or manager, and book work for several acts.",
    organizer: "I put on events, and want to book performers.",
  },
  details: {
    talent: {
      heading: "Tell us about your act",
      message:
        "This decides which gigs you see. Your profile stays out of the directory until you publish it.",
    },
    representative: { heading: "Name your agency", message: "Acts and organizers see this name." },
    organizer: {
      heading: "Who is booking?",
      message: "Performers see this name on your gigs, offers and contracts.",
    },
  },
  act: {
    stageName: "Stage name",
    homeCity: "Home city",
    radiusHint: "Gigs farther away are hidden.",
  },
  firstAct: {
    heading: "Add your first act",
    message: "You can add more, or import a spreadsheet, under Roster.",
    invited: "Pass this code on to the performer. You can find it again under Roster.",
  },
  card: {
    title: "Save a card",
    why: "It is charged only when you pay for a signed booking.",
    field: "Card number",
    save: "Save card",
    saved: "Card saved",
    testNumbers: "No real money moves.\n{{works}} pays.\n{{fails}} is declined.",
  },
  payoutAccount: {
    title: "Connect a payout account",
    why: "Earnings go here after each performance.",
    field: "Account number",
    save: "Save account",
    saved: "Payout account saved",
    testNumbers: "No real money moves.\n{{works}} is paid.\n{{fails}} fails.",
  },
  testPayments: { title: "Test payments", message: "No real money moves.", fillIn: "Fill in" },
};
