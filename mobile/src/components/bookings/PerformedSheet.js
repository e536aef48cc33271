import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { bookingApi } from "../../services/bookingApi";
import { Button, MoneyLines, Sheet } from "../ui";

export default function PerformedSheet({ booking, onClose, onStart }) {
  const { t } = useTranslation("bookings");
  const act = booking.talent.stageName;
  const confirm = useCommand(() => bookingApi.confirmPerformed(booking.id), {
    successMessage: t("confirm.done"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("confirm.title")}
      subtitle={t("confirm.subtitle")}
      onClose={onClose}
      footer={<Button grow label={t("confirm.action")} busy={confirm.busy} onPress={confirm.run} />}
    >
      <MoneyLines
        currency={booking.currency}
        total={{ label: t("confirm.released", { act }), amount: booking.fee }}
      />
      {booking.actions.includes("dispute") ? (
        <Button variant="outline" label={t("actions.dispute")} onPress={() => onStart("dispute")} />
      ) : null}
    </Sheet>
  );
}
