import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Megaphone from "lucide-react-native/icons/megaphone";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { AppText, Avatar, Card, Divider, Facts, LinkRow, StatusPill } from "../ui";

export default function EventCard({ booking }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const { role } = useUser();
  const { talent, organizer, performanceAt, timeZone } = booking;
  return (
    <Card label={t("booking")} right={<StatusPill kind="booking" status={booking.status} />}>
      <AppText variant="strong">{booking.title}</AppText>
      <Facts
        items={[
          { icon: CalendarDays, text: format.day(performanceAt, timeZone) },
          { icon: Clock, text: format.hours(performanceAt, booking.endAt, timeZone) },
          { icon: MapPin, text: `${booking.venueName}, ${booking.city}` },
        ]}
      />
      <Divider />
      {role === "talent" ? null : (
        <LinkRow
          left={<Avatar name={talent.stageName} photoUrl={talent.photoUrl} size={36} />}
          title={talent.stageName}
          subtitle={`${format.categories(talent.categories)} · ${talent.city}`}
          onPress={() => openScreen(`/act/${talent.id}`)}
        />
      )}
      {role === "organizer" ? null : (
        <LinkRow
          left={<Avatar name={organizer.name} size={36} />}
          title={organizer.name}
          subtitle={t("common:roles.organizer")}
        />
      )}
      {booking.gigId ? (
        <LinkRow
          icon={Megaphone}
          tone="violet"
          title={t("event.gig")}
          subtitle={t("event.gigHint")}
          onPress={() => openScreen(`/gig/${booking.gigId}`)}
        />
      ) : null}
    </Card>
  );
}
