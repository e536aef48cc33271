import { useTranslation } from "react-i18next";
import { accountName } from "../utils/accountName";
import { useActingFor } from "./useActingFor";
import { useUser } from "./useUser";

/** Whose records a screen shows: one act, all of an agency's talent, or the organizer. */
export function useScopeName() {
  const { t } = useTranslation();
  const user = useUser();
  const { act } = useActingFor();
  return act?.stageName ?? (user.role === "representative" ? t("allTalent") : accountName(user));
}
