import { counterSchema } from "@talent-booking/domain/schemas/offers";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { offerApi } from "../../services/offerApi";
import TakeHomeLines from "../bids/TakeHomeLines";
import { Button, Form, MoneyField, Sheet, TextField } from "../ui";

export default function CounterSheet({ offer, onClose }) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const { currency, commissionPct } = offer;
  const form = useSchemaForm({
    schema: counterSchema,
    defaultValues: { amount: offer.amount, note: "" },
    send: (counter) => offerApi.counter(offer.id, counter),
    successMessage: t("counter.done"),
    onSuccess: onClose,
  });
  const amount = form.watch("amount");
  const difference = Number.isInteger(amount) ? amount - offer.amount : 0;
  const comparison = {
    label: t(difference < 0 ? "counter.below" : "counter.above"),
    text:
      difference === 0
        ? "—"
        : `${difference < 0 ? "−" : "+"} ${format.money(Math.abs(difference), currency)}`,
  };

  return (
    <Sheet
      title={t("counter.title")}
      subtitle={t("counter.subtitle")}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("counter.send")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <MoneyField
          name="amount"
          label={t("counter.amount")}
          currency={currency}
          selectTextOnFocus
        />
        <TextField
          name="note"
          label={t("counter.note")}
          placeholder={t("counter.notePlaceholder")}
        />
        <TakeHomeLines
          {...{ amount, currency, commissionPct }}
          actName={offer.talent.stageName}
          lines={[comparison]}
        />
      </Form>
    </Sheet>
  );
}
