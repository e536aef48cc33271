import { mailedCodeSchema } from "@talent-booking/domain/schemas/accountCodes";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUser } from "../../hooks/useUser";
import { accountApi } from "../../services/accountApi";
import CodeField from "../auth/CodeField";
import { Button, Form, Sheet, TextButton } from "../ui";

export default function VerifyAddressSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const { email } = useUser();
  const resend = useCommand(accountApi.requestVerification, { successMessage: t("verify.sent") });
  const form = useSchemaForm({
    schema: mailedCodeSchema,
    defaultValues: { code: "" },
    send: accountApi.verifyAddress,
    successMessage: t("verify.done"),
    onSuccess: onClose,
    asksBeforeLeaving: false,
  });
  return (
    <Sheet
      title={t("verify.title")}
      subtitle={t("verify.message", { email })}
      onClose={onClose}
      footer={<Button grow label={t("verify.action")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <CodeField onSubmitEditing={form.submit} />
      </Form>
      <TextButton label={t("auth:sendAgain")} disabled={resend.busy} onPress={resend.run} />
    </Sheet>
  );
}
