import ChartColumn from "lucide-react-native/icons/chart-column";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { useCommand } from "../../hooks/useCommand";
import { useFindWork } from "../../hooks/useFindWork";
import { useFormat } from "../../hooks/useFormat";
import { usePaged } from "../../hooks/usePaged";
import { useRecord } from "../../hooks/useRecord";
import { useToday } from "../../hooks/useToday";
import { openScreen } from "../../lib/navigation";
import { shareFile } from "../../lib/shareFile";
import { statementApi } from "../../services/statementApi";
import { namedPeriods } from "../../utils/statementPeriods";
import {
  Button,
  ChoiceChips,
  DetailSkeleton,
  EmptyNotice,
  PagedList,
  Screen,
  SectionLabel,
} from "../ui";
import ActTotalCard from "./ActTotalCard";
import LineCard from "./LineCard";
import MonthlyChart from "./MonthlyChart";
import PeriodPicker from "./PeriodPicker";
import TotalsCard from "./TotalsCard";

async function exportCsv(params) {
  await shareFile({
    name: `statement-${params.from}-${params.to}.csv`,
    content: await statementApi.csv(params),
    mimeType: "text/csv",
  });
}

/** `frame` is the screen's header. With a `talentId` the list is that act's bookings; without, the acts. */
export default function StatementPane({ talentId = null, firstPeriod, ...frame }) {
  const { t } = useTranslation("statements");
  const { deviceZone } = useFormat();
  const { acts } = useActingFor();
  const periods = namedPeriods(useToday());
  const [period, setPeriod] = useState(firstPeriod ?? periods.twelveMonths);
  const [currency, setCurrency] = useState(null);
  const params = { ...period, talentId, timeZone: deviceZone };
  const statement = useRecord(["statement", params], () => statementApi.get(params));
  const findWork = useFindWork();
  const download = useCommand(exportCsv);

  const currencies = statement.data?.currencies ?? [];
  const totals = currencies.find((each) => each.currency === currency) ?? currencies[0];
  const act = acts.find(({ id }) => id === talentId) ?? totals?.acts[0];
  const lineParams = { ...params, currency: currencies.length > 1 ? totals.currency : null };
  const lines = usePaged(
    ["statement", "lines", lineParams],
    (cursor) => statementApi.lines({ ...lineParams, cursor }),
    { enabled: Boolean(talentId) },
  );

  const header = (
    <>
      <PeriodPicker periods={periods} value={period} onChange={setPeriod} />
      {currencies.length > 1 ? (
        <ChoiceChips
          scroll
          label={t("common:fields.currency")}
          value={totals.currency}
          onChange={setCurrency}
          options={currencies.map((each) => ({ value: each.currency, label: each.currency }))}
        />
      ) : null}
      {totals ? <TotalsCard totals={totals} /> : null}
      {totals?.count > 0 && totals.months.length > 1 ? (
        <MonthlyChart key={period.from + period.to + totals.currency} totals={totals} />
      ) : null}
      {totals ? <SectionLabel label={t(talentId ? "byBooking" : "byAct")} /> : null}
    </>
  );

  const list = talentId
    ? { query: lines, renderItem: (line) => <LineCard line={line} /> }
    : {
        query: statement,
        items: totals?.acts ?? [],
        keyExtractor: (row) => row.talentId,
        renderItem: (row) => (
          <ActTotalCard
            totals={row}
            currency={totals.currency}
            onPress={() =>
              openScreen(`/statements?talentId=${row.talentId}&from=${period.from}&to=${period.to}`)
            }
          />
        ),
      };

  return (
    <Screen
      subtitle={talentId ? act?.stageName : t("common:allTalent")}
      {...frame}
      scroll={false}
      footer={
        <Button
          grow
          variant="outline"
          icon={Download}
          label={t("export")}
          disabled={!totals}
          busy={download.busy}
          onPress={() => download.run(params)}
        />
      }
    >
      <PagedList
        {...list}
        header={header}
        skeleton={totals ? undefined : <DetailSkeleton lead="totals" />}
        empty={
          <EmptyNotice
            icon={ChartColumn}
            title={t("empty.title")}
            message={t("empty.message")}
            action={findWork}
          />
        }
      />
    </Screen>
  );
}
