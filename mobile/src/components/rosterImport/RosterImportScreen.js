import { useTranslation } from "react-i18next";
import { useRosterImport } from "../../hooks/useRosterImport";
import { Button, Screen } from "../ui";
import ImportIntro from "./ImportIntro";
import ImportPreview from "./ImportPreview";

export default function RosterImportScreen() {
  const { t } = useTranslation("rosterImport");
  const importer = useRosterImport();
  if (importer.sheet) return <ImportPreview key={importer.sheet.file.id} {...importer} />;
  return (
    <Screen
      title={t("title")}
      footer={<Button grow label={t("choose")} onPress={importer.chooseFile} />}
    >
      <ImportIntro />
    </Screen>
  );
}
