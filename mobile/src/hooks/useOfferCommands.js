import { standingAmount } from "@talent-booking/domain/states/offer";
import { useTranslation } from "react-i18next";
import { replaceScreen } from "../lib/navigation";
import { askToConfirm } from "../lib/overlays";
import { offerApi } from "../services/offerApi";
import { useCommand } from "./useCommand";
import { useFormat } from "./useFormat";
import { useUser } from "./useUser";

/** The commands on an offer that only need confirming, each as a button's `onPress` and `busy`. */
export function useOfferCommands(offer, effectOfAccepting) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const amount = standingAmount(offer);
  const accept = useCommand((shown) => offerApi.accept(offer.id, shown), {
    successMessage: t("accept.done"),
    onSuccess: (booking) => replaceScreen(`/booking/${booking.id}`),
  });
  const withdraw = useCommand(() => offerApi.withdraw(offer.id), {
    successMessage: t("withdraw.done"),
  });
  const withdrawCounter = useCommand(() => offerApi.withdrawCounter(offer.id), {
    successMessage: t("withdrawCounter.done"),
  });

  const wording = {
    context: useUser().role,
    act: offer.talent.stageName,
    organizer: offer.organizer.name,
    amount: format.money(amount, offer.currency),
  };
  const confirmed = (name, command, question) => ({
    busy: command.busy,
    async onPress() {
      const agreed = await askToConfirm({
        title: t(`${name}.title`, wording),
        message: t(`${name}.message`, wording),
        confirmLabel: t(`${name}.confirm`),
        ...question,
      });
      if (agreed) command.run(amount);
    },
  });
  const takingBack = { danger: true, cancelLabel: t("keep") };
  return {
    accept: confirmed("accept", accept, { content: effectOfAccepting }),
    withdraw: confirmed("withdraw", withdraw, takingBack),
    withdrawCounter: confirmed("withdrawCounter", withdrawCounter, takingBack),
  };
}
