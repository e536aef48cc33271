import House from "lucide-react-native/icons/house";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Plane from "lucide-react-native/icons/plane";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useUser } from "../../hooks/useUser";
import { ChoiceChips, CitySearch, FieldFrame } from "../ui";

const kindOf = (origin) => (origin ? (origin.isDevice ? "device" : "city") : "home");

/** Home, the device's position or a city on tour. A representative's position says nothing of the act's. */
export default function OriginChoice({ searcher: { act, origin, setOrigin }, locate }) {
  const { t } = useTranslation("discover");
  const isTalent = useUser().role === "talent";
  const [kind, setKind] = useState(kindOf(origin));
  const [notice, setNotice] = useState(null);

  async function choose(next) {
    if (next === kind) return;
    setKind(next);
    setNotice(next === "device" ? t("where.locating") : null);
    if (next !== "device") return setOrigin(null);
    const isLocated = await locate();
    setKind(isLocated ? "device" : "home");
    setNotice(isLocated ? null : t("where.refused", { city: act.city }));
  }

  return (
    <>
      <FieldFrame label={t("where.around")} hint={notice}>
        <ChoiceChips
          label={t("where.around")}
          options={[
            { value: "home", label: act.city, icon: House },
            ...(isTalent ? [{ value: "device", label: t("where.nearMe"), icon: LocateFixed }] : []),
            { value: "city", label: t("where.onTour"), icon: Plane },
          ]}
          value={kind}
          onChange={choose}
        />
      </FieldFrame>
      {kind === "city" ? (
        <CitySearch label={t("where.tourCity")} value={origin} onChange={setOrigin} />
      ) : null}
    </>
  );
}
