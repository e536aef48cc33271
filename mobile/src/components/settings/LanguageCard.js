import { useTranslation } from "react-i18next";
import { useAccountChange } from "../../hooks/useAccountChange";
import { Card, Segmented } from "../ui";

// Each language is named in itself, so that a reader of either can find theirs.
const OPTIONS = [
  { value: "en", label: "English" },
  { value: "es", label: "Español" },
];

export default function LanguageCard() {
  const { t } = useTranslation("settings");
  const [user, change] = useAccountChange();
  return (
    <Card label={t("language")}>
      <Segmented
        label={t("language")}
        options={OPTIONS}
        value={user.language}
        onChange={(language) => change({ language })}
      />
    </Card>
  );
}
