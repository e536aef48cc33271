import { useTranslation } from "react-i18next";
import { usePaymentMethodForm } from "../../hooks/usePaymentMethodForm";
import { Button, Sheet } from "../ui";
import PaymentMethodForm from "./PaymentMethodForm";

export default function PaymentMethodSheet({ kind, talentId, subtitle, onClose, onSaved }) {
  const { t } = useTranslation("onboarding");
  const form = usePaymentMethodForm({
    kind,
    talentId,
    successMessage: t(`${kind}.saved`),
    onSuccess(saved) {
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <Sheet
      title={t(`${kind}.title`)}
      subtitle={subtitle ?? t(`${kind}.why`)}
      form={form}
      onClose={onClose}
      footer={<Button grow label={t(`${kind}.save`)} busy={form.busy} onPress={form.submit} />}
    >
      <PaymentMethodForm form={form} />
    </Sheet>
  );
}
