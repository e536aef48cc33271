import { accountApi } from "../services/accountApi";
import { store, storeRestored } from "../store";
import { userLoaded } from "../store/session";
import { i18n } from "./i18n";
import { startOfflineCache } from "./offlineCache";
import { endSession } from "./session";
import { readTokens } from "./tokenStore";

async function reconcileSession() {
  const { user } = store.getState().session;
  if (user && !readTokens()) endSession({ byChoice: false });
  // The keychain outlives the app's other storage.
  if (!user && readTokens()) {
    store.dispatch(userLoaded(await accountApi.me().catch(() => null)));
  }
}

/** Restores what the last run saved. A returning user needs no connection for it. */
export async function startUp() {
  await storeRestored;
  await reconcileSession();
  startOfflineCache();
  const { user } = store.getState().session;
  if (user) await i18n.changeLanguage(user.language);
}
