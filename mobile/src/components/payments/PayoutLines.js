import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { MoneyLines } from "../ui";

/** What the talent side receives: gross, commission and net. */
export default function PayoutLines({
  gross,
  grossLabel,
  commission,
  commissionPct,
  net,
  currency,
  stageName,
}) {
  const { t } = useTranslation("payments");
  const format = useFormat();
  const isOwnAct = useUser().role === "talent";
  const commissionLabel = commissionPct
    ? t("lines.commissionAt", { percent: format.percent(commissionPct) })
    : t("lines.commission");
  return (
    <MoneyLines
      currency={currency}
      lines={[
        { label: grossLabel ?? t("lines.fee"), amount: gross },
        commission > 0 && { label: commissionLabel, amount: commission, sign: "-" },
      ]}
      total={{ label: t(isOwnAct ? "lines.ownNet" : "lines.net", { act: stageName }), amount: net }}
    />
  );
}
