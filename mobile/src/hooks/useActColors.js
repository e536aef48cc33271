import { useMemo } from "react";
import { colors } from "../constants/tokens";
import { useActingFor } from "./useActingFor";

// Stepping by the golden angle keeps any number of hues far apart. The first is the accent's.
const hueAt = (index) => Math.round(160 + index * 137.5) % 360;

/** Gives an act's colour. Ids sort by age, so a new act leaves the others' colours alone. */
export function useActColors() {
  const { acts } = useActingFor();
  return useMemo(() => {
    const ids = acts.map(({ id }) => id).sort();
    const byId = new Map(ids.map((id, index) => [id, `hsl(${hueAt(index)}, 75%, 38%)`]));
    return (talentId) => byId.get(talentId) ?? colors.muted;
  }, [acts]);
}
