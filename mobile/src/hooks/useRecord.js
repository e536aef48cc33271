import { useQuery } from "@tanstack/react-query";
import { useWhileInFront } from "./useWhileInFront";

export function useRecord(queryKey, load, options) {
  return useQuery({ queryKey, queryFn: () => load(), ...useWhileInFront(options) });
}
