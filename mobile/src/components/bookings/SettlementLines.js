import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { MoneyLines } from "../ui";

/** How a charge divides between the act, the platform and the organizer's refund. */
export default function SettlementLines({ booking, shares }) {
  const { t } = useTranslation("payments");
  const { role } = useUser();
  const { charge, award, platform, refund } = shares;
  return (
    <MoneyLines
      currency={booking.currency}
      lines={[
        { label: t("lines.inEscrow"), amount: charge },
        {
          label: t("lines.toAct", { act: booking.talent.stageName }),
          amount: award,
          sign: award > 0 ? "-" : undefined,
        },
        platform > 0 && { label: t("lines.toPlatform"), amount: platform, sign: "-" },
      ]}
      total={{
        label: t("lines.refundTo", { context: role, organizer: booking.organizer.name }),
        amount: refund,
      }}
    />
  );
}
