import { useTranslation } from "react-i18next";
import { openScreen } from "../lib/navigation";
import { useActingFor } from "./useActingFor";
import { useUser } from "./useUser";

const PATHS = { postGig: "/gig/new", addAct: "/roster", findGigs: "/discover" };

/** An empty list's button: this user's next step towards a booking. */
export function useFindWork() {
  const { t } = useTranslation();
  const { role } = useUser();
  const hasNoActs = useActingFor().query.data?.items.length === 0;
  const step = role === "organizer" ? "postGig" : hasNoActs ? "addAct" : "findGigs";
  return { label: t(`findWork.${step}`), onPress: () => openScreen(PATHS[step]) };
}
