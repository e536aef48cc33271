import { createURL } from "expo-linking";
import { Share } from "react-native";
import { i18n } from "./i18n";

/** The message's own link opens in any browser; the one added here opens the installed app. */
export const shareCode = (message, path) =>
  Share.share({
    message: `${message}\n${i18n.t("roster:code.inApp", { link: createURL(path) })}`,
  });
