export default {
  errors: {
    card_declined: "Your card was declined. Try again, or use another card.",
    card_declined_because: "Your card was declined: {{reason}}",
    payment_in_progress:
      "A payment for this booking is still being confirmed. It will not be charged twice.",
    invoice_changed: "The invoice has changed. Look at the new one before paying.",
    account_changed: "That is no longer the account waiting for your answer.",
    too_many_cards: "Remove a card before adding another.",
    gateway_unavailable: "The payment service is not answering. Please try again.",
  },
  validation: {
    numberNotForTests:
      "Test payments: use 4242 4242 4242 4242, or 4000 0000 0000 0002 to see a decline.",
    accountNumberNotForTests:
      "Test payments: use 000123456789, or 000111111116 to see a failed payout.",
    numberRefused: "This number was not accepted. Check it and try again.",
  },
  notifications: {
    payments: {
      secured: {
        title: "{{title}} is confirmed",
        body: "{{fee, money}} for {{act}} is held in escrow.",
      },
      declined: {
        title: "Your card was declined",
        body: "{{title}} is still waiting for payment.",
      },
      net_paid: { title: "{{amount, money}} paid out", body: "{{act}}, {{title}}." },
      commission_paid: { title: "{{amount, money}} commission paid", body: "{{act}}, {{title}}." },
      refund_paid: { title: "{{amount, money}} refunded", body: "{{title}}, {{act}}." },
      refund_delayed: {
        title: "Your refund is delayed",
        body: "We will keep trying to return {{amount, money}} for {{title}}.",
      },
      account_needed: {
        title: "{{amount, money}} is waiting",
        body: "Add or confirm a payout account to be paid for {{title}}.",
      },
      failed: {
        title: "A payout of {{amount, money}} failed",
        body: "Fix the payout account and we will send it again. {{act}}, {{title}}.",
      },
      account_proposed: {
        title: "Approve a new payout account?",
        body: "{{actor}} wants your payouts to go to the account ending in {{last4}}.",
      },
      account_approved: {
        title: "Payout account approved",
        body: "{{act}} is now paid to the account ending in {{last4}}.",
      },
      account_rejected: {
        title: "Payout account rejected",
        body: "{{act}} did not approve the account ending in {{last4}}.",
      },
    },
  },
};
