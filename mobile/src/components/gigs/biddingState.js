/** "Bidding closes in 3 days", or why there is none. */
export const biddingState = (gig, t, format) =>
  gig.status === "open"
    ? t("gigs:closesIn", { span: format.until(gig.bidDeadline) })
    : t(`status:gig.${gig.status}`);
