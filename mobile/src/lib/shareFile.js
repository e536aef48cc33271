import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

/** Offers generated text or bytes to the share sheet, from which it can be saved or sent. */
export async function shareFile({ name, content, mimeType }) {
  const file = new File(Paths.cache, name.replace(/[/\\]/g, "-"));
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}
