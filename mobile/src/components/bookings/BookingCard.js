import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { nextMoveOf, situationOf } from "../../utils/bookingSituation";
import { shortName } from "../../utils/shortName";
import { ListCard, Row, StatusPill, Tag } from "../ui";

/** A row of GET /bookings, which opens its booking. */
export default function BookingCard({ booking }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const { performanceAt, endAt, timeZone, warnings } = booking;
  const party = useUser().role === "talent" ? booking.organizer.name : booking.talent.stageName;
  const move = nextMoveOf(booking);
  const awaitsOrganizer = situationOf(booking) === "started";
  return (
    <ListCard
      testID="booking-card"
      title={booking.title}
      subtitle={`${shortName(party)} · ${booking.venueName}`}
      right={<StatusPill kind="booking" status={booking.status} />}
      facts={[
        { icon: CalendarDays, text: format.day(performanceAt, timeZone) },
        { icon: Clock, text: format.hours(performanceAt, endAt, timeZone) },
      ]}
      amount={format.money(booking.fee, booking.currency)}
      onPress={() => openScreen(`/booking/${booking.id}`)}
    >
      {move || awaitsOrganizer || warnings.length > 0 ? (
        <Row wrap gap={6}>
          {move ? <Tag tone="info" label={t(`situations.${move}.title`)} /> : null}
          {awaitsOrganizer ? <Tag tone="waiting" label={t("awaitsOrganizer")} /> : null}
          {warnings.length > 0 ? <Tag tone="waiting" label={t("overlap")} /> : null}
        </Row>
      ) : null}
    </ListCard>
  );
}
