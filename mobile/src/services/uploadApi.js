import { MINUTE } from "@talent-booking/domain/time";
import { api } from "../lib/api";
import { photoPart } from "../lib/photoPart";

export const uploadApi = {
  async photo(localUri) {
    const data = new FormData();
    data.append("file", await photoPart(localUri));
    const headers = { "Content-Type": "multipart/form-data" };
    return api.request({ method: "post", url: "/uploads", data, headers, timeout: 2 * MINUTE });
  },
};
