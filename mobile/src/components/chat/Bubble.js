import { toVenueTime } from "@talent-booking/domain/time";
import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Row } from "../ui";
import ChatPhoto from "./ChatPhoto";

const DELIVERY_ICONS = { pending: Clock, sent: Check, read: CheckCheck, refused: CircleAlert };

export default function Bubble({ message: { isOwn, text, imageUrl, localUri, sentAt, delivery } }) {
  const { t } = useTranslation("chat");
  const format = useFormat();
  const hasPhoto = Boolean(imageUrl || localUri);
  const isUnsent = delivery === "pending" || delivery === "refused";
  const Icon = DELIVERY_ICONS[delivery];

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        hasPhoto && styles.aroundPhoto,
        delivery === "refused" && styles.refused,
      ]}
    >
      {hasPhoto ? <ChatPhoto imageUrl={imageUrl} localUri={localUri} /> : null}
      {text || !hasPhoto ? (
        <AppText
          selectable
          color={isOwn ? "onAccent" : text ? "title" : "muted"}
          style={hasPhoto && styles.inset}
        >
          {text || t("removed")}
        </AppText>
      ) : null}
      <Row gap={space.xs} style={[styles.stamp, hasPhoto && styles.inset]}>
        <AppText variant="caption" color={isOwn ? "tint" : "muted"}>
          {isUnsent
            ? t(`delivery.${delivery}`)
            : format.wallClock(toVenueTime(sentAt, format.deviceZone).time)}
        </AppText>
        {Icon ? (
          <View role="img" aria-label={t(`delivery.${delivery}`)} aria-hidden={isUnsent}>
            <Icon size={14} color={colors.tint} />
          </View>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "74%",
    gap: 2,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radii.tile,
  },
  own: { borderBottomRightRadius: 6, backgroundColor: colors.accentText },
  other: {
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  refused: { backgroundColor: colors.body },
  aroundPhoto: { paddingHorizontal: space.xs, paddingTop: space.xs },
  inset: { paddingHorizontal: space.sm },
  stamp: { alignSelf: "flex-end" },
});
