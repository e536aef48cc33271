import { File } from "expo-file-system";
import * as Print from "expo-print";
import { shareFile } from "./shareFile";

// iOS ignores the page's own margins and takes these, in points.
const MARGINS = { top: 51, right: 51, bottom: 51, left: 51 };

export async function sharePdf({ name, html }) {
  const { uri } = await Print.printToFileAsync({ html, margins: MARGINS });
  const printed = new File(uri);
  const content = await printed.bytes();
  printed.delete();
  await shareFile({ name: `${name}.pdf`, content, mimeType: "application/pdf" });
}
