import { homeApi } from "../services/homeApi";
import { useActingFor } from "./useActingFor";
import { useRecord } from "./useRecord";

export function useHome() {
  const { talentId } = useActingFor();
  return useRecord(["home", talentId], () => homeApi.get(talentId));
}
