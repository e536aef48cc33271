import { store } from "../store";
import { sessionEnded, userLoaded } from "../store/session";
import { queryClient } from "./queryClient";
import { writeTokens } from "./tokenStore";

export function beginSession({ token, refreshToken, user }) {
  queryClient.clear();
  writeTokens({ token, refreshToken });
  store.dispatch(userLoaded(user));
}

export function endSession({ byChoice }) {
  writeTokens(null);
  store.dispatch(sessionEnded({ userId: store.getState().session.user?.id, byChoice }));
  queryClient.clear();
}
