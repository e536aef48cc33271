import { MINUTE } from "@talent-booking/domain/time";
import { accountApi } from "../services/accountApi";
import { useRecord } from "./useRecord";

const NONE = { notifications: 0, chats: 0 };

export const useBadges = () =>
  useRecord(["me", "badges"], accountApi.badges, { staleTime: MINUTE }).data ?? NONE;
