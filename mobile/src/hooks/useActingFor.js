import { MINUTE } from "@talent-booking/domain/time";
import { accountApi } from "../services/accountApi";
import { useRecord } from "./useRecord";
import { useRemembered } from "./useRemembered";
import { useUser } from "./useUser";

const NO_ACTS = [];

/** Whom the user is working for. A representative's `talentId` is null for "All talent". */
export function useActingFor() {
  const user = useUser();
  const [chosenId, choose] = useRemembered("actingFor", null);
  const query = useRecord(["me", "acts"], accountApi.acts, {
    enabled: user.role !== "organizer",
    staleTime: MINUTE,
  });
  const acts = query.data?.items ?? NO_ACTS;
  const hasLeftRoster = query.data && !acts.some(({ id }) => id === chosenId);
  const talentId = user.talentId ?? (hasLeftRoster ? null : chosenId);
  return { talentId, act: acts.find(({ id }) => id === talentId) ?? null, acts, choose, query };
}
