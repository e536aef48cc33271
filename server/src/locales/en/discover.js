export default {
  errors: {
    too_many_invitations: "A gig can have {{max}} invitations at most.",
    too_many_blocked_ranges: "An act can block {{max}} separate runs of days at most.",
  },
  notifications: {
    matches: {
      found: {
        title_zero: "New gig for {{act}}: {{title}}",
        title_one: "New gig for {{act}} and one more act: {{title}}",
        title_other: "New gig for {{act}} and {{count}} more acts: {{title}}",
        body: "Scores {{score}}. {{city}}, {{startAt, moment}}, up to {{budget, money}}.",
      },
      invited: {
        title: "{{actor}} invites {{act}} to bid",
        body: "{{title}}. Bidding closes {{deadline, moment}}.",
      },
    },
  },
};
