import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useNearMe } from "../../hooks/useNearMe";
import { rangeText } from "../../utils/dayRanges";
import { Chip, ChipRow } from "../ui";
import BudgetSheet from "./BudgetSheet";
import CategorySheet from "./CategorySheet";
import DatesSheet from "./DatesSheet";
import WhereSheet from "./WhereSheet";

const SHEETS = {
  category: CategorySheet,
  dates: DatesSheet,
  where: WhereSheet,
  budget: BudgetSheet,
};

/** Each chip's label while its filter is set. */
function chosenLabels(filters, { origin }, t, format) {
  const { category, from, to, maxDistanceKm, minBudget, budgetCurrency } = filters;
  const place = origin?.isDevice ? t("where.nearMe") : origin?.name;
  return {
    category: category && t(`category:${category}`),
    dates: from && rangeText({ firstDay: from, lastDay: to }, format),
    where: [place, maxDistanceKm && format.distance(maxDistanceKm)].filter(Boolean).join(" · "),
    budget: minBudget && t("budget.from", { fee: format.money(minBudget, budgetCurrency) }),
  };
}

export default function FilterChips({ filters, searcher }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const locate = useNearMe(searcher);
  const [open, setOpen] = useState(null);
  const OpenSheet = SHEETS[open];
  const chosen = chosenLabels(filters, searcher, t, format);
  const radius = searcher.act && format.distance(searcher.act.travelRadiusKm);
  const labelOf = (name) => chosen[name] || (name === "where" && radius) || t(`filters.${name}`);
  return (
    <>
      <ChipRow scroll>
        {filters.isActive ? (
          <Chip icon={X} label={t("filters.clear")} onPress={filters.clear} />
        ) : null}
        {Object.keys(SHEETS).map((name) => (
          <Chip
            key={name}
            label={labelOf(name)}
            selected={Boolean(chosen[name])}
            onPress={() => setOpen(name)}
          />
        ))}
        <Chip
          role="checkbox"
          label={t("filters.freeOnly")}
          selected={Boolean(filters.freeOnly)}
          onPress={() => filters.change({ freeOnly: filters.freeOnly ? undefined : true })}
        />
      </ChipRow>
      {OpenSheet ? (
        <OpenSheet
          filters={filters}
          searcher={searcher}
          locate={locate}
          onClose={() => setOpen(null)}
        />
      ) : null}
    </>
  );
}
