import { useEffect, useRef, useState } from "react";
import { chatApi } from "../services/chatApi";
import { useSocketEvent } from "./useSocketEvent";

const REPEAT_MS = 2500;
const SHOW_MS = 4000;

/** The name of whoever else is typing in the thread, and a function to call on each keystroke. */
export function useTyping(threadId) {
  const [typist, setTypist] = useState(null);
  const lastShownAt = useRef(0);

  useSocketEvent("typing", (typing) => typing.threadId === threadId && setTypist(typing));
  useSocketEvent("message:new", ({ senderId }) => senderId === typist?.userId && setTypist(null));
  useEffect(() => {
    const timer = setTimeout(setTypist, SHOW_MS, null);
    return () => clearTimeout(timer);
  }, [typist]);

  function showTyping() {
    if (Date.now() - lastShownAt.current < REPEAT_MS) return;
    lastShownAt.current = Date.now();
    chatApi.showTyping(threadId);
  }
  return { typistName: typist?.name, showTyping };
}
