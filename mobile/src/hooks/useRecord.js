import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** A query that follows the server only while its screen is in front. */
export function useRecord(queryKey, load, options) {
  return useQuery({ queryKey, queryFn: () => load(), subscribed: useIsFocused(), ...options });
}
