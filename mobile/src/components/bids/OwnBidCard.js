import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { askToConfirm } from "../../lib/overlays";
import { bidApi } from "../../services/bidApi";
import { Button, ListCard } from "../ui";
import BidAnswer from "./BidAnswer";
import BidStatusPill from "./BidStatusPill";
import WarningBanners from "./WarningBanners";

/** A bid as its own side sees it, with what can still be done. Other props are the card's. */
export default function OwnBidCard({ bid, onRevise, children, ...card }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const withdrawal = useCommand(bidApi.withdraw, { successMessage: t("withdraw.done") });

  async function withdraw() {
    const agreed = await askToConfirm({
      title: t("withdraw.title"),
      message: t("withdraw.message", {
        act: bid.talent.stageName,
        amount: format.money(bid.amount, bid.currency),
      }),
      confirmLabel: t("withdraw.action"),
      cancelLabel: t("withdraw.keep"),
      danger: true,
    });
    if (agreed) withdrawal.run(bid.id);
  }

  const buttons = [
    bid.actions.includes("withdraw") && {
      label: t("withdraw.action"),
      variant: "dangerOutline",
      busy: withdrawal.busy && withdrawal.input === bid.id,
      onPress: withdraw,
    },
    bid.actions.includes("revise") && { label: t("revise.action"), onPress: () => onRevise(bid) },
    bid.bookingId && {
      label: t("openBooking"),
      onPress: () => openScreen(`/booking/${bid.bookingId}`),
    },
  ]
    .filter(Boolean)
    .map((button) => <Button key={button.label} grow compact variant="outline" {...button} />);

  return (
    <ListCard
      testID="own-bid"
      right={<BidStatusPill bid={bid} />}
      actions={buttons.length > 0 && buttons}
      {...card}
    >
      {children}
      <BidAnswer bid={bid} />
      <WarningBanners warnings={bid.warnings} />
    </ListCard>
  );
}
