import { disputeSchema } from "@talent-booking/domain/schemas/bookings";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUser } from "../../hooks/useUser";
import { bookingApi } from "../../services/bookingApi";
import { otherPartyOf } from "../../utils/bookingSituation";
import { Button, Form, Sheet, TextField } from "../ui";

export default function ProblemSheet({ booking, onClose }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const form = useSchemaForm({
    schema: disputeSchema,
    defaultValues: { reason: "" },
    send: (report) => bookingApi.dispute(booking.id, report),
    successMessage: t("dispute.done"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("actions.dispute")}
      subtitle={t("dispute.subtitle", { fee: format.money(booking.fee, booking.currency) })}
      form={form}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="danger"
          label={t("dispute.action")}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Form form={form}>
        <TextField
          multiline
          name="reason"
          label={t("dispute.reason")}
          hint={t("dispute.hint", { other: otherPartyOf(booking, useUser()) })}
        />
      </Form>
    </Sheet>
  );
}
