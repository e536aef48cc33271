import { newConversationSchema } from "@talent-booking/domain/schemas/support";
import Paperclip from "lucide-react-native/icons/paperclip";
import { useTranslation } from "react-i18next";
import { useRecord } from "../../hooks/useRecord";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { openScreen } from "../../lib/navigation";
import { bookingApi } from "../../services/bookingApi";
import { helpApi } from "../../services/helpApi";
import { Banner, Button, Form, Sheet, TextField } from "../ui";

export default function QuestionSheet({ bookingId, onClose }) {
  const { t } = useTranslation("help");
  const booking = useRecord(["booking", bookingId], () => bookingApi.get(bookingId), {
    enabled: Boolean(bookingId),
  });
  const form = useSchemaForm({
    schema: newConversationSchema,
    defaultValues: { text: "", bookingId: bookingId ?? null },
    send: helpApi.open,
    onSuccess({ id }) {
      onClose();
      openScreen(`/help/${id}`);
    },
  });

  return (
    <Sheet
      title={t("ask")}
      subtitle={t("howItWorks")}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("send")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        {bookingId ? (
          <Banner
            tone="over"
            icon={Paperclip}
            title={booking.data?.title}
            message={t("attached")}
          />
        ) : null}
        <TextField name="text" label={t("question")} multiline />
      </Form>
    </Sheet>
  );
}
