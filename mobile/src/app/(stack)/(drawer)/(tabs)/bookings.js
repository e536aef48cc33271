export { default } from "../../../../components/bookings/BookingsScreen";
