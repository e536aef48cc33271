import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileX from "lucide-react-native/icons/file-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { showToast } from "../../lib/overlays";
import { rosterSheetApi } from "../../services/rosterSheetApi";
import { Banner, Button, EmptyNotice, PagedList, Screen } from "../ui";
import CityQuestionSheet from "./CityQuestionSheet";
import ColumnsSheet from "./ColumnsSheet";
import ImportRowCard from "./ImportRowCard";
import ImportSummary from "./ImportSummary";

const OUTCOMES = ["error", "create", "update", "unchanged"];

const groupRows = (rows = []) =>
  Object.fromEntries(
    OUTCOMES.map((outcome) => [outcome, rows.filter((row) => row.outcome === outcome)]),
  );

const countWritten = ({ create, update }) => create.length + update.length;

const openRoster = () => router.dismissTo("/roster");

export default function ImportPreview({ sheet, preview, chooseFile, chooseColumns, chooseCity }) {
  const { t } = useTranslation("rosterImport");
  const [result, setResult] = useState(null);
  const [questioned, setQuestioned] = useState(null);
  const [isMatching, setMatching] = useState(false);
  const command = useCommand(() => rosterSheetApi.import(sheet), {
    onSuccess({ rows }) {
      const groups = groupRows(rows);
      if (groups.error.length > 0) return setResult(groups);
      showToast(t("imported", { count: countWritten(groups) }));
      return openRoster();
    },
  });

  const frame = { title: t("title"), subtitle: sheet.file.name };
  const anotherFile = <Button grow variant="outline" label={t("another")} onPress={chooseFile} />;
  if ([400, 413].includes(preview.error?.status)) {
    return (
      <Screen {...frame} footer={anotherFile}>
        <EmptyNotice
          icon={FileX}
          tone="failed"
          title={t("refused")}
          message={preview.error.message}
        />
      </Screen>
    );
  }

  const groups = groupRows(preview.data?.rows);
  const count = countWritten(groups);
  const isComplete = preview.data?.missingFields.length === 0;
  const mainAction = result
    ? { label: t("openRoster"), onPress: openRoster }
    : {
        label: t("import", { count }),
        disabled: count === 0,
        busy: command.busy || preview.isFetching,
        onPress: command.run,
      };
  const header = result ? (
    <Banner
      tone="done"
      icon={CircleCheck}
      title={t("imported", { count: countWritten(result) })}
      message={t("leftOut", { count: result.error.length })}
    />
  ) : (
    preview.data && (
      <ImportSummary {...preview.data} groups={groups} onMatchColumns={() => setMatching(true)} />
    )
  );

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        <>
          {anotherFile}
          <Button grow {...mainAction} />
        </>
      }
    >
      <PagedList
        query={preview}
        items={result?.error ?? (isComplete ? Object.values(groups).flat() : [])}
        keyExtractor={({ line }) => String(line)}
        header={header}
        empty={null}
        renderItem={(row) => (
          <ImportRowCard
            row={row}
            fieldLabels={preview.data.fieldLabels}
            onChooseCity={
              !result && (row.cityChoices || sheet.cities[row.line]) && (() => setQuestioned(row))
            }
          />
        )}
      />
      {isMatching ? (
        <ColumnsSheet {...preview.data} onSave={chooseColumns} onClose={() => setMatching(false)} />
      ) : null}
      {questioned ? (
        <CityQuestionSheet
          row={questioned}
          onChoose={chooseCity}
          onClose={() => setQuestioned(null)}
        />
      ) : null}
    </Screen>
  );
}
