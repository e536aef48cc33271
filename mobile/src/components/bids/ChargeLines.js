import { chargeFor } from "../../utils/chargeLines";
import InvoiceLines from "../payments/InvoiceLines";

/** What a fee costs its organizer. */
export default function ChargeLines({ fee, depositPct = 0, currency }) {
  return <InvoiceLines charge={chargeFor({ fee, depositPct })} currency={currency} />;
}
