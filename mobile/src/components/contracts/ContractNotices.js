import Archive from "lucide-react-native/icons/archive";
import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import BookingWarnings from "../bookings/BookingWarnings";
import TurnBanner from "../bookings/TurnBanner";
import { Banner } from "../ui";
import ChangesCard from "./ChangesCard";

export default function ContractNotices({ booking, isEarlierVersion }) {
  const { t, i18n } = useTranslation("contracts");
  const { language } = booking.contract;
  const since = booking.changesSinceSigned;
  if (isEarlierVersion) {
    const title = t("replaced", { version: booking.contractVersion });
    return <Banner tone="over" icon={Archive} title={title} message={t("replacedHint")} />;
  }
  return (
    <>
      <TurnBanner booking={booking} />
      <BookingWarnings booking={booking} />
      {language && language !== i18n.language ? (
        <Banner tone="over" icon={Languages} message={t(`writtenIn.${language}`)} />
      ) : null}
      {since ? (
        <ChangesCard
          label={t("changes.sinceSigned", { version: since.version })}
          changes={since.changes}
          currency={booking.currency}
        />
      ) : null}
    </>
  );
}
