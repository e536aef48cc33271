import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOfferCommands } from "../../hooks/useOfferCommands";
import { useUser } from "../../hooks/useUser";
import { isMyTurn } from "../../utils/offerSituation";
import WarningBanners from "../bids/WarningBanners";
import { Column, Screen } from "../ui";
import CounterSheet from "./CounterSheet";
import DeclineOfferSheet from "./DeclineOfferSheet";
import OfferActions from "./OfferActions";
import OfferBanner from "./OfferBanner";
import OfferHistoryCard from "./OfferHistoryCard";
import OfferMoneyLines from "./OfferMoneyLines";
import OfferPartiesCard from "./OfferPartiesCard";
import OfferTermsCard from "./OfferTermsCard";

export default function OfferDetail({ offer }) {
  const { t } = useTranslation("offers");
  const context = useUser().role === "organizer" ? "organizer" : undefined;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const commands = useOfferCommands(
    offer,
    <Column>
      <WarningBanners warnings={offer.warnings} />
      <OfferMoneyLines offer={offer} />
    </Column>,
  );
  const wording = { context, act: offer.talent.stageName, organizer: offer.organizer.name };
  // While a counter waits, the footer is for answering it.
  const withdrawsFromMenu = isMyTurn(offer) && offer.actions.includes("withdraw");

  return (
    <Screen
      refreshable
      title={t("detail.title", wording)}
      subtitle={t("detail.subtitle", { ...wording, title: offer.title })}
      menu={[
        withdrawsFromMenu && {
          label: t("withdraw.action"),
          danger: true,
          onPress: commands.withdraw.onPress,
        },
      ]}
      footer={<OfferActions offer={offer} commands={commands} onOpenSheet={setSheet} />}
    >
      <OfferBanner offer={offer} />
      <WarningBanners warnings={offer.warnings} />
      <OfferTermsCard offer={offer} />
      <OfferHistoryCard offer={offer} />
      <OfferPartiesCard offer={offer} />
      {sheet === "counter" ? <CounterSheet offer={offer} onClose={closeSheet} /> : null}
      {sheet === "decline" ? <DeclineOfferSheet offer={offer} onClose={closeSheet} /> : null}
    </Screen>
  );
}
