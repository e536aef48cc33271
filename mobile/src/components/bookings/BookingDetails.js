import PayoutPrompt from "../payments/PayoutPrompt";
import { QueryBoundary } from "../ui";
import BookingWarnings from "./BookingWarnings";
import ContractLinkCard from "./ContractLinkCard";
import EventCard from "./EventCard";
import HelpCard from "./HelpCard";
import MoneyCards from "./MoneyCards";
import Timeline from "./Timeline";
import TurnBanner from "./TurnBanner";

/** `booking` is only its list row until `query` has loaded the whole record. */
export default function BookingDetails({ booking, query, onStart }) {
  return (
    <>
      {booking.payout?.status === "failed" ? null : <TurnBanner booking={booking} />}
      <BookingWarnings booking={booking} />
      {booking.payout ? <PayoutPrompt payout={booking.payout} /> : null}
      {booking.contract ? (
        <>
          <Timeline booking={booking} />
          <MoneyCards booking={booking} />
          <ContractLinkCard booking={booking} />
        </>
      ) : null}
      <EventCard booking={booking} />
      {booking.contract ? (
        <HelpCard booking={booking} onStart={onStart} />
      ) : (
        <QueryBoundary query={{ ...query, data: undefined }} />
      )}
    </>
  );
}
