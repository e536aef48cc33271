export default {
  errors: {
    contract_changed: "The contract has changed since you opened it. Read the new version first.",
    already_signed: "Your side has already signed this version.",
    event_not_started: "The event has not started yet.",
    too_late_to_cancel:
      "The event has started, so it cannot be cancelled. Report a problem instead.",
    already_completed:
      "This booking has completed and its money is released. Contact support for help.",
    quote_changed: "Cancelling now refunds {{refund, money}}. Confirm again to go ahead.",
  },
  states: {
    booking: {
      draft: "the contract has not been sent yet",
      awaiting_signatures: "the contract is waiting for signatures",
      awaiting_payment: "the booking is waiting for payment",
      confirmed: "the booking is paid and its terms are locked",
      disputed: "the booking is on hold with support",
      performed: "the booking is performed and settled",
      paid_out: "the booking is paid out",
      cancelled: "the booking was cancelled",
    },
  },
  notifications: {
    bookings: {
      sent: { title: "Contract ready to sign", body: "{{actor}} sent the contract for {{title}}." },
      edited: {
        title: "Contract changed",
        body: "{{actor}} made version {{version}} for {{title}}. Both sides need to sign it.",
      },
      signed: {
        title: "{{actor}} signed the contract",
        body: "{{title}}, {{act}}, version {{version}}.",
      },
      fully_signed: {
        title: "{{actor}} signed the contract",
        body: "Both sides have signed for {{title}}. The organizer pays next.",
        body_organizer: "Pay {{total, money}} ({{number}}) to confirm {{act}} for {{title}}.",
      },
      performed: {
        title: "Performance confirmed",
        body: "{{actor}} confirmed {{title}}. The fee is released.",
      },
      completed: {
        title: "{{title}} is complete",
        body: "No problem was reported, so the fee for {{act}} is released.",
      },
      cancelled: {
        title: "{{actor}} cancelled the booking",
        body: "{{title}}, {{act}}. Nothing had been paid.",
      },
      cancelled_paid: {
        title: "{{actor}} cancelled the booking",
        body: "{{title}}: {{award, money}} goes to {{act}}, and {{refund, money}} back to the organizer.",
        body_organizer: "{{title}}: you are refunded {{refund, money}}.",
      },
      lapsed: {
        title: "Booking cancelled",
        body: "{{title}} with {{act}} was not paid before it started.",
      },
      abandoned: {
        title: "Booking cancelled",
        body: "{{title}} is off because an account was closed. Nothing had been paid.",
      },
      disputed: {
        title: "{{title}} is on hold",
        body: "{{actor}} raised a problem. The money stays in escrow until support decides.",
      },
      resolved: {
        title: "Support settled {{title}}",
        body: "{{award, money}} goes to {{act}}, and {{refund, money}} back to the organizer.",
      },
      sign_reminder: {
        title: "{{title}} is not signed yet",
        body: "It is cancelled unless it is signed and paid by {{startAt, moment}}.",
      },
      pay_reminder: {
        title: "{{title}} is not paid yet",
        body: "It is cancelled unless it is paid by {{startAt, moment}}.",
      },
      upcoming: { title: "Coming up: {{title}}", body: "{{act}}, {{startAt, moment}}." },
      confirm_reminder: {
        title: "How did {{title}} go?",
        body: "The fee is released on {{completesAt, moment}} unless a problem is reported.",
        body_organizer:
          "Confirm {{act}}'s performance, or report a problem before {{completesAt, moment}}.",
      },
    },
  },
};
