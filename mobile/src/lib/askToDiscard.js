import { i18n } from "./i18n";
import { askToConfirm } from "./overlays";

export const askToDiscard = () =>
  askToConfirm({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.action"),
    cancelLabel: i18n.t("discard.keep"),
    danger: true,
  });
