import { signatureSchema } from "@talent-booking/domain/schemas/bookings";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUser } from "../../hooks/useUser";
import { bookingApi } from "../../services/bookingApi";
import BookingWarnings from "../bookings/BookingWarnings";
import { Button, CheckboxField, Form, Sheet, TextField } from "../ui";
import PriceLines from "./PriceLines";

export default function SignSheet({ booking, onClose }) {
  const { t } = useTranslation("contracts");
  const isOrganizer = useUser().role === "organizer";
  const { contract, talent } = booking;
  const { version } = contract;
  const party = isOrganizer ? booking.organizer.name : talent.stageName;
  const form = useSchemaForm({
    schema: signatureSchema,
    defaultValues: { version, name: "", agreed: false },
    send: (signature) => bookingApi.sign(booking.id, signature),
    successMessage: t("sign.done"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("sign.title", { version })}
      subtitle={t("sign.subtitle", { party })}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("sign.action")} busy={form.busy} onPress={form.submit} />}
    >
      <BookingWarnings booking={booking} />
      <PriceLines booking={booking} terms={contract} />
      <Form form={form}>
        <TextField name="name" label={t("sign.name")} autoComplete="name" autoCapitalize="words" />
        <CheckboxField name="agreed" label={t("sign.agree")} />
      </Form>
    </Sheet>
  );
}
