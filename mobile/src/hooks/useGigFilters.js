import { useDebounced } from "./useDebounced";
import { useRemembered } from "./useRemembered";

const NO_FILTERS = {};

/** Discover's filters, remembered on this device. `params` is how the API takes them. */
export function useGigFilters() {
  const [values, remember] = useRemembered("gigFilters", NO_FILTERS);
  const { words = "", budgetCurrency, ...sentAsTheyAre } = values;
  const q = useDebounced(words.trim());
  return {
    ...values,
    words,
    params: { ...sentAsTheyAre, q },
    isActive: Object.values(values).some(Boolean),
    change: (changes) => remember({ ...values, ...changes }),
    clear: () => remember(undefined),
  };
}
