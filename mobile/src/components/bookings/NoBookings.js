import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";
import { useFindWork } from "../../hooks/useFindWork";
import { EmptyNotice } from "../ui";

/** `reason` is a group of bookings, "search" or "calendar". */
export default function NoBookings({ reason, compact }) {
  const { t } = useTranslation("bookings");
  const findWork = useFindWork();
  const isNarrowed = reason === "search" || reason === "calendar";
  return (
    <EmptyNotice
      compact={compact}
      icon={reason === "search" ? Search : CalendarCheck}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={!isNarrowed && findWork}
    />
  );
}
