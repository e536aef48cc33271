import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBooking } from "../../hooks/useBooking";
import { useBookingMenu } from "../../hooks/useBookingMenu";
import { useFormat } from "../../hooks/useFormat";
import { useCards, usePayoutAccounts } from "../../hooks/usePaymentMethods";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { findListedRow } from "../../utils/findListedRow";
import { shortName } from "../../utils/shortName";
import { DetailSkeleton, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import BookingDetails from "./BookingDetails";
import BookingFooter from "./BookingFooter";
import CancelSheet from "./CancelSheet";
import PaySheet from "./PaySheet";
import PerformedSheet from "./PerformedSheet";
import ProblemSheet from "./ProblemSheet";

const SHEETS = {
  pay: PaySheet,
  "confirm-performed": PerformedSheet,
  cancel: CancelSheet,
  dispute: ProblemSheet,
};

const SCREENS = {
  send: ({ id }) => `/booking/${id}/contract`,
  sign: ({ id }) => `/booking/${id}/contract`,
  edit: ({ id }) => `/booking/${id}/terms`,
  bookAgain: ({ id, talentId }) => `/offer/new?talentId=${talentId}&bookingId=${id}`,
};

/** `?do=pay` and the like open an action's sheet, if the server allows that action. */
export default function BookingScreen() {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const { role } = useUser();
  const { id, do: requested } = useLocalSearchParams();
  const query = useBooking({ placeholderData: () => findListedRow(["bookings"], id) });
  const booking = hasContent(query) ? query.data : null;

  const [task, setTask] = useState(requested);
  // Asked for now, so that the pay sheet and a stuck payout's banner need no second round trip.
  useCards({
    enabled: role === "organizer",
  });
  usePayoutAccounts(null, { enabled: role !== "organizer" });
  const TaskSheet = booking?.contract && booking.actions.includes(task) && SHEETS[task];
  // Forget an action that is no longer allowed, or its sheet would spring open when it is again.
  if (task && !TaskSheet && query.isFetchedAfterMount && !query.isFetching) setTask(null);

  const start = (action) =>
    SHEETS[action] ? setTask(action) : openScreen(SCREENS[action](booking));
  const menu = useBookingMenu(booking, start);
  const party = role === "talent" ? booking?.organizer.name : booking?.talent.stageName;

  return (
    <Screen
      refreshable
      title={booking?.title ?? t("booking")}
      subtitle={
        booking && `${shortName(party)} · ${format.moment(booking.performanceAt, booking.timeZone)}`
      }
      menu={menu}
      footer={booking && <BookingFooter booking={booking} onStart={start} />}
    >
      <QueryBoundary query={query} skeleton={<DetailSkeleton lead="banner" />}>
        {() => <BookingDetails booking={booking} query={query} onStart={start} />}
      </QueryBoundary>
      {TaskSheet ? (
        <TaskSheet booking={booking} onStart={start} onClose={() => setTask(null)} />
      ) : null}
    </Screen>
  );
}
