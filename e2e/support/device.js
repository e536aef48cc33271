import { startSession } from "../../server/src/accounts/sessions.js";

/** A browser's storage with `person` signed in to the app at `origin`. */
export async function signedInStorage(ctx, origin, person) {
  const { token, refreshToken } = await startSession(ctx, person.id);
  const tokens = { name: "session-tokens", value: JSON.stringify({ token, refreshToken }) };
  return { cookies: [], origins: [{ origin, localStorage: [tokens] }] };
}
