import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "../../hooks/useCommand";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { bookingApi } from "../../services/bookingApi";
import { nextMoveOf } from "../../utils/bookingSituation";
import PaySheet from "../bookings/PaySheet";
import { Button } from "../ui";
import SignSheet from "./SignSheet";

const SHEETS = { sign: SignSheet, pay: PaySheet };

export default function ContractFooter({ booking }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  const send = useCommand(() => bookingApi.send(booking.id), { successMessage: t("sent") });
  const move = nextMoveOf(booking);

  // A sheet is for the version that was on screen, so a newer one closes it.
  const step = `${move} ${booking.contractVersion}`;
  const [startedStep, setStartedStep] = useState(null);
  const StepSheet = startedStep === step && SHEETS[move];
  const start = () => setStartedStep(step);

  const total = format.money(booking.money.charge, booking.currency);
  const mainAction = {
    send: { label: t("send"), busy: send.busy, onPress: send.run },
    sign: { label: t("sign.start"), onPress: start },
    pay: { label: t("bookings:actions.pay", { total }), onPress: start },
  }[move];

  return (
    <>
      <Button
        grow={!mainAction}
        variant="outline"
        label={t("edit")}
        onPress={() => openScreen(`/booking/${booking.id}/terms`)}
      />
      {mainAction ? <Button grow {...mainAction} /> : null}
      {StepSheet ? <StepSheet booking={booking} onClose={() => setStartedStep(null)} /> : null}
    </>
  );
}
