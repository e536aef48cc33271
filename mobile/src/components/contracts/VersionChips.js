import { useTranslation } from "react-i18next";
import { ChoiceChips } from "../ui";

/** `earlier` is the older version being read, or null for whichever is the latest. */
export default function VersionChips({ latest, earlier, onChange }) {
  const { t } = useTranslation("contracts");
  if (latest === 1) return null;
  const options = Array.from({ length: latest }, (_, age) => ({
    value: age === 0 ? null : latest - age,
    label: t("version", { version: latest - age }),
  }));
  return (
    <ChoiceChips
      scroll
      label={t("versions")}
      options={options}
      value={earlier}
      onChange={onChange}
    />
  );
}
