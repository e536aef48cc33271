import * as Clipboard from "expo-clipboard";
import { showToast } from "./overlays";

export async function copyText(text, confirmation) {
  await Clipboard.setStringAsync(text);
  showToast(confirmation);
}
