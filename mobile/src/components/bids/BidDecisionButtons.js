import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { tones } from "../../constants/tokens";
import { useCommand } from "../../hooks/useCommand";
import { openScreen } from "../../lib/navigation";
import { askToConfirm, showToast } from "../../lib/overlays";
import { bidApi } from "../../services/bidApi";
import { Banner, Button, IconButton } from "../ui";
import ChargeLines from "./ChargeLines";
import WarningBanners from "./WarningBanners";

const LIT_STAR = { color: tones.waiting.text, fill: tones.waiting.border };

export default function BidDecisionButtons({ bid, gig, onDecline }) {
  const { t } = useTranslation("bids");
  const act = bid.talent.stageName;
  const starring = useCommand(bidApi.shortlist);
  const accepting = useCommand(bidApi.accept);
  const isUnderWay = (command) => command.busy && command.input.id === bid.id;
  const shortlisted = isUnderWay(starring) ? starring.input.shortlisted : bid.shortlisted;

  async function accept() {
    const outbid = gig.slots - gig.slotsFilled === 1 ? gig.pendingCount - 1 : 0;
    const agreed = await askToConfirm({
      title: t("accept.title", { act }),
      message: t("accept.message"),
      content: (
        <>
          <ChargeLines fee={bid.amount} currency={bid.currency} />
          <WarningBanners warnings={bid.warnings} />
          {outbid > 0 ? <Banner message={t("accept.lastSlot", { count: outbid })} /> : null}
        </>
      ),
      confirmLabel: t("accept.confirm"),
    });
    const booking = agreed && (await accepting.run({ id: bid.id, amount: bid.amount }));
    if (!booking) return;
    const openBooking = () => openScreen(`/booking/${booking.id}`);
    // With more slots to fill, the organizer's work goes on here.
    if (gig.slots === 1) openBooking();
    else showToast(t("accept.done", { act }), { detail: t("openBooking"), onPress: openBooking });
  }

  return (
    <>
      <IconButton
        icon={Star}
        variant="outline"
        label={t(shortlisted ? "received.unshortlist" : "received.shortlist", { act })}
        onPress={() => starring.run({ id: bid.id, shortlisted: !shortlisted })}
        {...(shortlisted && LIT_STAR)}
      />
      <Button
        grow
        compact
        variant="outline"
        label={t("decline.action")}
        onPress={() => onDecline(bid)}
      />
      <Button
        grow
        compact
        label={t("accept.action")}
        busy={isUnderWay(accepting)}
        onPress={accept}
      />
    </>
  );
}
