import { useTranslation } from "react-i18next";
import { askToConfirm, showToast } from "../lib/overlays";
import { gigApi } from "../services/gigApi";
import { useCommand } from "./useCommand";

/** Closing and cancelling a gig, each after saying what follows. */
export function useGigCommands(gig) {
  const { t } = useTranslation("gigs");
  const closing = useCommand(gigApi.close, { successMessage: t("close.done") });
  const cancelling = useCommand(gigApi.cancel, { successMessage: t("cancel.done") });

  const ask = (action, more) =>
    askToConfirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { count: gig.pendingCount }),
      confirmLabel: t(`${action}.action`),
      cancelLabel: t("notNow"),
      ...more,
    });

  return {
    async close() {
      if (await ask("close")) closing.run(gig.id);
    },
    async cancel() {
      if (gig.slotsFilled > 0) showToast(t("cancel.hasBookings"), { tone: "failed" });
      else if (await ask("cancel", { danger: true })) cancelling.run(gig.id);
    },
  };
}
