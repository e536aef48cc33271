import { useTranslation } from "react-i18next";
import { obstacleOf } from "../../hooks/useBidForm";
import { askToConfirm, showToast } from "../../lib/overlays";
import { Button } from "../ui";

/** Sends the form. With no act free to bid it says why, and offers to revise a pending bid. */
export default function PlaceBidButton({ isOpen, bidding: { form, chosen, bidders }, onRevise }) {
  const { t } = useTranslation("bids");

  async function explain() {
    const [act] = chosen;
    const obstacle = act ? obstacleOf(act) : "chooseAct";
    if (obstacle !== "hasPending") return showToast(t(`form.${obstacle}`), { tone: "failed" });
    const revises = await askToConfirm({
      title: t("form.hasPending"),
      message: t("form.hasPendingHint"),
      confirmLabel: t("revise.title"),
      cancelLabel: t("withdraw.keep"),
    });
    if (revises) onRevise(act.bid);
  }

  const canBid = bidders.length > 0;
  return (
    <Button
      grow
      label={t("form.place", { count: bidders.length || 1 })}
      variant={canBid ? "primary" : "outline"}
      disabled={!isOpen}
      busy={form.busy}
      onPress={canBid ? form.submit : explain}
    />
  );
}
