export default {
  errors: {
    already_countered:
      "Only one counter is allowed, and it has been made. The organizer can accept or decline it.",
    counter_stands:
      "A counter stands until it is answered or expires. Only one that a former representative made can be withdrawn, by the act's owner.",
    takes_no_offers: "This act is not taking offers at the moment.",
    gig_over: "This gig is over.",
  },
  validation: {
    sameAsOffer: "That is what they offered. Accept the offer, or ask for another amount.",
    gigCurrency: "An offer for this gig is in {{currency}}.",
  },
  states: {
    offer: {
      sent: "the offer is waiting for the act's answer",
      countered: "the counter is waiting for the organizer's answer",
      accepted: "the offer was accepted",
      declined: "the offer was declined",
      withdrawn: "the offer was withdrawn",
      expired: "the offer has expired",
    },
  },
  notifications: {
    offers: {
      sent: {
        title: "{{actor}} offers {{act}} {{amount, money}}",
        body: "{{title}}. Answer by {{expiresAt, moment}}.",
      },
      countered: {
        title: "{{act}} countered with {{amount, money}}",
        title_talent: "{{actor}} countered with {{amount, money}} for {{act}}",
        body: "{{title}}. Answer by {{expiresAt, moment}}.",
        body_talent: "{{title}}",
      },
      accepted: {
        title: "{{act}} accepted your offer",
        title_talent: "{{actor}} accepted {{fee, money}} for {{act}}",
        body: "{{title}}, {{fee, money}}. The contract is ready to review.",
      },
      declined: {
        title: "{{act}} declined your offer",
        title_talent: "{{actor}} declined an offer for {{act}}",
        body: "{{title}}",
      },
      declined_with_note: {
        title: "{{act}} declined your offer",
        title_talent: "{{actor}} declined an offer for {{act}}",
        body: "{{title}}: “{{note}}”",
      },
      counter_declined: { title: "{{actor}} declined {{act}}'s counter", body: "{{title}}" },
      counter_declined_with_note: {
        title: "{{actor}} declined {{act}}'s counter",
        body: "{{title}}: “{{note}}”",
      },
      withdrawn: { title: "{{actor}} withdrew their offer to {{act}}", body: "{{title}}" },
      counter_withdrawn: {
        title: "{{act}} withdrew their counter",
        body: "{{title}}. The offer has ended.",
      },
      expiring: {
        title: "An offer of {{amount, money}} for {{act}} expires soon",
        title_organizer: "{{act}}'s counter of {{amount, money}} expires soon",
        body: "{{title}}. Answer by {{expiresAt, moment}}.",
      },
      timed_out: { title: "The offer to {{act}} expired", body: "{{title}}: time ran out." },
      filled: {
        title: "The offer to {{act}} has ended",
        body: "{{title}} is filled: every slot is taken.",
      },
      gig_changed: {
        title: "The offer to {{act}} has ended",
        body: "{{title}} has a different time, place or currency now.",
      },
      gig_cancelled: { title: "The offer to {{act}} has ended", body: "{{title}} was cancelled." },
      already_booked: {
        title: "The offer to {{act}} has ended",
        body: "{{act}} is now booked for {{title}}.",
      },
      act_left: {
        title: "The offer to {{act}} has ended",
        body: "{{title}}: the act no longer takes bookings.",
      },
      organizer_left: {
        title: "The offer to {{act}} has ended",
        body: "{{title}}: the organizer closed their account.",
      },
    },
  },
};
