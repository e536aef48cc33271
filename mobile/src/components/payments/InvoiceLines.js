import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { chargeLines } from "../../utils/chargeLines";
import { MoneyLines } from "../ui";

/** What the organizer pays. `charge` is an invoice, or what `chargeFor` gives. */
export default function InvoiceLines({ charge, currency }) {
  const { t } = useTranslation("payments");
  return (
    <MoneyLines
      currency={currency}
      lines={chargeLines(charge, { t, format: useFormat() })}
      total={{ label: t("lines.total"), amount: charge.total }}
    />
  );
}
