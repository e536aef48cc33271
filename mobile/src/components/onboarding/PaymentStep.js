import { useTranslation } from "react-i18next";
import { usePaymentMethodForm } from "../../hooks/usePaymentMethodForm";
import { Card } from "../ui";
import PaymentMethodForm from "./PaymentMethodForm";
import StepScreen from "./StepScreen";

export default function PaymentStep({ role, onDone }) {
  const { t } = useTranslation("onboarding");
  const kind = role === "organizer" ? "card" : "payoutAccount";
  const form = usePaymentMethodForm({ kind, onSuccess: onDone });
  return (
    <StepScreen
      role={role}
      step="last"
      heading={t(`${kind}.title`)}
      message={`${t(`${kind}.why`)} ${t("canWait")}`}
      next={{ label: t(`${kind}.save`), busy: form.busy, onPress: form.submit }}
      onSkip={onDone}
    >
      <Card>
        <PaymentMethodForm form={form} />
      </Card>
    </StepScreen>
  );
}
