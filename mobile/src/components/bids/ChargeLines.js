import { PLATFORM_FEE_PCT, splitCharge } from "@talent-booking/domain/settlement";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { MoneyLines } from "../ui";

/** What a fee costs its organizer. */
export default function ChargeLines({ fee, currency }) {
  const { t } = useTranslation("bids");
  const format = useFormat();
  const { charge, platform } = splitCharge({ fee });
  return (
    <MoneyLines
      currency={currency}
      lines={[
        { label: t("money.fee"), amount: fee },
        {
          label: t("money.platformFee", { rate: format.percent(PLATFORM_FEE_PCT) }),
          amount: platform,
        },
      ]}
      total={{ label: t("money.total"), amount: charge }}
    />
  );
}
