export default {
  errors: {
    code_not_valid:
      "This code does not work. It may be mistyped, used, revoked or older than 7 days. Ask for a new one.",
    code_for_talent: "This code is for a performer. Send it to the act that it is meant for.",
    profile_first: "This is an invitation to a roster. Create your profile first, then accept it.",
    already_has_act:
      "This code hands over a profile, and you already have one. Ask the agency for an invitation instead.",
    already_represented: "You already have a representative. Leave them before joining another.",
    already_claimed: "This act already has an owner.",
    rate_changed: "The commission has changed. Look again before answering.",
    act_has_bookings:
      "This act has live bookings. Finish or cancel them first, or hand the profile over with a claim code.",
    act_is_owed_money: "This act is still owed money. Give it a working payout account first.",
  },
  notifications: {
    roster: {
      joined: { title: "{{act}} joined your roster", body: "You can now act for them." },
      claimed: {
        title: "{{act}} claimed their profile",
        body: "You still represent them. Their payouts wait until they confirm the account.",
      },
      left: {
        title: "{{act}} left your roster",
        body: "You keep your commission on deals already made.",
      },
      removed: {
        title: "{{actor}} no longer represents {{act}}",
        body: "Any bids and counters left pending are the act's to keep or withdraw.",
      },
      rate_proposed: {
        title: "{{actor}} asks for {{commissionPct, number}}% commission",
        body: "It applies to new deals once it is approved.",
      },
      rate_changed: {
        title: "{{actor}} set the commission to {{commissionPct, number}}%",
        body: "It applies to new deals.",
      },
      rate_approved: {
        title: "{{act}} approved {{commissionPct, number}}% commission",
        body: "It applies to new deals.",
      },
      rate_rejected: {
        title: "{{act}} turned down {{commissionPct, number}}% commission",
        body: "The rate stays as it was.",
      },
      profile_changed: { title: "{{actor}} changed the profile", body: "{{act}}" },
      availability_changed: { title: "{{actor}} changed the blocked days", body: "{{act}}" },
      account_changed: { title: "{{actor}} set the payout account", body: "{{act}}" },
    },
  },
};
