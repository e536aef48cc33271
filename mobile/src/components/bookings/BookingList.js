import { useBookings } from "../../hooks/useBookings";
import { PagedList } from "../ui";
import BookingCard from "./BookingCard";
import NoBookings from "./NoBookings";

export default function BookingList({ filters }) {
  return (
    <PagedList
      query={useBookings(filters)}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={<NoBookings reason={filters.group ?? "search"} />}
    />
  );
}
