import { useUser } from "../../hooks/useUser";
import ChargeLines from "../bids/ChargeLines";
import EarningsLines from "../bookings/EarningsLines";

/** What these terms cost the organizer, or leave the act. */
export default function PriceLines({ booking, terms: { fee, depositPct } }) {
  return useUser().role === "organizer" ? (
    <ChargeLines fee={fee} depositPct={depositPct} currency={booking.currency} />
  ) : (
    <EarningsLines booking={booking} amount={fee} />
  );
}
