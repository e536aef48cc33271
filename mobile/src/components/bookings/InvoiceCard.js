import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { chargeFor } from "../../utils/chargeLines";
import InvoiceLines from "../payments/InvoiceLines";
import { AppText, Card, StatusPill } from "../ui";

/** The invoice or, while a contract is unsigned, what the organizer will be asked to pay. */
export default function InvoiceCard({ booking, invoice }) {
  const { t } = useTranslation("payments");
  const isPayer = useUser().role === "organizer";
  return (
    <Card
      testID="invoice"
      label={invoice ? t("invoice", { number: invoice.number }) : t("afterSigning")}
      right={invoice && <StatusPill kind="invoice" status={invoice.status} />}
    >
      {isPayer ? null : (
        <AppText variant="caption">{t("billedTo", { organizer: booking.organizer.name })}</AppText>
      )}
      <InvoiceLines charge={invoice ?? chargeFor(booking.contract)} currency={booking.currency} />
      {invoice?.cardLast4 ? (
        <AppText variant="caption">{t("cardEnding", { last4: invoice.cardLast4 })}</AppText>
      ) : null}
    </Card>
  );
}
