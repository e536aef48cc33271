import { useTranslation } from "react-i18next";
import NewActFields from "../onboarding/NewActFields";
import { AppText, Form, PercentField, Segmented, TextField } from "../ui";

/** Takes what `useNewTalentForm` returns. */
export default function NewTalentFields({ form, way, setWay }) {
  const { t } = useTranslation("roster");
  return (
    <Form form={form}>
      <Segmented
        label={t("add.title")}
        value={way}
        onChange={setWay}
        options={["create", "invite"].map((value) => ({ value, label: t(`add.${value}.tab`) }))}
      />
      <AppText variant="caption">{t(`add.${way}.message`)}</AppText>
      {way === "create" ? (
        <NewActFields />
      ) : (
        <TextField name="label" label={t("add.label")} hint={t("add.labelHint")} />
      )}
      <PercentField name="commissionPct" label={t("rate.field")} hint={t("rate.hint")} />
    </Form>
  );
}
