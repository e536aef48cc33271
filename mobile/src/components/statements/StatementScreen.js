import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import StatementPane from "./StatementPane";

export default function StatementScreen() {
  const { t } = useTranslation("statements");
  const actingFor = useActingFor();
  const { talentId = actingFor.talentId, from, to } = useLocalSearchParams();
  return (
    <StatementPane
      title={t("title")}
      talentId={talentId}
      firstPeriod={from && to ? { from, to } : undefined}
    />
  );
}
