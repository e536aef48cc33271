import { MINUTE } from "@talent-booking/domain/time";
import { accountApi } from "../services/accountApi";
import { useRecord } from "./useRecord";

const UNKNOWN = { demoRoles: [], providers: [], testPayments: false, mail: null };

export const useServerConfig = () =>
  useRecord(["config"], accountApi.config, { staleTime: MINUTE }).data ?? UNKNOWN;
