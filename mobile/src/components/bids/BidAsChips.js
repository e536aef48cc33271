import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips, FieldFrame, SearchBox } from "../ui";

const ACTS_SHOWN = 6;

/** The best matches, and a search for the rest of a long roster. */
export default function BidAsChips({ acts, chosen, onChange }) {
  const { t } = useTranslation("bids");
  const [search, setSearch] = useState("");
  const matches = acts
    .filter(({ stageName }) => stageName.toLowerCase().includes(search.trim().toLowerCase()))
    .slice(0, ACTS_SHOWN);
  const shown = acts.filter((act) => matches.includes(act) || chosen.includes(act));
  return (
    <FieldFrame hint={acts.length > 1 && chosen.length < 2 && t("form.bidAsHint")}>
      {acts.length > ACTS_SHOWN ? (
        <SearchBox label={t("form.findAct")} value={search} onChangeText={setSearch} />
      ) : null}
      <ChoiceChips
        multiple
        label={t("form.bidAs")}
        options={shown.map(({ id, stageName }) => ({ value: id, label: stageName }))}
        value={chosen.map(({ id }) => id)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
