export default {
  contract: {
    headings: {
      parties: "Who agrees",
      performance: "The performance",
      setTimes: "Set times",
      fee: "Fee and payment",
      cancellation: "Cancelling",
      problems: "If something goes wrong",
      rider: "What the act needs",
      clauses: "Further terms",
    },
    parties: "{{organizer}} (the organizer) books {{act}} (the act) on the terms below.",
    performance:
      "The act performs at {{title}}, at {{venue}} in {{city}}. The event runs from {{start}} to {{end}}.",
    fee: "The fee is {{fee}} ({{currency}}). The organizer also pays the platform's {{platformPct}}% fee of {{platform}}, making {{total}} in all.",
    deposit:
      "Of the fee, {{deposit}} ({{depositPct}}%) is the deposit and {{balance}} is the balance. Both are paid together, in one payment.",
    escrow:
      "The organizer pays before the event starts, or the booking is cancelled. The money is held in escrow. It is released to the act when the organizer confirms the performance, or on {{completion}} if nobody has reported a problem.",
    organizerCancels:
      "Until {{freeUntil}}, {{hours}} hours before the start, the organizer may cancel for a full refund. After that, the act receives {{cancelFeePct}}% of the fee, {{cancelFee}}, and the rest is refunded. The platform keeps its fee only if the act receives the whole fee.",
    organizerCancelsFree:
      "The organizer may cancel for a full refund at any time before the start.",
    actCancels:
      "If the act cancels, it receives nothing and the organizer is refunded in full. Cancelling before payment costs nothing. Once the event has started, neither side can cancel.",
    problems:
      "From the start of the event until the money is released, either side can report a problem. The money then stays in escrow until support decides how much of the fee the act receives, and the rest is refunded.",
  },
};
