import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FieldFrame from "./FieldFrame";
import Select from "./Select";

export default function SelectField({ name, label, hint, grow, options }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const isChosen = options.some(({ value }) => value === (field.value ?? null));
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} grow={grow}>
      <Select
        label={label}
        options={isChosen ? options : [{ value: null, label: t("fields.choose") }, ...options]}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
