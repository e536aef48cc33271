import { MAX_RADIUS_KM } from "@talent-booking/domain/geo";
import { parseWholeNumber } from "@talent-booking/domain/typedNumbers";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import NumberField from "./NumberField";

/** Holds kilometres, and is typed in the region's own unit. */
export default function RadiusField({ name = "travelRadiusKm", ...props }) {
  const { t } = useTranslation();
  const { distanceUnit: unit } = useFormat();
  const max = Math.floor(MAX_RADIUS_KM / unit.km);

  function parse(text) {
    const typed = parseWholeNumber(text);
    if (typed.problem) return typed;
    if (typed.value > max) return { problem: "atMost", values: { max } };
    return { value: Math.round(typed.value * unit.km) };
  }

  return (
    <NumberField
      name={name}
      label={t("fields.radius")}
      unit={unit.name}
      parse={parse}
      print={(km) => String(Math.round(km / unit.km))}
      {...props}
    />
  );
}
