import { registrationSchema } from "@talent-booking/domain/schemas/accounts";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { replaceScreen } from "../../lib/navigation";
import { showError } from "../../lib/overlays";
import { beginSession } from "../../lib/session";
import { accountApi } from "../../services/accountApi";
import { Button, Card, Form, Screen, SecretField, TextButton, TextField } from "../ui";
import EmailField from "./EmailField";

export default function SignUpScreen() {
  const { t } = useTranslation("auth");
  const form = useSchemaForm({
    schema: registrationSchema,
    defaultValues: { displayName: "", email: "", password: "" },
    send: accountApi.register,
    onSuccess: beginSession,
    onError: (error) =>
      error.code === "email_taken"
        ? form.setError("email", { message: error.message })
        : showError(error),
    asksBeforeLeaving: false,
  });
  return (
    <Screen
      title={t("signUp.title")}
      subtitle={t("signUp.subtitle")}
      footer={<Button grow label={t("signUp.action")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <Card gap={16}>
          <TextField
            name="displayName"
            label={t("name")}
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus("email")}
          />
          <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus("password")} />
          <SecretField
            name="password"
            label={t("password")}
            hint={t("passwordHint")}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
        </Card>
      </Form>
      <TextButton label={t("signUp.haveAccount")} onPress={() => replaceScreen("/sign-in")} />
    </Screen>
  );
}
