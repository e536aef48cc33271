import { useTranslation } from "react-i18next";
import { StatusPill, Tag } from "../ui";

/** "Seen" and "Filled" say more than the statuses behind them. */
export default function BidStatusPill({ bid }) {
  const { t } = useTranslation("bids");
  if (bid.status === "pending" && bid.seenAt) return <Tag tone="info" label={t("seen")} />;
  if (bid.endReason === "filled") return <Tag tone="over" label={t("status:gig.filled")} />;
  return <StatusPill kind="bid" status={bid.status} />;
}
