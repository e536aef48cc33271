import { router } from "expo-router";
import { TAB_ICONS } from "../constants/destinations";

const DOUBLE_TAP_MS = 500;

let lastOpened = { path: null, at: 0 };

const isTab = (path) => path.slice(1).split("?")[0] in TAB_ICONS;

function showTab(path) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

/** Opens an address. A double tap opens it once, and a tab is returned to, never stacked. */
export function openScreen(path) {
  if (isTab(path)) return showTab(path);
  if (path === lastOpened.path && Date.now() - lastOpened.at < DOUBLE_TAP_MS) return;
  lastOpened = { path, at: Date.now() };
  router.push(path);
}

export const replaceScreen = (path) => (isTab(path) ? showTab(path) : router.replace(path));

export function goBack() {
  lastOpened = { path: null, at: 0 };
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
