export default {
  errors: {
    statement_too_long:
      "This statement has over {{max, number}} lines. Choose a shorter period or one act.",
  },
  validation: { timeZone: "Use a time zone such as America/Chicago." },
  statements: {
    columns: {
      settled: "Settled",
      eventDay: "Event date",
      act: "Act",
      event: "Event",
      organizer: "Organizer",
      currency: "Currency",
      gross: "Gross",
      rate: "Commission %",
      commission: "Commission",
      net: "Net",
      inEscrow: "In escrow",
      status: "Status",
      booking: "Booking",
    },
    status: {
      in_escrow: "In escrow",
      pending: "Pending",
      in_transit: "On its way",
      paid: "Paid",
      failed: "Failed",
    },
  },
};
