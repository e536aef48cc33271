import { readCode } from "@talent-booking/domain/rosterCodes";
import { typedCodeSchema } from "@talent-booking/domain/schemas/roster";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { rosterApi } from "../../services/rosterApi";
import { Button, Form, TextField } from "../ui";

/** Takes a typed or pasted code, and gives `onFound` what it offers. */
export default function CodeForm({ onFound }) {
  const { t } = useTranslation("roster");
  const form = useSchemaForm({
    schema: typedCodeSchema,
    defaultValues: { code: "" },
    send: ({ code }) => rosterApi.previewCode(readCode(code)),
    onSuccess: onFound,
    onError: ({ message }) => form.setError("code", { message }),
    asksBeforeLeaving: false,
  });
  return (
    <Form form={form}>
      <TextField
        name="code"
        label={t("code.field")}
        hint={t("code.hint")}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Button label={t("code.check")} busy={form.busy} onPress={form.submit} />
    </Form>
  );
}
