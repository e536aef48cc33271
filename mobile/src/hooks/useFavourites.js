import { directoryApi } from "../services/directoryApi";
import { useRecord } from "./useRecord";

/** An organizer's favourite acts. Screens ask as they open, so the hearts arrive with the acts. */
export const useFavourites = (options) =>
  useRecord(["favourites"], directoryApi.favourites, options);
