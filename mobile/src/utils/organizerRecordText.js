/** An organizer's track record in words. */
export function organizerRecordText({ paidCount, cancelledCount }, t) {
  if (paidCount + cancelledCount === 0) return t("gigs:newOrganizer");
  return `${t("gigs:paid", { count: paidCount })} · ${t("profile:cancelled", { count: cancelledCount })}`;
}
