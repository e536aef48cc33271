import { api } from "../lib/api";

export const statementApi = {
  get: (params) => api.get("/statements", params),
  lines: (params) => api.get("/statements/lines", params),
  // As bytes, since decoding would drop the byte order mark that Excel needs.
  csv: async (params) =>
    new Uint8Array(
      await api.request({ url: "/statements/export.csv", params, responseType: "arraybuffer" }),
    ),
};
