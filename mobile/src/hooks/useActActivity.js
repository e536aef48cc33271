import { rosterApi } from "../services/rosterApi";
import { usePaged } from "./usePaged";

/** What representatives did for an act: the latest five, then twenty at a time. */
export const useActActivity = (talentId) =>
  usePaged(["roster", "activity", talentId], (cursor) =>
    rosterApi.activity(talentId, { cursor, limit: cursor ? 20 : 5 }),
  );
