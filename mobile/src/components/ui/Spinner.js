import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

export default function Spinner({ size = 20, ...props }) {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} aria-label={t("loading")} {...props} />;
}
