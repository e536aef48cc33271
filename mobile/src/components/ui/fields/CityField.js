import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import CitySearch from "./CitySearch";

/** Holds `cityId`, and beside it the whole city as `place`, for its time zone and currency. */
export default function CityField({ label, hint, onChoose }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: "cityId" });
  const { field: place } = useController({ name: "place" });

  function change(city) {
    field.onChange(city?.id ?? null);
    if (!city) return;
    place.onChange(city);
    onChoose?.(city);
  }

  return (
    <CitySearch
      ref={field.ref}
      label={label ?? t("fields.city")}
      hint={hint}
      error={fieldState.invalid && t("validation:city")}
      value={field.value ? place.value : null}
      onChange={change}
    />
  );
}
