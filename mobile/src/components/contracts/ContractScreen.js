import FileDown from "lucide-react-native/icons/file-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBooking } from "../../hooks/useBooking";
import { useCommand } from "../../hooks/useCommand";
import { useDocuments } from "../../hooks/useDocuments";
import { openScreen } from "../../lib/navigation";
import { bookingApi } from "../../services/bookingApi";
import { nextMoveOf } from "../../utils/bookingSituation";
import { Button, IconButton, QueryBoundary, Screen } from "../ui";
import { hasContent } from "../ui/QueryBoundary";
import ContractDetails from "./ContractDetails";
import SignSheet from "./SignSheet";

export default function ContractScreen() {
  const { t } = useTranslation("contracts");
  const query = useBooking();
  const booking = hasContent(query) ? query.data : null;
  const { shareContract } = useDocuments();
  // Signing is for the version that was on screen: a newer one closes the sheet.
  const [signingVersion, setSigningVersion] = useState(null);
  const send = useCommand(() => bookingApi.send(booking.id), { successMessage: t("sent") });

  const move = booking && nextMoveOf(booking);
  const mainAction = {
    send: { label: t("send"), busy: send.busy, onPress: send.run },
    sign: { label: t("sign.start"), onPress: () => setSigningVersion(booking.contractVersion) },
    pay: { label: t("toPayment"), onPress: () => openScreen(`/booking/${booking.id}?do=pay`) },
  }[move];
  const footer = booking?.actions.includes("edit") && (
    <>
      <Button
        grow={!mainAction}
        variant="outline"
        label={t("bookings:actions.edit")}
        onPress={() => openScreen(`/booking/${booking.id}/terms`)}
      />
      {mainAction ? <Button grow {...mainAction} /> : null}
    </>
  );

  return (
    <Screen
      refreshable
      title={t("title")}
      subtitle={booking && `${booking.talent.stageName} · ${booking.title}`}
      right={
        booking && (
          <IconButton icon={FileDown} label={t("export")} onPress={() => shareContract(booking)} />
        )
      }
      footer={footer}
    >
      <QueryBoundary query={query}>{() => <ContractDetails booking={booking} />}</QueryBoundary>
      {move === "sign" && signingVersion === booking.contractVersion ? (
        <SignSheet booking={booking} onClose={() => setSigningVersion(null)} />
      ) : null}
    </Screen>
  );
}
