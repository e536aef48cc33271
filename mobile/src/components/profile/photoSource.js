import { serverUrl } from "../../lib/serverUrl";

/** An upload is private until the profile is saved, so the editor shows the device's own copy. */
export const photoSource = ({ localUri, url }) => localUri ?? serverUrl(url);
