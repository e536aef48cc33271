import { MAX_CLAUSES } from "@talent-booking/domain/schemas/bookings";
import Plus from "lucide-react-native/icons/plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppText, Button, Card, FieldFrame, IconButton, PillInput } from "../ui";

export default function ClauseFields() {
  const { t } = useTranslation("contracts");
  const { field, fieldState } = useController({ name: "clauses" });
  const clauses = field.value;
  const rewrite = (index, text) =>
    field.onChange(clauses.map((clause, at) => (at === index ? text : clause)));
  const remove = (index) => field.onChange(clauses.filter((_, at) => at !== index));

  return (
    <Card title={t("terms.clauses")}>
      {clauses.length === 0 ? <AppText variant="caption">{t("editor.clausesHint")}</AppText> : null}
      {clauses.map((clause, index) => {
        const number = index + 1;
        const error = fieldState.error?.[index]?.message;
        return (
          <FieldFrame key={index} label={t("editor.clause", { number })} error={error}>
            <PillInput
              multiline
              label={t("editor.clause", { number })}
              value={clause}
              invalid={Boolean(error)}
              onChangeText={(text) => rewrite(index, text)}
              button={
                <IconButton
                  icon={Trash2}
                  label={t("editor.removeClause", { number })}
                  onPress={() => remove(index)}
                />
              }
            />
          </FieldFrame>
        );
      })}
      <Button
        compact
        variant="outline"
        icon={Plus}
        label={t("editor.addClause")}
        disabled={clauses.length >= MAX_CLAUSES}
        onPress={() => field.onChange([...clauses, ""])}
      />
    </Card>
  );
}
