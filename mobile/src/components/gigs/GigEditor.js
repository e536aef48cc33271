import { voidsBids } from "@talent-booking/domain/bidPremises";
import { gigSchema } from "@talent-booking/domain/schemas/gigs";
import Lock from "lucide-react-native/icons/lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { goBack } from "../../lib/navigation";
import { askToConfirm } from "../../lib/overlays";
import { gigApi } from "../../services/gigApi";
import { Banner, Button, Screen } from "../ui";
import GigForm from "./GigForm";
import { gigValues } from "./gigFormValues";

/** How saving would end the pending bids, as a key under `gigs:edit`. */
function effectOnBids(gig, next) {
  if (gig.pendingCount === 0) return null;
  if (gig.slotsFilled > 0) return next.slots === gig.slotsFilled ? "fills" : null;
  return voidsBids(gig, next) ? "expires" : null;
}

export default function GigEditor({ gig }) {
  const { t } = useTranslation("gigs", { keyPrefix: "edit" });
  const count = gig.pendingCount;

  function confirm(next) {
    const effect = effectOnBids(gig, next);
    if (!effect) return true;
    return askToConfirm({
      title: t(effect, { count }),
      message: t(`${effect}Hint`),
      confirmLabel: t("saveAnyway"),
      danger: true,
    });
  }

  const form = useSchemaForm({
    schema: gigSchema,
    defaultValues: gigValues(gig),
    confirm,
    send: (changes) => gigApi.edit(gig.id, changes),
    successMessage: t("done"),
    onSuccess: goBack,
  });

  return (
    <Screen
      title={t("title")}
      subtitle={gig.title}
      footer={<Button grow label={t("save")} busy={form.busy} onPress={form.submit} />}
    >
      {gig.slotsFilled > 0 ? <Banner icon={Lock} message={t("locked")} /> : null}
      {gig.slotsFilled === 0 && count > 0 ? (
        <Banner tone="waiting" icon={TriangleAlert} message={t("warning", { count })} />
      ) : null}
      <GigForm form={form} bookedGig={gig.slotsFilled > 0 ? gig : null} />
    </Screen>
  );
}
