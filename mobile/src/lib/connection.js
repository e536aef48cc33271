import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { createSignal, useSignal } from "./signal";
import { watchNetwork } from "./watchNetwork";

onlineManager.setEventListener(watchNetwork);

/** A device can have a network while the server is out of reach. */
export const serverAnswers = createSignal(true);

export const hasNetwork = () => onlineManager.isOnline();

export function useIsOnline() {
  const network = useSyncExternalStore(onlineManager.subscribe, hasNetwork);
  return useSignal(serverAnswers) && network;
}
