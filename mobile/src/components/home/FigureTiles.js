import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { space } from "../../constants/tokens";
import { useActingFor } from "../../hooks/useActingFor";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { AppText, FigureTile, Row } from "../ui";

// A long total steps down in size, so that it never breaks in the middle of its digits.
const variantFor = ({ length }) => (length > 12 ? "value" : length > 9 ? "amount" : "figure");

export default function FigureTiles({ home }) {
  const { t } = useTranslation("home");
  const format = useFormat();
  const user = useUser();
  const { act, acts } = useActingFor();
  const isOrganizer = user.role === "organizer";
  const usualCurrency = (act ?? acts[0] ?? user).currency;
  const totals = home.paid.map(({ amount, currency }) => format.money(amount, currency));
  const nothing = usualCurrency ? format.money(0, usualCurrency) : "0";
  const paid =
    totals.length === 0
      ? nothing
      : totals.map((total, index) => (
          <AppText key={total} variant={variantFor(total)}>
            {index > 0 ? `\n${total}` : total}
          </AppText>
        ));

  const tile = (name, icon, tone, value, path) => (
    <FigureTile
      testID={`tile-${name}`}
      icon={icon}
      tone={tone}
      label={t(`tiles.${name}`, { context: user.role })}
      value={value}
      onPress={() => openScreen(path)}
    />
  );
  const offersPath = isOrganizer ? "/gigs?tab=offers" : "/inbox?tab=offers";
  return (
    <>
      <Row wrap gap={space.md} align="stretch">
        {tile(
          "upcoming",
          CalendarCheck,
          "done",
          format.number(home.bookings.upcoming),
          "/bookings?tab=upcoming",
        )}
        {tile("offers", Send, "waiting", format.number(home.pendingOffers), offersPath)}
      </Row>
      <Row wrap gap={space.md} align="stretch">
        {tile("chats", MessageCircle, "info", format.number(home.unreadChats), "/chat")}
        {tile(isOrganizer ? "spent" : "paidOut", Wallet, "violet", paid, "/payments")}
      </Row>
    </>
  );
}
