import { accountApi } from "../services/accountApi";
import { i18n } from "./i18n";
import { askToConfirm } from "./overlays";
import { endSession } from "./session";
import { readTokens } from "./tokenStore";

export async function confirmSignOut() {
  const agreed = await askToConfirm({
    title: i18n.t("signOut.title"),
    message: i18n.t("signOut.message"),
    confirmLabel: i18n.t("signOut.action"),
    danger: true,
  });
  if (!agreed) return;
  // Signing out works offline too: the device forgets the token either way.
  accountApi.signOut(readTokens()?.refreshToken).catch(() => {});
  endSession({ byChoice: true });
}
