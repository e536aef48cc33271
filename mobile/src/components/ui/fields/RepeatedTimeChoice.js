import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import ChoiceChips from "../ChoiceChips";
import FieldFrame from "./FieldFrame";

/** Asks which is meant, when the clocks go back and show a time twice. */
export default function RepeatedTimeChoice({ venueTime: { moments, typed, enter, zone } }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (moments.length < 2) return null;
  return (
    <FieldFrame label={t("fields.whichTime")}>
      <ChoiceChips
        label={t("fields.whichTime")}
        value={typed.occurrence}
        onChange={(occurrence) => enter({ ...typed, occurrence })}
        options={moments.map((moment, index) => ({
          value: index,
          label: t(index ? "fields.secondTime" : "fields.firstTime", {
            time: format.clock(moment, zone),
          }),
        }))}
      />
    </FieldFrame>
  );
}
