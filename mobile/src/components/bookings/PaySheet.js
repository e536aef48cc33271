import CircleAlert from "lucide-react-native/icons/circle-alert";
import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { usePaymentMethodForm } from "../../hooks/usePaymentMethodForm";
import { useCards } from "../../hooks/usePaymentMethods";
import { bookingApi } from "../../services/bookingApi";
import PaymentMethodForm from "../onboarding/PaymentMethodForm";
import TestPaymentsNotice from "../onboarding/TestPaymentsNotice";
import InvoiceLines from "../payments/InvoiceLines";
import { Banner, Button, ChoiceChips, FieldFrame, QueryBoundary, Sheet, Spinner } from "../ui";
import BookingWarnings from "./BookingWarnings";

const NEW_CARD = "new";

export default function PaySheet({ booking, onClose }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const { invoice, currency } = booking;
  const cards = useCards();
  const saved = cards.data?.items ?? [];
  const [chosen, setChosen] = useState();
  const cardId = chosen ?? saved[0]?.id ?? NEW_CARD;
  const isNewCard = cardId === NEW_CARD;

  const pay = useCommand(
    (cardId) => bookingApi.pay(booking.id, { cardId, invoiceId: invoice.id }),
    {
      successMessage: t("pay.done"),
      onSuccess: onClose,
    },
  );
  const newCard = usePaymentMethodForm({
    kind: "card",
    onSuccess(card) {
      setChosen(card.id);
      newCard.reset();
      pay.run(card.id);
    },
  });
  const wasDeclined = pay.error?.status === 402 && pay.input === cardId;
  const options = [
    ...saved.map(({ id, last4 }) => ({
      value: id,
      icon: CreditCard,
      label: t("payments:cardEnding", { last4 }),
    })),
    { value: NEW_CARD, icon: Plus, label: t("pay.newCard") },
  ];

  return (
    <Sheet
      title={t("pay.title")}
      subtitle={t("pay.subtitle")}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t(wasDeclined ? "pay.retry" : "actions.pay", {
            total: format.money(invoice.total, currency),
          })}
          disabled={!cards.data}
          busy={pay.busy || newCard.busy}
          onPress={isNewCard ? newCard.submit : () => pay.run(cardId)}
        />
      }
    >
      <InvoiceLines charge={invoice} currency={currency} />
      <BookingWarnings booking={booking} />
      {wasDeclined ? (
        <Banner
          tone="failed"
          icon={CircleAlert}
          title={t("pay.declined")}
          message={t("pay.declinedHint")}
        />
      ) : null}
      <QueryBoundary query={cards} compact skeleton={<Spinner />}>
        {() => (
          <>
            {saved.length > 0 ? (
              <FieldFrame label={t("pay.with")}>
                <ChoiceChips
                  label={t("pay.with")}
                  options={options}
                  value={cardId}
                  onChange={setChosen}
                />
              </FieldFrame>
            ) : null}
            {isNewCard ? <PaymentMethodForm form={newCard} /> : <TestPaymentsNotice />}
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
