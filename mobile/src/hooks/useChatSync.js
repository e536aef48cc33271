import { queryClient } from "../lib/queryClient";
import { useSocketEvent } from "./useSocketEvent";

export function useChatSync() {
  useSocketEvent("message:new", () =>
    queryClient.invalidateQueries({ queryKey: ["me", "badges"] }),
  );
}
