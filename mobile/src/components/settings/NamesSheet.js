import { accountChangesSchema } from "@talent-booking/domain/schemas/accounts";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUser } from "../../hooks/useUser";
import { accountApi } from "../../services/accountApi";
import { Button, Form, Sheet, TextField } from "../ui";

const BUSINESS_NAMES = { representative: "agencyName", organizer: "organizationName" };

export default function NamesSheet({ onClose }) {
  const { t } = useTranslation("settings");
  const user = useUser();
  const business = BUSINESS_NAMES[user.role];
  const form = useSchemaForm({
    schema: accountChangesSchema,
    defaultValues: {
      displayName: user.displayName,
      ...(business && { [business]: user[business] }),
    },
    send: accountApi.update,
    successMessage: t("saved"),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t("account")}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t("common:save")} busy={form.busy} onPress={form.submit} />}
    >
      <Form form={form}>
        <TextField name="displayName" label={t("auth:name")} autoCapitalize="words" />
        {business ? <TextField name={business} label={t(`onboarding:${business}`)} /> : null}
      </Form>
    </Sheet>
  );
}
