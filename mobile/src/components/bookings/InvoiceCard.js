import { useTranslation } from "react-i18next";
import { chargeFor } from "../../utils/chargeLines";
import InvoiceLines from "../payments/InvoiceLines";
import { AppText, Card, StatusPill } from "../ui";

/** The invoice or, while a contract is unsigned, what the organizer will be asked to pay. */
export default function InvoiceCard({ booking, invoice }) {
  const { t } = useTranslation("payments");
  return (
    <Card
      testID="invoice"
      label={invoice ? t("invoice", { number: invoice.number }) : t("afterSigning")}
      right={invoice && <StatusPill kind="invoice" status={invoice.status} />}
    >
      <InvoiceLines charge={invoice ?? chargeFor(booking.contract)} currency={booking.currency} />
      {invoice?.cardLast4 ? (
        <AppText variant="caption">{t("cardEnding", { last4: invoice.cardLast4 })}</AppText>
      ) : null}
    </Card>
  );
}
