import { toBasisPoints } from "@talent-booking/domain/money";
import { splitCharge } from "@talent-booking/domain/settlement";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { MoneyLines } from "../ui";

/** What is left of an amount after commission. `amount` may still be half typed. */
export default function TakeHomeLines({ amount, currency, commissionPct, actName, lines = [] }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const isOwnAct = useUser().role === "talent";
  const hasAmount = Number.isInteger(amount);
  const { commission, net } = splitCharge({
    fee: hasAmount ? amount : 0,
    commissionBp: toBasisPoints(commissionPct),
  });
  const blank = hasAmount ? null : { text: "—", sign: null };
  const label = t("money.commission", { rate: format.percent(commissionPct) });
  return (
    <MoneyLines
      currency={currency}
      lines={[...lines, commissionPct > 0 && { label, amount: commission, sign: "-", ...blank }]}
      total={{
        label: t(isOwnAct ? "money.youTakeHome" : "money.takesHome", { act: actName }),
        amount: net,
        ...blank,
      }}
    />
  );
}
