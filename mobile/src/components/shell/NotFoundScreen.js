import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { replaceScreen } from "../../lib/navigation";
import { EmptyNotice, Screen } from "../ui";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyNotice
        icon={SearchX}
        tone="over"
        title={t("errors.noPage")}
        message={t("errors.checkLink")}
        action={{ label: t("errors.toStart"), onPress: () => replaceScreen("/") }}
      />
    </Screen>
  );
}
