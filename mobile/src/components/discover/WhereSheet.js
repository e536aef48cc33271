import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Button, ChoiceChips, FieldFrame, Sheet } from "../ui";
import OriginChoice from "./OriginChoice";

const ROUND_KILOMETRES = [5, 10, 25, 50, 100, 250, 500];
// 5, 10, 25, 50, 100 and 250 miles.
const ROUND_MILES_IN_KM = [8, 16, 40, 80, 161, 402];

export default function WhereSheet({ filters, searcher, locate, onClose }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const { act, acts } = searcher;
  const radiusKm = Math.max(...(act ? [act] : acts).map(({ travelRadiusKm }) => travelRadiusKm));
  const narrower = (format.usesMiles ? ROUND_MILES_IN_KM : ROUND_KILOMETRES)
    .filter((km) => km < radiusKm || km === filters.maxDistanceKm)
    .map((km) => ({ value: km, label: format.distance(km) }));
  return (
    <Sheet
      title={t("where.title")}
      onClose={onClose}
      footer={<Button grow label={t("filters.show")} onPress={onClose} />}
    >
      {act ? <OriginChoice searcher={searcher} locate={locate} /> : null}
      <FieldFrame
        label={t("where.within")}
        hint={
          act ? t("where.radiusHint", { radius: format.distance(radiusKm) }) : t("where.rosterHint")
        }
      >
        <ChoiceChips
          label={t("where.within")}
          options={[...narrower, { value: undefined, label: t("where.wholeRadius") }]}
          value={filters.maxDistanceKm}
          onChange={(maxDistanceKm) => filters.change({ maxDistanceKm })}
        />
      </FieldFrame>
    </Sheet>
  );
}
