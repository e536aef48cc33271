import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useSelector } from "react-redux";
import { messagesKey } from "../lib/messageCache";
import { chatApi } from "../services/chatApi";
import { selectQueue } from "../store/chatQueue";
import { usePaged } from "./usePaged";
import { useSocketEvent } from "./useSocketEvent";
import { useUser } from "./useUser";

const isAppActive = () => focusManager.isFocused();

function useReadMark(threadId, newestSeq) {
  const isOnScreen = useIsFocused();
  const isSeen = useSyncExternalStore(focusManager.subscribe, isAppActive) && isOnScreen;
  const shownSeq = isSeen && newestSeq;
  useEffect(() => {
    if (shownSeq) chatApi.markRead(threadId, shownSeq);
  }, [threadId, shownSeq]);
  useSocketEvent("connect", () => shownSeq && chatApi.markRead(threadId, shownSeq));
}

const keyOf = ({ senderId, clientTempId }) => `${senderId} ${clientTempId}`;

/** A thread's messages, newest first, with those still queued. Showing them marks them read. */
export function useThreadMessages(threadId, organizerId) {
  const userId = useUser().id;
  const queue = useSelector(selectQueue);
  const query = usePaged(messagesKey(threadId), (cursor) => chatApi.messages(threadId, cursor));
  const stored = query.items;
  useReadMark(threadId, stored[0]?.seq);

  const messages = useMemo(() => {
    const storedKeys = new Set(stored.map(keyOf));
    const queued = queue.filter(
      (item) => item.threadId === threadId && !storedKeys.has(keyOf(item)),
    );
    function deliveryOf({ readBy, refusal }) {
      if (!readBy) return refusal ? "refused" : "pending";
      // An act's own agent reading a message does not mean that the organizer has.
      return readBy.some((id) => userId === organizerId || id === organizerId) ? "read" : "sent";
    }
    return [...queued.reverse(), ...stored].map((message) => {
      const isOwn = message.senderId === userId;
      return { ...message, key: keyOf(message), isOwn, delivery: isOwn && deliveryOf(message) };
    });
  }, [stored, queue, threadId, userId, organizerId]);

  return { query, messages };
}
