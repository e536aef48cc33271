import { useEffect } from "react";
import { serverAnswers } from "../lib/connection";
import { refreshQueriesSoon } from "../lib/queryClient";
import { keepSocketOpen } from "../lib/socket";
import { useSocketEvent } from "./useSocketEvent";

export function useLiveUpdates() {
  useEffect(keepSocketOpen, []);
  useSocketEvent("changed", refreshQueriesSoon);
  // Whatever changed while the socket was down was never announced.
  useSocketEvent("connect", () => {
    serverAnswers.set(true);
    refreshQueriesSoon();
  });
}
