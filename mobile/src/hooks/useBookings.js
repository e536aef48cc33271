import { bookingApi } from "../services/bookingApi";
import { usePaged } from "./usePaged";

export const useBookings = (filters, options) =>
  usePaged(["bookings", filters], (cursor) => bookingApi.list({ ...filters, cursor }), {
    meta: { saved: !filters.q },
    ...options,
  });
