import { signInSchema } from "@talent-booking/domain/schemas/accounts";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServerConfig } from "../../hooks/useServerConfig";
import { openScreen, replaceScreen } from "../../lib/navigation";
import { showError } from "../../lib/overlays";
import { beginSession } from "../../lib/session";
import { accountApi } from "../../services/accountApi";
import { AppText, Button, Card, Form, Screen, SecretField, TextButton } from "../ui";
import EmailField from "./EmailField";

export default function SignInScreen() {
  const { t } = useTranslation("auth");
  const { mail } = useServerConfig();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    send: accountApi.signIn,
    onSuccess: beginSession,
    onError: (error) =>
      error.status === 401
        ? form.setError("password", { message: error.message })
        : showError(error),
    asksBeforeLeaving: false,
  });
  return (
    <Screen
      title={t("signIn.title")}
      subtitle={t("signIn.subtitle")}
      footer={<Button grow label={t("signIn.action")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <Card gap={16}>
          <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus("password")} />
          <SecretField
            name="password"
            label={t("password")}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          {mail !== false ? (
            <TextButton
              inline
              label={t("reset.link")}
              onPress={() => openScreen("/reset-password")}
            />
          ) : (
            <AppText variant="caption">{t("reset.mailOff")}</AppText>
          )}
        </Card>
      </Form>
      <TextButton label={t("signIn.newHere")} onPress={() => replaceScreen("/sign-up")} />
    </Screen>
  );
}
