import { useMemo } from "react";
import { colors } from "../constants/tokens";
import { useActingFor } from "./useActingFor";

// Steps of the golden ratio keep any number of hues far apart. Reds are left for clashes.
const hueAt = (index) => 25 + Math.round(295 * ((0.46 + index * 0.618) % 1));

/** Gives an act's colour. Ids sort by age, so a new act leaves the others' colours alone. */
export function useActColors() {
  const { acts } = useActingFor();
  return useMemo(() => {
    const ids = acts.map(({ id }) => id).sort();
    const byId = new Map(
      ids.map((id, index) => [id, `hsl(${hueAt(index)}, 75%, ${index % 2 ? 30 : 42}%)`]),
    );
    return (talentId) => byId.get(talentId) ?? colors.muted;
  }, [acts]);
}
