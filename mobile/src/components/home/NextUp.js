import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants/tokens";
import BookingCard from "../bookings/BookingCard";
import NoBookings from "../bookings/NoBookings";
import { Card, SectionLabel } from "../ui";

export default function NextUp({ bookings }) {
  const { t } = useTranslation("home");
  return (
    <>
      <SectionLabel label={t("nextUp")} style={styles.label} />
      {bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {bookings.length === 0 ? (
        <Card>
          <NoBookings compact reason="upcoming" />
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.xs, marginBottom: -space.xs, paddingHorizontal: space.xs },
});
