import { bookingApi } from "../services/bookingApi";
import { useRecord } from "./useRecord";

export const useSavedTerms = (options) =>
  useRecord(["me", "contractTerms"], bookingApi.savedTerms, options).data;
