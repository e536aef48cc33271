import { profileChangesSchema } from "@talent-booking/domain/schemas/talent";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import NewActFields from "../onboarding/NewActFields";
import { Card, CurrencyField, MoneyField, NumberField, Row, TextField } from "../ui";
import GenresField from "./GenresField";

const LONGEST_BIO = profileChangesSchema.shape.bio.unwrap().maxLength;

export default function ProfileFields() {
  const { t } = useTranslation("profile");
  const [bio, currency] = useWatch({ name: ["bio", "currency"] });
  return (
    <>
      <Card title={t("about")}>
        <TextField
          name="bio"
          rows={6}
          label={t("editor.bio")}
          hint={t("editor.bioCount", { length: bio.length, max: LONGEST_BIO })}
          multiline
        />
        <GenresField />
      </Card>
      <Card title={t("editor.terms")}>
        <Row wrap align="flex-start">
          <MoneyField grow name="feeMin" label={t("editor.feeMin")} currency={currency} />
          <MoneyField grow name="feeMax" label={t("editor.feeMax")} currency={currency} />
        </Row>
        <Row wrap align="flex-start">
          <CurrencyField grow />
          <NumberField grow name="setLengthMin" label={t("setLength")} unit="min" />
        </Row>
        <TextField
          name="riderNotes"
          label={t("editor.riderNotes")}
          hint={t("editor.riderHint")}
          multiline
        />
      </Card>
      <Card title={t("editor.act")}>
        <NewActFields />
      </Card>
    </>
  );
}
