export default {
  account: "Account",
  language: "Language",
  saved: "Saved",
  mailOff:
    "Mail is off on this server, so addresses are not verified and passwords cannot be reset.",
  credits: "City data from GeoNames, under CC BY 4.0.",
  cards: { title: "Cards", detail: "What you pay bookings with" },
  payout: { title: "Payout account", detail: "Where your earnings go" },
  verify: {
    needed: "Your e-mail is not verified",
    open: "Verify",
    title: "Verify your e-mail",
    message: "Enter the code that we mailed to {{email}}.",
    action: "Verify e-mail",
    sent: "A new code is on its way",
    done: "E-mail verified",
  },
  groups: {
    matches: { title: "Matching gigs", detail: "New gigs that score well" },
    bids: { title: "Bids", detail: "Placed, accepted or declined" },
    offers: { title: "Offers", detail: "Offers, counters and answers" },
    bookings: { title: "Bookings", detail: "Contracts, reminders and cancellations" },
    payments: { title: "Payments", detail: "Charges, payouts and refunds" },
    roster: { title: "Representation", detail: "Invitations and commission changes" },
    chat: { title: "Chat", detail: "New messages" },
    support: { title: "Support", detail: "Replies from the support team" },
  },
  deletion: {
    open: "Delete account",
    title: "Delete your account?",
    notYet: "Not possible yet",
    ends: {
      title: "Ends at once",
      detail:
        "Your open bids, offers, unpaid bookings and representation. You are signed out everywhere.",
      detail_organizer:
        "Your open gigs, offers and unpaid bookings. You are signed out everywhere.",
      detail_representative:
        "Your roster, and the profiles you created, with their bids, offers and unpaid bookings. Acts with their own accounts keep theirs, and you give up the commission on them.",
    },
    erased: {
      title: "Erased within 30 days",
      detail: "Your profile, images and personal details. Your messages are anonymized.",
    },
    kept: {
      title: "Kept",
      detail:
        "Invoices, signed contracts and the record of payments, which the other side needs too.",
    },
    understand: "I understand that this cannot be undone",
    action: "Delete my account",
    done: "Your account is deleted",
  },
};
