export default {
  errors: {
    already_bid: "You already have a pending bid",
    bidding_closed: "Bidding closed",
    already_booked: "This act already has a slot in this gig.",
    amount_changed: "The amount is now {{amount, money}}. Look again before accepting.",
    gig_changed: "The gig's time, place or currency has changed. Look again before bidding.",
    gig_filled: "Every slot of this gig is taken.",
    gig_cancelled: "This gig was cancelled.",
    gig_has_bookings:
      "This gig has bookings. Cancel them before moving or cancelling it, or changing its currency.",
    event_started: "The event has already started.",
  },
  warnings: {
    overlap: "This act has another confirmed booking at that time.",
    overlap_talent: "You have another confirmed booking at that time.",
  },
  states: {
    gig: {
      open: "the gig is open",
      closed: "bidding is closed",
      filled: "the gig is filled",
      cancelled: "the gig was cancelled",
    },
    bid: {
      pending: "the bid is pending",
      accepted: "the bid was accepted",
      declined: "the bid was declined",
      withdrawn: "the bid was withdrawn",
      expired: "the bid has expired",
    },
  },
  notifications: {
    bids: {
      placed: {
        title: "{{act}} bid {{amount, money}}",
        title_talent: "{{actor}} bid {{amount, money}} for {{act}}",
        body: "{{title}}",
      },
      revised: {
        title: "{{act}} now bids {{amount, money}}",
        title_talent: "{{actor}} revised {{act}}'s bid to {{amount, money}}",
        body: "{{title}}",
      },
      withdrawn: {
        title: "{{act}} withdrew their bid",
        title_talent: "{{actor}} withdrew {{act}}'s bid",
        body: "{{title}}",
      },
      accepted: {
        title: "{{actor}} accepted {{act}}'s bid",
        body: "{{title}}, {{fee, money}}. The contract is ready to review.",
      },
      declined: { title: "{{actor}} declined {{act}}'s bid", body: "{{title}}" },
      declined_with_note: {
        title: "{{actor}} declined {{act}}'s bid",
        body: "{{title}}: “{{note}}”",
      },
      filled: { title: "{{title}} is filled", body: "The last slot went to another act." },
      gig_changed: {
        title: "{{title}} has changed",
        body: "Its time, place or currency is different, so your bid expired. You can bid again.",
      },
      gig_cancelled: { title: "{{title}} was cancelled", body: "Your bid has ended." },
      gig_started: {
        title: "Your bid expired",
        body: "{{title}} started before the organizer answered.",
      },
      reopened: {
        title: "{{title}} is open again",
        body: "{{actor}} invites you to bid again by {{deadline, moment}}.",
      },
      waiting: {
        title_one: "A bid is waiting for your answer",
        title_other: "{{count}} bids are waiting for your answer",
        body: "{{title}}. Unanswered bids expire on {{startAt, moment}}.",
      },
    },
  },
};
