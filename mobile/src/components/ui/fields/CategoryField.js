import { CATEGORIES } from "@talent-booking/domain/categories";
import { useTranslation } from "react-i18next";
import ChipsField from "./ChipsField";

export default function CategoryField({ multiple, ...props }) {
  const { t } = useTranslation();
  const name = multiple ? "categories" : "category";
  return (
    <ChipsField
      name={name}
      label={t(`fields.${name}`)}
      multiple={multiple}
      options={CATEGORIES.map((value) => ({ value, label: t(`category:${value}`) }))}
      {...props}
    />
  );
}
