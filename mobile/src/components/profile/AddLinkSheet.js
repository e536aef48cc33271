import { mediaItemSchema } from "@talent-booking/domain/schemas/talent";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { Button, ChipsField, Form, Sheet, TextField } from "../ui";
import { RECORDING_LOOKS } from "./recordings";

export default function AddLinkSheet({ onAdd, onClose }) {
  const { t } = useTranslation("profile");
  const form = useSchemaForm({
    schema: mediaItemSchema,
    defaultValues: { type: "audio", url: "", caption: "" },
    send: onAdd,
    onSuccess: onClose,
    asksBeforeLeaving: false,
  });
  const kinds = Object.entries(RECORDING_LOOKS).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`media.${value}`),
  }));
  return (
    <Sheet
      title={t("gallery.linkTitle")}
      subtitle={t("gallery.linkHint")}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("gallery.add")} onPress={form.submit} />}
    >
      <Form form={form}>
        <ChipsField name="type" label={t("gallery.kind")} options={kinds} />
        <TextField
          name="url"
          label={t("gallery.link")}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField name="caption" label={t("gallery.caption")} />
      </Form>
    </Sheet>
  );
}
