import { SHEET_FIELDS } from "@talent-booking/domain/rosterSheets";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, FieldFrame, Select, Sheet } from "../ui";

export default function ColumnsSheet({ columns, fieldLabels, onSave, onClose }) {
  const { t } = useTranslation("rosterImport");
  const [fields, setFields] = useState(columns.map(({ field }) => field));
  const options = [
    { value: null, label: t("columns.ignore") },
    ...SHEET_FIELDS.map((field) => ({ value: field, label: fieldLabels[field] })),
  ];

  // A field comes from one column, so choosing it here frees the column that had it.
  const assign = (column, chosen) =>
    setFields(
      fields
        .map((field) => (field === chosen ? null : field))
        .map((field, index) => (index === column ? chosen : field)),
    );

  function save() {
    onSave(fields);
    onClose();
  }

  return (
    <Sheet
      title={t("columns.title")}
      subtitle={t("columns.hint")}
      onClose={onClose}
      footer={<Button grow label={t("common:done")} onPress={save} />}
    >
      {columns.map(({ title, sample }, index) => {
        const label = title || t("columns.untitled", { number: index + 1 });
        return title || sample ? (
          <FieldFrame key={index} label={label} hint={sample && t("columns.sample", { sample })}>
            <Select
              label={label}
              options={options}
              value={fields[index]}
              onChange={(field) => assign(index, field)}
            />
          </FieldFrame>
        ) : null;
      })}
    </Sheet>
  );
}
