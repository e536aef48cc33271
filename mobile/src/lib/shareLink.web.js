import { copyText } from "./copyText";
import { i18n } from "./i18n";

export const shareLink = (link) => copyText(link, i18n.t("profile:linkCopied"));
