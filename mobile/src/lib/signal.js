import { useSyncExternalStore } from "react";

/** A value that plain functions set and components watch. It is never saved. */
export function createSignal(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSignal = (signal) => useSyncExternalStore(signal.subscribe, signal.get);
