import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { useRecord } from "../../hooks/useRecord";
import { showToast } from "../../lib/overlays";
import { discoverApi } from "../../services/discoverApi";
import { profileApi } from "../../services/profileApi";
import { Banner } from "../ui";

/** What a wider search would add. Widening lifts the distance filter first, and only then the act's radius. */
export default function WideningBanner({ act, params, filters, isListEmpty }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const { data } = useRecord(["widening", params], () => discoverApi.widening(params), {
    meta: { saved: false },
  });
  const liftFilter = () => filters.change({ maxDistanceKm: undefined });
  const widen = useCommand((travelRadiusKm) => profileApi.change(act.id, { travelRadiusKm }), {
    onSuccess({ travelRadiusKm }) {
      liftFilter();
      showToast(t("widen.done", { radius: format.distance(travelRadiusKm) }));
    },
  });
  if (!data) return null;

  const { count, addedKm, radiusKm } = data;
  if (count === 0) {
    const message = t("widen.nothing", { radius: format.distance(radiusKm) });
    return isListEmpty ? <Banner tone="over" icon={Radar} message={message} /> : null;
  }
  return (
    <Banner
      tone="done"
      icon={Radar}
      title={t("widen.adds", {
        count,
        gigs: format.number(count),
        distance: format.distance(addedKm),
      })}
      action={{
        label: t("widen.action"),
        disabled: widen.busy,
        onPress: () => (radiusKm > act.travelRadiusKm ? widen.run(radiusKm) : liftFilter()),
      }}
    />
  );
}
