import { serverAddress } from "./serverAddress";

/** The server names its own files and pages by path. Other addresses pass through. */
export const serverUrl = (url) => (url.startsWith("/") ? serverAddress + url : url);
