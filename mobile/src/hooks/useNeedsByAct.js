import { homeApi } from "../services/homeApi";
import { useRecord } from "./useRecord";

/** How many things wait for the representative, by act id. */
export function useNeedsByAct() {
  const { data } = useRecord(["home", "needs", "by-act"], homeApi.needsByAct);
  return Object.fromEntries(data?.items.map(({ talentId, count }) => [talentId, count]) ?? []);
}
