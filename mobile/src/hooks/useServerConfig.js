import { MINUTE } from "@talent-booking/domain/time";
import { accountApi } from "../services/accountApi";
import { useRecord } from "./useRecord";

const UNKNOWN = { demoRoles: [], providers: [], testPayments: null, mail: null };

export const useServerConfigQuery = () =>
  useRecord(["config"], accountApi.config, { staleTime: MINUTE });

export const useServerConfig = () => useServerConfigQuery().data ?? UNKNOWN;
