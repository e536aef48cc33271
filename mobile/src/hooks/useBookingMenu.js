import CircleX from "lucide-react-native/icons/circle-x";
import FileDown from "lucide-react-native/icons/file-down";
import Pencil from "lucide-react-native/icons/pencil";
import Receipt from "lucide-react-native/icons/receipt";
import Repeat from "lucide-react-native/icons/repeat";
import { useTranslation } from "react-i18next";
import { liveInvoiceOf } from "../utils/bookingSituation";
import { useDocuments } from "./useDocuments";
import { useUser } from "./useUser";

export function useBookingMenu(booking, start) {
  const { t } = useTranslation("bookings");
  const { role } = useUser();
  const { shareContract, shareInvoice } = useDocuments();
  if (!booking?.contract) return [];

  const invoice = liveInvoiceOf(booking);
  const item = (name, icon) => ({ label: t(`actions.${name}`), icon, onPress: () => start(name) });
  return [
    booking.actions.includes("edit") && item("edit", Pencil),
    { label: t("contracts:export"), icon: FileDown, onPress: () => shareContract(booking) },
    invoice && { label: t("payments:export"), icon: Receipt, onPress: () => shareInvoice(invoice) },
    role === "organizer" && item("bookAgain", Repeat),
    booking.actions.includes("cancel") && { ...item("cancel", CircleX), danger: true },
  ];
}
