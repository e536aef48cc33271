import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { AppText, Banner } from "../ui";
import SettlementLines from "./SettlementLines";

function ruleBehind({ charge, award }, role) {
  if (charge === 0) return "free";
  if (role !== "organizer") return "byAct";
  return award > 0 ? "late" : "early";
}

export default function CancellationQuote({ booking, quote }) {
  const { t } = useTranslation("bookings");
  const format = useFormat();
  const { role } = useUser();
  const [firstRefund] = useState(quote.refund);
  return (
    <>
      {quote.refund === firstRefund ? null : (
        <Banner
          role="alert"
          tone="waiting"
          icon={TriangleAlert}
          title={t("cancel.changed")}
          message={t("cancel.changedHint")}
        />
      )}
      <AppText>
        {t(`cancel.${ruleBehind(quote, role)}`, {
          context: role,
          until: format.moment(booking.freeCancellationUntil, booking.timeZone),
          percent: format.percent(booking.contract.cancelFeePct),
        })}
      </AppText>
      {quote.charge > 0 ? <SettlementLines booking={booking} shares={quote} /> : null}
    </>
  );
}
