import { standingAmount } from "@talent-booking/domain/states/offer";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { sizes, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { Button, Column, IconButton, Row } from "../ui";

const LONGEST_SHARED_LABEL = 16;

function useMainAction(offer, commands) {
  const { t } = useTranslation("offers");
  const format = useFormat();
  const isOrganizer = useUser().role === "organizer";
  const may = (action) => offer.actions.includes(action);
  const link = (label, path) => ({ label: t(label), onPress: () => openScreen(path) });
  const amount = format.money(standingAmount(offer), offer.currency);
  const takeBack = (name) => ({
    label: t(`${name}.action`),
    variant: "dangerOutline",
    ...commands[name],
  });

  if (may("accept")) return { label: t("accept.action", { amount }), ...commands.accept };
  if (may("withdraw")) return takeBack("withdraw");
  if (may("withdraw-counter")) return takeBack("withdrawCounter");
  if (offer.bookingId) return link("openBooking", `/booking/${offer.bookingId}`);
  return isOrganizer
    ? link("sendAgain", `/offer/new?talentId=${offer.talentId}&offerId=${offer.id}`)
    : null;
}

/** An offer's footer. It offers what the server's `actions` allow. */
export default function OfferActions({ offer, commands, onOpenSheet }) {
  const { t } = useTranslation("offers");
  const main = useMainAction(offer, commands);
  const chat = {
    icon: MessageCircle,
    variant: "outline",
    label: t("chat"),
    onPress: () => openScreen(`/thread/${offer.threadId}`),
  };
  if (!main) return <Button grow {...chat} />;

  const sheets = ["decline", "counter"].filter((action) => offer.actions.includes(action));
  const needsOwnRow = sheets.length > 1 || main.label.length > LONGEST_SHARED_LABEL;
  const sheetButtons = sheets.map((action) => (
    <Button
      key={action}
      variant="outline"
      grow={needsOwnRow}
      label={t(`${action}.action`)}
      onPress={() => onOpenSheet(action)}
    />
  ));
  return (
    <Column grow gap={space.sm}>
      {needsOwnRow && sheets.length > 0 ? <Row>{sheetButtons}</Row> : null}
      <Row>
        <IconButton {...chat} style={{ width: sizes.control, height: sizes.control }} />
        {needsOwnRow ? null : sheetButtons}
        <Button grow {...main} />
      </Row>
    </Column>
  );
}
