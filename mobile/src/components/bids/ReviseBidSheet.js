import { bidSchema } from "@talent-booking/domain/schemas/bids";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { bidApi } from "../../services/bidApi";
import { Button, Form, MoneyField, Sheet, TextField } from "../ui";
import TakeHomeLines from "./TakeHomeLines";

export default function ReviseBidSheet({ bid, onClose }) {
  const { t } = useTranslation("bids");
  // Revising commits again, at today's rate.
  const { commissionPct } = useActingFor().acts.find(({ id }) => id === bid.talentId) ?? bid;
  const form = useSchemaForm({
    schema: bidSchema,
    defaultValues: { amount: bid.amount, message: bid.message },
    send: (changes) => bidApi.revise(bid.id, changes),
    successMessage: t("revise.done"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("revise.title")}
      subtitle={`${bid.talent.stageName} · ${bid.gig.title}`}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("revise.send")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <MoneyField name="amount" label={t("form.amount")} currency={bid.currency} />
        <TextField name="message" label={t("form.message")} multiline />
        <TakeHomeLines
          amount={form.watch("amount")}
          currency={bid.currency}
          commissionPct={commissionPct}
          actName={bid.talent.stageName}
        />
      </Form>
    </Sheet>
  );
}
