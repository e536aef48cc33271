import { useRef } from "react";
import { useSelector } from "react-redux";

/** The signed-in user. A screen that is closing after sign-out still gets the last one. */
export function useUser() {
  const user = useSelector((state) => state.session.user);
  const last = useRef(user);
  if (user) last.current = user;
  return last.current;
}
