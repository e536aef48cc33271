import { MINUTE } from "@talent-booking/domain/time";
import { api } from "../lib/api";

/** `columns` lists each column's field; `cities` maps a line to the city chosen for it. */
const sendSheet = ({ file, columns, cities }, dryRun) =>
  api.request({
    method: "post",
    url: "/roster/import",
    data: file.bytes,
    headers: { "Content-Type": "application/octet-stream" },
    timeout: 2 * MINUTE,
    params: {
      dryRun,
      columns: columns?.join(),
      cities:
        Object.entries(cities)
          .map((answer) => answer.join(":"))
          .join() || undefined,
    },
  });

// As bytes, because reading it as text would drop the byte order mark that Excel needs.
const download = async (url) =>
  new Uint8Array(await api.request({ url, responseType: "arraybuffer" }));

export const rosterSheetApi = {
  preview: (sheet) => sendSheet(sheet, true),
  import: (sheet) => sendSheet(sheet, false),
  template: () => download("/roster/template.csv"),
  export: () => download("/roster/export.csv"),
};
