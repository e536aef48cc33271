import Flag from "lucide-react-native/icons/flag";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";
import { openScreen } from "../../lib/navigation";
import { Card, LinkRow } from "../ui";

export default function HelpCard({ booking, onStart }) {
  const { t } = useTranslation("bookings");
  return (
    <Card>
      {booking.actions.includes("dispute") ? (
        <LinkRow
          icon={Flag}
          tone="failed"
          title={t("actions.dispute")}
          subtitle={t("event.disputeHint")}
          onPress={() => onStart("dispute")}
        />
      ) : null}
      <LinkRow
        icon={LifeBuoy}
        tone="info"
        title={t("actions.help")}
        subtitle={t("event.helpHint")}
        onPress={() => openScreen(`/help?bookingId=${booking.id}`)}
      />
    </Card>
  );
}
