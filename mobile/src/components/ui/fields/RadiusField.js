import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import NumberField from "./NumberField";

export default function RadiusField({ name = "travelRadiusKm", hint, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const km = useWatch({ name });
  const inMiles =
    format.usesMiles && km > 0 && t("fields.about", { distance: format.distance(km) });
  return (
    <NumberField
      name={name}
      label={t("fields.radius")}
      unit="km"
      hint={[inMiles, hint].filter(Boolean).join(" ")}
      {...props}
    />
  );
}
