import { useEffect, useRef, useState } from "react";
import { store } from "../store";
import { useDebounced } from "./useDebounced";
import { useRemembered } from "./useRemembered";

/** Text that is kept on leaving the screen, without a write to storage on every keystroke. */
export function useDraftText(key) {
  const [saved, save] = useRemembered(key, "");
  const [text, setText] = useState(saved);
  const latest = useRef(text);
  const settled = useDebounced(text, 500);

  useEffect(() => {
    save(settled || undefined);
  }, [settled, save]);
  useEffect(
    () => () => {
      // The screen also goes away at sign-out, after which nothing may be left on the device.
      if (store.getState().session.user) save(latest.current || undefined);
    },
    [save],
  );

  function change(next) {
    latest.current = next;
    setText(next);
    if (!next) save(undefined);
  }
  return [text, change];
}
