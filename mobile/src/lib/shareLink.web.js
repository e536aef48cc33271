import { setStringAsync } from "expo-clipboard";
import { i18n } from "./i18n";
import { showToast } from "./overlays";

export async function shareLink(link) {
  await setStringAsync(link);
  showToast(i18n.t("profile:linkCopied"));
}
