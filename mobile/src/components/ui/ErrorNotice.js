import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import EmptyNotice from "./EmptyNotice";

function wordingOf(error, t) {
  if (!error || error.isOffline) {
    return { icon: WifiOff, title: t("offline.title"), message: t("offline.nothingSaved") };
  }
  return error.status === 403 || error.status === 404
    ? { icon: SearchX, title: t("errors.unavailable"), message: error.message }
    : { icon: CircleAlert, tone: "failed", title: t("errors.load"), message: error.message };
}

export default function ErrorNotice({ error, onRetry, compact }) {
  const { t } = useTranslation();
  const action = { label: t("retry"), variant: "outline", onPress: onRetry };
  return <EmptyNotice tone="over" {...wordingOf(error, t)} action={action} compact={compact} />;
}
