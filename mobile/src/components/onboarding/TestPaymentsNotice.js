import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useTranslation } from "react-i18next";
import { useServerConfig } from "../../hooks/useServerConfig";
import { Banner } from "../ui";

/** Shown wherever the built-in gateway is used. */
export default function TestPaymentsNotice({ message, action }) {
  const { t } = useTranslation("onboarding");
  if (!useServerConfig().testPayments) return null;
  return (
    <Banner
      tone="waiting"
      icon={FlaskConical}
      title={t("testPayments.title")}
      message={message ?? t("testPayments.message")}
      action={action}
    />
  );
}
