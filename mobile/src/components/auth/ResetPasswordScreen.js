import { addressSchema, passwordResetSchema } from "@talent-booking/domain/schemas/accountCodes";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { beginSession } from "../../lib/session";
import { accountApi } from "../../services/accountApi";
import { Banner, Button, Card, Form, Screen, SecretField, TextButton } from "../ui";
import CodeField from "./CodeField";
import EmailField from "./EmailField";

export default function ResetPasswordScreen() {
  const { t } = useTranslation("auth");
  const [sentTo, setSentTo] = useState(null);
  const request = useSchemaForm({
    schema: addressSchema,
    defaultValues: { email: "" },
    send: accountApi.requestPasswordReset,
    onSuccess: (_answer, { email }) => setSentTo(email),
    asksBeforeLeaving: false,
  });
  const reset = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { code: "", password: "" },
    toInput: (values) => ({ ...values, email: sentTo }),
    send: accountApi.resetPassword,
    successMessage: t("reset.done"),
    onSuccess: beginSession,
    asksBeforeLeaving: false,
  });
  const [form, action] = sentTo ? [reset, "reset.action"] : [request, "reset.send"];

  return (
    <Screen
      title={t("reset.title")}
      footer={<Button grow label={t(action)} busy={form.busy} onPress={form.submit} />}
    >
      {sentTo ? (
        <Form key="reset" form={reset}>
          <Banner
            icon={MailCheck}
            title={t("reset.sent")}
            message={t("reset.sentTo", { sentTo })}
          />
          <Card gap={16}>
            <CodeField />
            <SecretField
              name="password"
              label={t("reset.newPassword")}
              hint={t("passwordHint")}
              autoComplete="new-password"
              onSubmitEditing={reset.submit}
            />
          </Card>
          <TextButton label={t("sendAgain")} onPress={() => setSentTo(null)} />
        </Form>
      ) : (
        <Form key="request" form={request}>
          <Card>
            <EmailField hint={t("reset.hint")} onSubmitEditing={request.submit} />
          </Card>
        </Form>
      )}
    </Screen>
  );
}
