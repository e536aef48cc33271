import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { valueRemembered } from "../store/remembered";

/** A JSON value kept on this device for the signed-in user. Setting undefined forgets it. */
export function useRemembered(key, fallback) {
  const dispatch = useDispatch();
  const userId = useSelector((state) => state.session.user?.id);
  const stored = useSelector((state) => state.remembered[userId]?.[key]);
  const remember = useCallback(
    (value) => {
      // The store freezes what it is given, and a form goes on changing its own values.
      const copy = value === undefined ? undefined : JSON.parse(JSON.stringify(value));
      if (userId) dispatch(valueRemembered({ userId, key, value: copy }));
    },
    [dispatch, userId, key],
  );
  return [stored === undefined ? fallback : stored, remember];
}
