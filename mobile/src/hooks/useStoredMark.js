import { discoverApi } from "../services/discoverApi";
import { findListedRow } from "../utils/findListedRow";
import { useRecord } from "./useRecord";

export const useStoredMark = (gigId, options) =>
  useRecord(["gigMark", gigId], () => discoverApi.markOf(gigId), {
    placeholderData: () => findListedRow(["discover"], gigId),
    ...options,
  }).data?.mark ?? null;
