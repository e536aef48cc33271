import { useUser } from "../../hooks/useUser";
import { liveInvoiceOf } from "../../utils/bookingSituation";
import EarningsCard from "./EarningsCard";
import InvoiceCard from "./InvoiceCard";
import RefundCard from "./RefundCard";

export default function MoneyCards({ booking }) {
  const isOrganizer = useUser().role === "organizer";
  const { money, payout } = booking;
  const invoice = liveInvoiceOf(booking);
  const isOn = booking.status !== "cancelled";
  return (
    <>
      {!isOrganizer && (payout || isOn) ? <EarningsCard booking={booking} /> : null}
      {money.refund > 0 ? <RefundCard booking={booking} /> : null}
      {invoice || (isOrganizer && isOn) ? (
        <InvoiceCard booking={booking} invoice={invoice} />
      ) : null}
    </>
  );
}
