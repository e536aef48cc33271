import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Row, Tag } from "../ui";

const LOCAL_KM = 2;

export default function ReceivedBidTags({ bid, gig }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const excess = bid.amount - gig.budgetMax;
  const { cancelledCount } = bid.talent;
  const tags = [
    !bid.seenAt && ["info", t("received.new")],
    excess > 0
      ? ["waiting", t("received.overBudget", { amount: format.money(excess, bid.currency) })]
      : ["done", t(bid.amount < gig.budgetMin ? "received.underBudget" : "received.inBudget")],
    [
      "over",
      t(bid.distanceKm < LOCAL_KM ? "received.local" : "received.away", {
        distance: format.distance(bid.distanceKm),
      }),
    ],
    bid.warnings.some(({ code }) => code === "overlap") && ["waiting", t("received.overlap")],
    cancelledCount > 0 && ["failed", t("profile:cancelled", { count: cancelledCount })],
  ];
  return (
    <Row wrap gap={6}>
      {tags.filter(Boolean).map(([tone, label]) => (
        <Tag key={label} tone={tone} label={label} />
      ))}
    </Row>
  );
}
