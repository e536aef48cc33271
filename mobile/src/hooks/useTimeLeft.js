import { MINUTE } from "@talent-booking/domain/time";
import { useEffect, useReducer } from "react";
import { useFormat } from "./useFormat";

/** The time to a deadline, as "5 hours" and as "5 h left", kept current while it is on screen. */
export function useTimeLeft(deadline) {
  const format = useFormat();
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, MINUTE / 2);
    return () => clearInterval(timer);
  }, []);
  return { span: format.until(deadline), left: format.timeLeft(deadline) };
}
