export default {
  ask: "Ask support",
  none: "How can we help?",
  whatFor:
    "Ask about a booking, a payment or how something works. Your conversations are kept here.",
  howItWorks: "You will be notified when there is an answer.",
  attached: "This booking is attached, with its contract and timeline.",
  question: "Your question",
  send: "Send",
  status: { waiting: "Waiting", answered: "Answered", closed: "Closed" },
  next: {
    waiting: "Support has your message. You will be notified of the answer.",
    answered: "Write again if you need anything else.",
    closed: "This conversation is closed. Writing reopens it.",
  },
};
