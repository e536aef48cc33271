import Heart from "lucide-react-native/icons/heart";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Chip, ChipRow } from "../ui";
import DirectoryFilterSheet from "./DirectoryFilterSheet";

export default function DirectoryFilterChips({ filters, onChange }) {
  const { t } = useTranslation("directory");
  const format = useFormat();
  const [editing, setEditing] = useState(null);
  const { category, place, date, maxFee, currency, genre, favourites } = filters;
  const chosen = {
    category: category && format.categories([category]),
    cityId: place?.name,
    date: date && format.date(date),
    maxFee: currency && t("profile:feeUpTo", { amount: format.money(maxFee, currency) }),
    genre,
  };

  return (
    <>
      <ChipRow>
        {Object.entries(chosen).map(([name, value]) => (
          <Chip
            key={name}
            label={value ?? t(`filters.${name}.chip`)}
            selected={Boolean(value)}
            onPress={() => setEditing(name)}
          />
        ))}
        <Chip
          role="checkbox"
          icon={Heart}
          label={t("favourites")}
          selected={Boolean(favourites)}
          onPress={() => onChange({ favourites: favourites ? undefined : true })}
        />
      </ChipRow>
      {editing ? (
        <DirectoryFilterSheet
          name={editing}
          filters={filters}
          onChange={onChange}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </>
  );
}
