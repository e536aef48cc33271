import { toBasisPoints } from "@talent-booking/domain/money";
import { splitCharge } from "@talent-booking/domain/settlement";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { MoneyLines } from "../ui";

const FEE = 100_000;

/** What a rate means for a round fee. `label` names what is left. */
export default function RateExample({ commissionPct, currency, label }) {
  const { t } = useTranslation("roster");
  const format = useFormat();
  const { commission, net } = splitCharge({ fee: FEE, commissionBp: toBasisPoints(commissionPct) });
  return (
    <MoneyLines
      currency={currency}
      lines={[
        { label: t("rate.exampleFee"), amount: FEE },
        {
          label: t("rate.current", { rate: format.percent(commissionPct) }),
          amount: commission,
          sign: "-",
        },
      ]}
      total={{ label, amount: net }}
    />
  );
}
