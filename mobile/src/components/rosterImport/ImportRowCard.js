import HandCoins from "lucide-react-native/icons/hand-coins";
import MapPin from "lucide-react-native/icons/map-pin";
import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Button, Facts, ListCard, Tag } from "../ui";

const TONES = { create: "done", update: "info", unchanged: "over", error: "failed" };

function feeText({ feeMin, feeMax, currency }, format, t) {
  if (feeMin != null && feeMax != null) return format.moneyRange(feeMin, feeMax, currency);
  if (feeMin != null) return t("feeFrom", { amount: format.money(feeMin, currency) });
  return feeMax != null && t("feeUpTo", { amount: format.money(feeMax, currency) });
}

// A bare number in the file is read as kilometres, so those show wherever miles are used too.
const radiusText = (km, format) =>
  `${format.number(km)} km${format.usesMiles ? ` (${format.distance(km)})` : ""}`;

export default function ImportRowCard({ row, fieldLabels, onChooseCity }) {
  const { t } = useTranslation("rosterImport");
  const format = useFormat();
  const { line, outcome, stageName, categories, travelRadiusKm, commissionPct, changed } = row;
  const isError = outcome === "error";
  const place = [...new Set([row.city, row.region, row.country])].filter(Boolean).join(", ");
  const terms = [
    travelRadiusKm && { icon: Radar, text: radiusText(travelRadiusKm, format) },
    commissionPct != null && {
      icon: HandCoins,
      text: t("commission", { rate: format.percent(commissionPct) }),
    },
  ];
  const changes = changed?.map((field) => fieldLabels[field === "cityId" ? "city" : field]);

  return (
    <ListCard
      testID={`line-${line}`}
      title={stageName || t("noName")}
      subtitle={[t("line", { line }), categories && format.categories(categories)]
        .filter(Boolean)
        .join(" · ")}
      right={<Tag label={t(`outcomes.${outcome}`)} tone={TONES[outcome]} />}
      facts={isError ? [] : [{ icon: MapPin, text: place }]}
      amount={!isError && feeText(row, format, t)}
      actions={
        onChooseCity && (
          <Button
            grow
            compact
            variant="outline"
            label={t(isError ? "city.choose" : "city.change")}
            onPress={onChooseCity}
          />
        )
      }
    >
      {isError ? (
        <AppText color="danger">{row.message}</AppText>
      ) : (
        <Facts items={terms.filter(Boolean)} />
      )}
      {changes ? (
        <AppText variant="fact" color="info">
          {t("changes", { fields: changes.join(", ") })}
        </AppText>
      ) : null}
    </ListCard>
  );
}
