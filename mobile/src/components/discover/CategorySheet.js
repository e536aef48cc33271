import { CATEGORIES } from "@talent-booking/domain/categories";
import { useTranslation } from "react-i18next";
import { ChoiceChips, Sheet } from "../ui";

export default function CategorySheet({ filters, onClose }) {
  const { t } = useTranslation("discover");
  const options = CATEGORIES.map((value) => ({ value, label: t(`category:${value}`) }));
  return (
    <Sheet title={t("filters.category")} onClose={onClose}>
      <ChoiceChips
        label={t("filters.category")}
        options={[{ value: undefined, label: t("filters.anyCategory") }, ...options]}
        value={filters.category}
        onChange={(category) => {
          filters.change({ category });
          onClose();
        }}
      />
    </Sheet>
  );
}
