import { MAX_SHEET_ACTS, MAX_SHEET_MEGABYTES } from "@talent-booking/domain/rosterSheets";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Table from "lucide-react-native/icons/table";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { shareFile } from "../../lib/shareFile";
import { rosterSheetApi } from "../../services/rosterSheetApi";
import { AppText, Card, Divider, EmptyNotice, LinkRow, Spinner } from "../ui";

export default function ImportIntro() {
  const { t } = useTranslation("rosterImport");
  const format = useFormat();
  const { acts } = useActingFor();
  const download = useCommand(async (kind) =>
    shareFile({
      name: t(`${kind}.fileName`),
      content: await rosterSheetApi[kind](),
      mimeType: "text/csv",
    }),
  );
  const downloadRow = (kind, icon, tone) => (
    <LinkRow
      icon={icon}
      tone={tone}
      title={t(`${kind}.title`)}
      subtitle={t(`${kind}.hint`)}
      right={download.busy && download.input === kind ? <Spinner /> : undefined}
      onPress={() => download.run(kind)}
    />
  );

  return (
    <>
      <Card>
        <EmptyNotice
          compact
          icon={FileSpreadsheet}
          title={t("intro")}
          message={t("introLimits", {
            acts: format.number(MAX_SHEET_ACTS),
            size: MAX_SHEET_MEGABYTES,
          })}
        />
      </Card>
      <Card label={t("whatItReads")} gap={8}>
        <AppText variant="value">{t("required")}</AppText>
        <AppText>{t("optional")}</AppText>
        <AppText>{t("again")}</AppText>
      </Card>
      <Card>
        {downloadRow("template", Table, "info")}
        {acts.length > 0 ? (
          <>
            <Divider />
            {downloadRow("export", Download, "violet")}
          </>
        ) : null}
      </Card>
    </>
  );
}
