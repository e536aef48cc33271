export default {
  tabs: { offers: "Offers", bids: "My Bids", counters: "Counters" },
  noOffers: "No offers to answer",
  publish: {
    hint: "Organizers can send offers only to a published profile.",
    action: "Go to the profile",
  },
  improve: {
    hint: "Photos, recordings and a fee range help organizers choose. Their offers arrive here.",
    action: "Go to the profile",
  },
  roster: {
    hint: "Offers for any published act on your roster arrive here.",
    action: "Open the roster",
  },
  noCounters: "No counters",
  noCountersHint: "You can answer an offer with your own amount, once. Follow it here.",
  seeOffers: "See offers",
};
