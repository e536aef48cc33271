const waiting = "{{amount}} waiting";

export default {
  needsYou: "Needs you",
  seeAll: "See all {{total}}",
  noNeeds: "Nothing needs you",
  noNeedsHint: "Offers, contracts and payments appear here when it is your turn.",
  getStarted: "Get started",
  nextUp: "Next up",
  tiles: {
    upcoming: "Upcoming",
    offers: "Pending offers",
    chats: "Unread chats",
    paidOut: "Paid out",
    spent: "Total paid",
  },
  needs: {
    offer: { title: "Answer offer, {{amount}}" },
    counter: { title: "Answer counter, {{amount}}" },
    send: { title: "Send the contract", tag: "Draft" },
    sign: { title: "Sign contract, version {{version}}", tag: "Sign" },
    pay: { title: "Pay {{amount}} to confirm", tag: "Pay" },
    confirm: { title: "Confirm performance", tag: "Confirm" },
    bids: { title_one: "Review {{count}} bid", title_other: "Review {{count}} bids", tag: "Bids" },
    payout_failed: { title: "Fix payout account", about: waiting, tag: "Failed" },
    payout_waiting: { title: "Add a payout account", about: waiting, tag: "Waiting" },
    commission_failed: { title: "Fix commission account", about: waiting, tag: "Failed" },
    commission_waiting: { title: "Add a commission account", about: waiting, tag: "Waiting" },
    account: { title: "Approve payout account", about: "Ending in {{title}}", tag: "Review" },
    rate: { title: "New commission, {{percent}}", about: "Asked by {{title}}", tag: "Review" },
    left_pending: {
      title_one: "Keep or withdraw {{count}} bid or counter",
      title_other: "Keep or withdraw {{count}} bids or counters",
      about: "Left by your former representative",
      tag: "Review",
    },
  },
  steps: {
    publish: {
      title: "Publish your profile",
      title_representative: "Publish {{act}}",
      why: "So that organizers can send offers",
    },
    account: {
      title: "Connect a payout account",
      title_representative: "Add an account for {{act}}",
      why: "Fees go there after each performance",
    },
    agencyAccount: { title: "Add the agency's account", why: "Your commission is paid there" },
    firstAct: { title: "Add your first act", why: "Create a profile, or invite a performer" },
    card: { title: "Save a card", why: "It is charged only for a signed booking" },
  },
};
