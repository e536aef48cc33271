import { gigApi } from "../services/gigApi";
import { accountForm } from "../utils/pathOfNeed";
import { useActingFor } from "./useActingFor";
import { useCards, usePayoutAccounts } from "./usePaymentMethods";
import { useRecord } from "./useRecord";
import { useUser } from "./useUser";

/** The set-up that this user has yet to do, as `{ name, path, act }`. */
export function useFirstSteps(home) {
  const user = useUser();
  const { act: chosenAct, acts, query } = useActingFor();
  const cards = useCards({ enabled: user.role === "organizer" }).data;
  const gigs = useRecord(["anyGig"], () => gigApi.mine({ limit: 1 }), {
    enabled: user.role === "organizer",
  }).data;
  // An organizer who books by direct offers needs no gig.
  const hasDeals =
    home && [home.pendingOffers, home.bookings.awaiting, home.paid.length].some(Boolean);
  const agency = usePayoutAccounts(null, { enabled: user.role === "representative" }).data;
  const act = chosenAct ?? (acts.length === 1 ? acts[0] : null);
  const profile = user.role === "talent" ? "/profile" : `/act/${act?.id}`;

  return [
    gigs?.items.length === 0 && !hasDeals && { name: "firstGig", path: "/gig/new" },
    cards?.items.length === 0 && { name: "card", path: "/payments?tab=cards" },
    query.data?.items.length === 0 && { name: "firstAct", path: "/roster" },
    act && !act.published && { name: "publish", path: profile, act },
    act &&
      !act.payoutAccountId && { name: "account", path: `/payments${accountForm(act.id)}`, act },
    agency &&
      !agency.current && { name: "agencyAccount", path: `/payments${accountForm(user.id)}` },
  ].filter(Boolean);
}
