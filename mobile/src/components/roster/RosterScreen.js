import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import CalendarPane from "../calendar/CalendarPane";
import StatementPane from "../statements/StatementPane";
import { SubTabs } from "../ui";
import ActsPane from "./ActsPane";

const PANES = { acts: ActsPane, calendar: CalendarPane, statements: StatementPane };

export default function RosterScreen() {
  const { t } = useTranslation("roster");
  const { acts, query } = useActingFor();
  const params = useLocalSearchParams();
  const tabs = Object.keys(PANES);
  const tab = tabs.includes(params.tab) ? params.tab : "acts";
  const Pane = PANES[tab];

  return (
    <Pane
      title={t("common:places.roster")}
      subtitle={query.data && t("actCount", { count: acts.length })}
      top={
        <SubTabs
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen })}
        />
      }
    />
  );
}
