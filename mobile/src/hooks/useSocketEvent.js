import { useEffect, useRef } from "react";
import { socket } from "../lib/socket";

export function useSocketEvent(event, handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => {
    const listener = (...payload) => latest.current(...payload);
    socket.on(event, listener);
    return () => {
      socket.off(event, listener);
    };
  }, [event]);
}
