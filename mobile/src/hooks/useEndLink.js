import { useTranslation } from "react-i18next";
import { openScreen } from "../lib/navigation";
import { askToConfirm } from "../lib/overlays";
import { rosterApi } from "../services/rosterApi";
import { useActingFor } from "./useActingFor";
import { useCommand } from "./useCommand";
import { useUser } from "./useUser";

/** The sentences that apply, each as a key under `ending` and the count that it names. */
function consequencesOf(preview, side) {
  const { pendingBids, openOffers, commissionedBookings } = preview;
  const counted = {
    managed: { bids: pendingBids, offers: openOffers },
    remove: { commission: commissionedBookings, pending: pendingBids + openOffers },
    leave: { commission: commissionedBookings, pending: pendingBids + openOffers },
  }[side];
  return [["access"], ...Object.entries(counted).filter(([, count]) => count > 0), ["history"]];
}

/** Shows what ending an act's link would do, and ends it once the user agrees. */
export function useEndLink({ talentId, name, onEnded }) {
  const { t } = useTranslation("roster");
  const isOwner = useUser().role === "talent";
  const { choose } = useActingFor();
  const preview = useCommand(rosterApi.previewRemoval);
  const end = useCommand(rosterApi.remove, {
    successMessage: t(isOwner ? "ending.left" : "ending.removed", { name }),
    onSuccess: onEnded,
  });

  async function explain({ code, message }) {
    const place = code === "act_has_bookings" ? "bookings" : "payments";
    const wantsToSee = await askToConfirm({
      title: t("ending.notYet", { name }),
      message,
      confirmLabel: t(`ending.see.${place}`),
      cancelLabel: t("common:close"),
    });
    if (!wantsToSee) return;
    choose(talentId);
    openScreen(`/${place}`);
  }

  async function run() {
    const stakes = await preview.run(talentId);
    if (!stakes) return;
    if (stakes.obstacle) return explain(stakes.obstacle);
    const side = isOwner ? "leave" : stakes.managed ? "managed" : "remove";
    const agreed = await askToConfirm({
      title: t(`ending.${side}.title`, { name }),
      message: consequencesOf(stakes, side)
        .map(([key, count]) => t(`ending.${side}.${key}`, { name, count }))
        .join("\n\n"),
      confirmLabel: t(`ending.${side}.action`),
      danger: true,
    });
    if (agreed) await end.run(talentId);
  }

  return { run, busy: preview.busy || end.busy };
}
