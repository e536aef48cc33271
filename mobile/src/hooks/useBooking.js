import { useLocalSearchParams } from "expo-router";
import { bookingApi } from "../services/bookingApi";
import { useRecord } from "./useRecord";

/** The booking named in the screen's address. */
export function useBooking(options) {
  const { id } = useLocalSearchParams();
  return useRecord(["booking", id], () => bookingApi.get(id), options);
}
