import { useState } from "react";
import { useTranslation } from "react-i18next";
import { obstacleOf } from "../../hooks/useBidForm";
import { ChoiceChips, FieldFrame, SearchBox } from "../ui";

const ACTS_SHOWN = 6;

/** The best matches that can still bid, and a search for the rest of a long roster. */
export default function BidAsChips({ acts, chosen, onChange }) {
  const { t } = useTranslation("bids");
  const [search, setSearch] = useState("");
  const ordered = [...acts.filter((act) => !obstacleOf(act)), ...acts.filter(obstacleOf)];
  const labelOf = (act) =>
    t(`discover:roster.${obstacleOf(act) ? act.bid.status : "free"}`, { act: act.stageName });
  const matches = ordered
    .filter(({ stageName }) => stageName.toLowerCase().includes(search.trim().toLowerCase()))
    .slice(0, ACTS_SHOWN);
  const shown = ordered.filter((act) => matches.includes(act) || chosen.includes(act));
  return (
    <FieldFrame hint={acts.length > 1 && chosen.length < 2 && t("form.bidAsHint")}>
      {acts.length > ACTS_SHOWN ? (
        <SearchBox label={t("form.findAct")} value={search} onChangeText={setSearch} />
      ) : null}
      <ChoiceChips
        multiple
        label={t("form.bidAs")}
        options={shown.map((act) => ({ value: act.id, label: labelOf(act) }))}
        value={chosen.map(({ id }) => id)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
