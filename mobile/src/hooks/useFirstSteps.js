import { accountForm } from "../utils/pathOfNeed";
import { useActingFor } from "./useActingFor";
import { useCards, usePayoutAccounts } from "./usePaymentMethods";
import { useUser } from "./useUser";

/** The set-up that this user has yet to do, as `{ name, path, act }`. */
export function useFirstSteps() {
  const user = useUser();
  const { act: chosenAct, acts, query } = useActingFor();
  const cards = useCards({ enabled: user.role === "organizer" }).data;
  const agency = usePayoutAccounts(null, { enabled: user.role === "representative" }).data;
  const act = chosenAct ?? (acts.length === 1 ? acts[0] : null);
  const profile = user.role === "talent" ? "/profile" : `/act/${act?.id}`;

  return [
    cards?.items.length === 0 && { name: "card", path: "/payments?tab=cards" },
    query.data?.items.length === 0 && { name: "firstAct", path: "/roster" },
    act && !act.published && { name: "publish", path: profile, act },
    act &&
      !act.payoutAccountId && { name: "account", path: `/payments${accountForm(act.id)}`, act },
    agency &&
      !agency.current && { name: "agencyAccount", path: `/payments${accountForm(user.id)}` },
  ].filter(Boolean);
}
