import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import CalendarPane from "./CalendarPane";

export default function CalendarScreen() {
  const { t } = useTranslation();
  const { talentId } = useLocalSearchParams();
  return <CalendarPane title={t("places.calendar")} firstActId={talentId} />;
}
