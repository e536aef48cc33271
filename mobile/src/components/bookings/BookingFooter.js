import { splitCharge } from "@talent-booking/domain/settlement";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { nextMoveOf } from "../../utils/bookingSituation";
import { Button, IconButton } from "../ui";

const FINISHED = ["performed", "paid_out"];

export default function BookingFooter({ booking, onStart }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const mayBookAgain = useUser().role === "organizer" && FINISHED.includes(booking.status);
  const move = nextMoveOf(booking) ?? (mayBookAgain && "bookAgain");
  const chat = {
    icon: MessageCircle,
    label: t("actions.chat"),
    onPress: () => openScreen(`/thread/${booking.threadId}`),
  };
  if (!move) return <Button grow variant="outline" {...chat} />;

  const total = format.money(splitCharge({ fee: booking.fee }).charge, booking.currency);
  return (
    <>
      <IconButton variant="outline" style={styles.chat} {...chat} />
      <Button grow label={t(`actions.${move}`, { total })} onPress={() => onStart(move)} />
    </>
  );
}

const styles = StyleSheet.create({
  chat: { width: sizes.control, height: sizes.control },
});
