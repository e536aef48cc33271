import { changedTerms } from "@talent-booking/domain/contracts";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSavedTerms } from "../../hooks/useSavedTerms";
import { Button, Card, SwitchRow } from "../ui";

export default function SavedTermsCard({ keeps, onKeepsChange }) {
  const { t } = useTranslation("contracts");
  const { setValue } = useFormContext();
  const typed = useWatch();
  const saved = useSavedTerms();
  const differences = changedTerms(typed, { ...typed, ...saved });

  function restore() {
    for (const { term, after } of differences)
      setValue(term, after, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <SwitchRow
        label={t("editor.keep")}
        hint={t("editor.keepHint")}
        value={keeps}
        onChange={onKeepsChange}
      />
      {differences.length > 0 && !keeps ? (
        <Button compact variant="outline" label={t("editor.restore")} onPress={restore} />
      ) : null}
    </Card>
  );
}
