import { useState } from "react";
import { showError } from "../lib/overlays";
import { choosePhotos, convertPhoto } from "../lib/photoLibrary";
import { uploadApi } from "../services/uploadApi";

/**
 * `pick(limit)` lets the user choose photos, then converts and uploads each and hands
 * `{ url, localUri, width, height }` to `onUploaded`. A photo that fails is reported, and the rest go on.
 */
export function usePhotoUpload(onUploaded) {
  const [busy, setBusy] = useState(false);

  async function upload(chosen) {
    const { uri, width, height } = await convertPhoto(chosen);
    const { url } = await uploadApi.photo(uri);
    onUploaded({ url, localUri: uri, width, height });
  }

  async function pick(limit = 1) {
    const photos = (await choosePhotos(limit).catch(showError)) ?? [];
    setBusy(true);
    for (const photo of photos) await upload(photo).catch(showError);
    setBusy(false);
  }

  return { pick, busy };
}
