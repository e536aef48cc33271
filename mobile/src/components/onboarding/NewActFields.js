import { useTranslation } from "react-i18next";
import { CategoryField, CityField, RadiusField, TextField } from "../ui";

export const BLANK_ACT = {
  stageName: "",
  categories: [],
  cityId: null,
  place: null,
  travelRadiusKm: 80,
};

export default function NewActFields() {
  const { t } = useTranslation("onboarding");
  return (
    <>
      <TextField name="stageName" label={t("act.stageName")} autoCapitalize="words" />
      <CityField label={t("act.homeCity")} />
      <RadiusField hint={t("act.radiusHint")} />
      <CategoryField multiple />
    </>
  );
}
