import { discoverApi } from "../services/discoverApi";
import { usePaged } from "./usePaged";

export const useSuggestedActs = (gigId, options) =>
  usePaged(
    ["suggestedActs", gigId],
    (cursor) => discoverApi.suggestedActs(gigId, { cursor }),
    options,
  );
