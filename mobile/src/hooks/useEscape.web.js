import { useEffect } from "react";

/** Takes the Escape key before a sheet beneath can close on it. */
export function useEscape(onEscape) {
  useEffect(() => {
    function listen(event) {
      if (event.key !== "Escape") return;
      event.stopImmediatePropagation();
      onEscape();
    }
    window.addEventListener("keyup", listen, true);
    return () => window.removeEventListener("keyup", listen, true);
  }, [onEscape]);
}
