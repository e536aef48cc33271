import { cacheMessage, cacheRead } from "../lib/messageCache";
import { flushOutbox } from "../lib/outbox";
import { queryClient } from "../lib/queryClient";
import { useSocketEvent } from "./useSocketEvent";
import { useUser } from "./useUser";

const UNREAD_COUNT_KEYS = [["threads"], ["me", "badges"], ["home"]];

const refreshUnreadCounts = () =>
  UNREAD_COUNT_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));

export function useChatSync() {
  const user = useUser();
  useSocketEvent("connect", flushOutbox);
  useSocketEvent("message:new", (message) => {
    cacheMessage(message);
    refreshUnreadCounts();
  });
  useSocketEvent("read", (read) => {
    cacheRead(read);
    if (read.userId === user?.id) refreshUnreadCounts();
  });
}
