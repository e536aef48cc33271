import { cancellationSchema } from "@talent-booking/domain/schemas/bookings";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useShownTerms } from "../../hooks/useShownTerms";
import { useUser } from "../../hooks/useUser";
import { bookingApi } from "../../services/bookingApi";
import { otherPartyOf } from "../../utils/bookingSituation";
import { Button, Form, QueryBoundary, Sheet, Spinner, TextField } from "../ui";
import CancellationQuote from "./CancellationQuote";

export default function CancelSheet({ booking, onClose }) {
  const { t } = useTranslation("bookings");
  const { query: quote, onRefusal } = useShownTerms(["quote", booking.id], () =>
    bookingApi.cancellationQuote(booking.id),
  );
  const form = useSchemaForm({
    schema: cancellationSchema,
    defaultValues: { reason: "" },
    toInput: ({ reason }) => ({ reason, refund: quote.data?.refund }),
    send: (cancellation) => bookingApi.cancel(booking.id, cancellation),
    successMessage: t("cancel.done"),
    onSuccess: onClose,
    onError: onRefusal,
  });
  return (
    <Sheet
      title={t("cancel.title")}
      subtitle={t("cancel.subtitle", { other: otherPartyOf(booking, useUser()) })}
      form={form}
      onClose={onClose}
      footer={
        <>
          <Button variant="outline" label={t("cancel.keep")} onPress={onClose} />
          <Button
            grow
            variant="danger"
            label={t("actions.cancel")}
            disabled={!quote.data}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <QueryBoundary query={quote} compact skeleton={<Spinner />}>
        {(shares) => <CancellationQuote booking={booking} quote={shares} />}
      </QueryBoundary>
      <Form form={form}>
        <TextField name="reason" label={t("cancel.reason")} />
      </Form>
    </Sheet>
  );
}
