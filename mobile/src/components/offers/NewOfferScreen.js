import { Redirect, useLocalSearchParams } from "expo-router";
import { useUser } from "../../hooks/useUser";
import OfferFormLoader from "./OfferFormLoader";

export default function NewOfferScreen() {
  const { talentId, gigId, bookingId, offerId } = useLocalSearchParams();
  if (useUser().role !== "organizer") return <Redirect href="/inbox" />;
  if (!talentId) return <Redirect href="/talent" />;
  return <OfferFormLoader params={{ talentId, gigId, bookingId, offerId }} />;
}
