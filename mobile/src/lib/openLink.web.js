// expo-linking would replace the app's own page, and anything unsaved with it.
export async function openLink(url) {
  window.open(url, "_blank", "noopener,noreferrer");
}
