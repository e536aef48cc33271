import { copyText } from "./copyText";
import { i18n } from "./i18n";

export const shareCode = (message) => copyText(message, i18n.t("roster:code.messageCopied"));
