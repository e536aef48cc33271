import CalendarDays from "lucide-react-native/icons/calendar-days";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { Divider, ListCard, StatusPill, Tag } from "../ui";
import SplitFigures from "./SplitFigures";

export default function LineCard({ line }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  const { settledAt, currency } = line;
  return (
    <ListCard
      testID="statement-line"
      title={line.title}
      subtitle={line.organizerName}
      right={
        settledAt ? (
          <StatusPill kind="payout" status={line.status} />
        ) : (
          <Tag tone="info" label={t("held")} />
        )
      }
      facts={[
        { icon: CalendarDays, text: format.date(line.eventDay) },
        { icon: Wallet, text: settledAt && t("settledOn", { day: format.moment(settledAt) }) },
      ]}
      amount={settledAt ? null : format.money(line.fee, currency)}
      onPress={line.canOpen ? () => openScreen(`/booking/${line.id}`) : undefined}
    >
      {settledAt ? (
        <>
          <Divider />
          <SplitFigures split={line} currency={currency} />
        </>
      ) : null}
    </ListCard>
  );
}
