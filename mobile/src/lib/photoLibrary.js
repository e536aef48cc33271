import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_MEGABYTES,
  PHOTO_QUALITY,
  PHOTO_SIDE,
} from "@talent-booking/domain/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { i18n } from "./i18n";

const refusal = (key) => new Error(i18n.t(`profile:photos.${key}`, { max: MAX_PHOTO_MEGABYTES }));

function refuseUnreadable() {
  throw refusal("unreadable");
}

/** The system's picker grants access to the chosen photos alone, so no permission is needed. */
export async function choosePhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(refuseUnreadable);
  return (assets ?? []).slice(0, limit);
}

/** A chosen photo as a local JPEG `{ uri, width, height }`, which is how HEIC comes to show everywhere. */
export async function convertPhoto({ uri, width, height, fileSize }) {
  if (fileSize > MAX_PHOTO_BYTES) throw refusal("tooLarge");
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE)
    edit.resize(width > height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const image = await edit.renderAsync().catch(refuseUnreadable);
  return image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY / 100 });
}
