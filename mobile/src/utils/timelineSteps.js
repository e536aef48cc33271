const PAPERWORK = ["edit", "send", "sign", "invoice"];
const SETBACKS = ["cancel", "lapse", "abandon", "dispute", "hold", "resolve-refund"];

const STEPS_AHEAD = {
  draft: ["contract", "payment", "performance", "payout"],
  awaiting_signatures: ["contract", "payment", "performance", "payout"],
  awaiting_payment: ["payment", "performance", "payout"],
  confirmed: ["performance", "payout"],
  disputed: ["decision"],
  performed: ["payout"],
};

/**
 * A booking's timeline as `{ title, notes, state }` steps: what happened, then what is to come.
 * Unless `inFull`, the contract's edits and signatures fold into one step.
 */
export function timelineSteps(booking, { inFull, user, t, format }) {
  const { timeline, timeZone, currency, contractVersion: version } = booking;
  const say = (key, values) => t(`bookings:timeline.${key}`, values);

  function actorOf({ action, side, actorUserId, actorName }) {
    const act = booking.talent.stageName;
    if (action === "secure")
      return user.id === booking.organizerId ? say("byYou") : say("by", booking.organizer);
    if (side === "system") return null;
    if (actorUserId === user.id) return say("byYou");
    if (side === "support") return say("bySupport");
    const isOnBehalf = side === "talent" && actorName !== act;
    return say(isOnBehalf ? "onBehalf" : "by", { name: actorName, act });
  }

  const byline = (event) =>
    [(inFull ? format.moment : format.day)(event.at, timeZone), actorOf(event)]
      .filter(Boolean)
      .join(" · ");

  function happened(event) {
    const { award = 0, reason, terms } = event.details;
    const changed = terms?.map((term) => t(`contracts:terms.${term}`)).join(", ");
    return {
      title: say(`events.${event.action}`, {
        replace: { ...event.details, award: format.money(award, currency) },
      }),
      notes: [
        byline(event),
        changed && say("changed", { terms: changed }),
        reason && say("reason", { reason }),
      ],
      state: SETBACKS.includes(event.action) ? "stopped" : "done",
    };
  }

  const signatures = timeline.filter(
    ({ action, details }) => action === "sign" && details.version === version,
  );
  function summarized(event) {
    if (event === signatures[1])
      return { title: say("agreed", { version }), notes: signatures.map(byline), state: "done" };
    return PAPERWORK.includes(event.action) ? [] : happened(event);
  }

  const start = format.moment(booking.performanceAt, timeZone);
  const hasFailed = booking.payout?.status === "failed";
  const notesOnCurrent = {
    contract:
      booking.status === "draft"
        ? [say("notSent")]
        : signatures.map((event) => say("signedOn", { byline: byline(event) })),
    payment: [say("due", { start })],
    performance: [start],
    payout: hasFailed ? [t("status:payout.failed")] : [],
  };
  const ahead = (STEPS_AHEAD[booking.status] ?? []).map((step, index) => ({
    title: say(`steps.${step}`, { version }),
    notes: (index === 0 && notesOnCurrent[step]) || [],
    state: index > 0 ? "ahead" : hasFailed ? "stopped" : "current",
  }));

  return [...timeline.flatMap(inFull ? happened : summarized), ...ahead];
}
