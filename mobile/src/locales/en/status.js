export default {
  gig: {
    open: "Open",
    closed: "Bidding closed",
    filled: "Filled",
    cancelled: "Cancelled",
  },
  bid: {
    pending: "Pending",
    accepted: "Accepted",
    declined: "Declined",
    withdrawn: "Withdrawn",
    expired: "Expired",
  },
  offer: {
    sent: "Pending",
    countered: "Countered",
    accepted: "Accepted",
    declined: "Declined",
    withdrawn: "Withdrawn",
    expired: "Expired",
  },
  booking: {
    draft: "Draft",
    awaiting_signatures: "Awaiting signatures",
    awaiting_payment: "Awaiting payment",
    confirmed: "Confirmed",
    performed: "Performed",
    paid_out: "Paid out",
    cancelled: "Cancelled",
    disputed: "On hold",
  },
  invoice: {
    open: "Open",
    paid: "Paid",
    refunded: "Refunded",
    void: "Void",
  },
  payout: {
    pending: "Pending",
    in_transit: "On its way",
    paid: "Paid",
    failed: "Failed",
  },
  link: {
    invited: "Invited",
    active: "Active",
    removed: "Removed",
  },
  profile: {
    published: "Published",
    unpublished: "Unpublished",
  },
};
