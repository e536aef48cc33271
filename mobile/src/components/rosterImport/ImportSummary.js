import Columns3 from "lucide-react-native/icons/columns-3";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Banner, Card, Divider, Figure, LinkRow, Row } from "../ui";

export default function ImportSummary({
  columns,
  fieldLabels,
  missingFields,
  groups,
  onMatchColumns,
}) {
  const { t } = useTranslation("rosterImport");
  const format = useFormat();
  if (missingFields.length > 0) {
    return (
      <Banner
        tone="waiting"
        icon={TriangleAlert}
        title={t("columns.missing")}
        message={missingFields.map((field) => fieldLabels[field]).join(", ")}
        action={{ label: t("columns.match"), onPress: onMatchColumns }}
      />
    );
  }

  const ignored = columns.filter(({ field, title, sample }) => !field && (title || sample));
  const names = ignored.map(({ title, sample }) => title || sample).join(", ");
  return (
    <Card>
      <Row spread wrap>
        {["create", "update", "unchanged", "error"].map((outcome) => (
          <Figure
            key={outcome}
            label={t(`counts.${outcome}`)}
            value={format.number(groups[outcome].length)}
            color={outcome === "error" && groups.error.length > 0 ? "danger" : undefined}
          />
        ))}
      </Row>
      <Divider />
      <LinkRow
        icon={Columns3}
        tone={names ? "waiting" : "done"}
        title={t("columns.title")}
        subtitle={names ? t("columns.ignored", { names }) : t("columns.allUsed")}
        onPress={onMatchColumns}
      />
    </Card>
  );
}
