import { toVenueTime } from "@talent-booking/domain/time";
import { useState } from "react";
import { useFormat } from "./useFormat";

/** The device's date when the screen opened, as "2027-06-12". */
export function useToday() {
  const { deviceZone } = useFormat();
  return useState(() => toVenueTime(Date.now(), deviceZone).date)[0];
}
