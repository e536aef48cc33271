import { MINUTE } from "@talent-booking/domain/time";
import { accountApi } from "../services/accountApi";
import { useRecord } from "./useRecord";

const NOTHING_OPTIONAL = { demoRoles: [], providers: [], testPayments: false, mail: false };

export const useServerConfig = () =>
  useRecord(["config"], accountApi.config, { staleTime: MINUTE }).data ?? NOTHING_OPTIONAL;
