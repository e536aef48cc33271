import { MINUTE } from "@talent-booking/domain/time";
import { jwtDecode } from "jwt-decode";
import { send } from "./http";
import { endSession } from "./session";
import { readTokens, writeTokens } from "./tokenStore";

let renewal = null;

async function renew({ refreshToken }) {
  // The user may sign out, and another sign in, while the request is under way.
  const isSameSession = () => readTokens()?.refreshToken === refreshToken;
  try {
    const next = await send({ method: "post", url: "/auth/refresh", data: { refreshToken } });
    if (isSameSession()) writeTokens({ token: next.token, refreshToken: next.refreshToken });
    return next.token;
  } catch (error) {
    if (error.status === 401 && isSameSession()) endSession({ byChoice: false });
    throw error;
  }
}

/** Trades the refresh token for new tokens. Callers at the same moment share one request. */
export function renewAccessToken() {
  renewal ??= renew(readTokens()).finally(() => (renewal = null));
  return renewal;
}

/** A token with at least a minute left, or null when signed out. */
export async function freshAccessToken() {
  const token = readTokens()?.token;
  if (!token) return null;
  return jwtDecode(token).exp * 1000 - Date.now() > MINUTE ? token : renewAccessToken();
}
