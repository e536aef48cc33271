import CalendarDays from "lucide-react-native/icons/calendar-days";
import Percent from "lucide-react-native/icons/percent";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { askToConfirm } from "../../lib/overlays";
import { rosterApi } from "../../services/rosterApi";
import { Button, ListCard } from "../ui";

export default function LeftPendingCard({ item }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const { id, kind, subjectId, agencyName: agency } = item;
  const keep = useCommand(rosterApi.keepLeftPending, { successMessage: t("leftPending.kept") });
  const withdraw = useCommand(rosterApi.withdrawLeftPending, {
    successMessage: t("leftPending.withdrawn"),
  });

  async function confirmWithdrawal() {
    const agreed = await askToConfirm({
      title: t(`leftPending.${kind}.question`),
      message: t(`leftPending.${kind}.effect`),
      confirmLabel: t("leftPending.withdraw"),
      danger: true,
    });
    if (agreed) await withdraw.run({ kind, id });
  }

  return (
    <ListCard
      title={item.title}
      subtitle={t(`leftPending.${kind}.madeBy`, { agency })}
      facts={[
        { icon: CalendarDays, text: format.day(item.startAt, item.timeZone) },
        {
          icon: Percent,
          text: t("leftPending.rate", { rate: format.percent(item.commissionPct) }),
        },
      ]}
      amount={format.money(item.amount, item.currency)}
      onPress={() => openScreen(`/${kind === "bid" ? "gig" : "offer"}/${subjectId}`)}
      actions={
        <>
          <Button
            grow
            compact
            variant="outline"
            label={t("leftPending.withdraw")}
            busy={withdraw.busy}
            onPress={confirmWithdrawal}
          />
          <Button
            grow
            compact
            label={t("leftPending.keep")}
            busy={keep.busy}
            onPress={() => keep.run(id)}
          />
        </>
      }
    />
  );
}
