import { reopenGigSchema } from "@talent-booking/domain/schemas/gigs";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { gigApi } from "../../services/gigApi";
import { Button, Form, Sheet, SwitchField } from "../ui";
import DeadlineField from "./DeadlineField";

export default function ReopenGigSheet({ gig, onClose }) {
  const { t } = useTranslation("gigs", { keyPrefix: "reopen" });
  const form = useSchemaForm({
    schema: reopenGigSchema,
    defaultValues: {
      bidDeadline: new Date(gig.bidDeadline) > Date.now() ? gig.bidDeadline : gig.startAt,
      inviteEarlierBidders: true,
    },
    send: (terms) => gigApi.reopen(gig.id, terms),
    successMessage: t("done"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("title")}
      subtitle={gig.title}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("title")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <DeadlineField startAt={gig.startAt} timeZone={gig.timeZone} />
        <SwitchField name="inviteEarlierBidders" label={t("invite")} hint={t("inviteHint")} />
      </Form>
    </Sheet>
  );
}
