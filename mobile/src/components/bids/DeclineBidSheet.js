import { declineBidSchema } from "@talent-booking/domain/schemas/bids";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { bidApi } from "../../services/bidApi";
import { Button, Form, Sheet, TextField } from "../ui";

export default function DeclineBidSheet({ bid, onClose }) {
  const { t } = useTranslation("bids", { keyPrefix: "decline" });
  const form = useSchemaForm({
    schema: declineBidSchema,
    defaultValues: { note: "" },
    send: (reason) => bidApi.decline(bid.id, reason),
    successMessage: t("done"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("title", { act: bid.talent.stageName })}
      subtitle={t("subtitle")}
      form={form}
      onClose={onClose}
      footer={
        <Button grow variant="danger" label={t("confirm")} busy={form.busy} onPress={form.submit} />
      }
    >
      <Form form={form}>
        <TextField name="note" label={t("note")} placeholder={t("notePlaceholder")} multiline />
      </Form>
    </Sheet>
  );
}
