import { api } from "../lib/api";
import { useRecord } from "./useRecord";

/** How many things wait for the representative, by act id. */
export function useNeedsByAct() {
  const { data } = useRecord(["home", "needs", "by-act"], () => api.get("/home/needs/by-act"));
  return Object.fromEntries(data?.items.map(({ talentId, count }) => [talentId, count]) ?? []);
}
