export default {
  validation: { periodTooLong: "Choose a period of at most {{max}} days." },
  calendar: {
    confirmed: "{{stageName}}: {{title}}",
    booking: "{{stageName}}: {{title}} (not confirmed)",
    offer: "{{stageName}}: {{title}} (offer)",
    bid: "{{stageName}}: {{title}} (bid)",
    blocked: "{{stageName}}: not available",
    clash: "Clash! {{summary}}",
  },
};
