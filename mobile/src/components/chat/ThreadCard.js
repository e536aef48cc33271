import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { colors } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { openScreen } from "../../lib/navigation";
import { textScale } from "../../lib/textScale";
import { selectQueue } from "../../store/chatQueue";
import { AppText, Avatar, Card, Column, CountBadge, Row, Tag } from "../ui";
import { threadLabels } from "./threadLabels";

function previewOf(message, userId, t) {
  if (!message) return t("noMessages");
  const text = message.text || t(message.imageUrl || message.localUri ? "photo" : "removed");
  return message.senderId === userId ? t("youWrote", { text }) : text;
}

export default function ThreadCard({ thread }) {
  const { t } = useTranslation("chat");
  const format = useFormat();
  const user = useUser();
  const unsent = useSelector(selectQueue).filter(({ threadId }) => threadId === thread.id);
  const { name, photoUrl, about } = threadLabels(thread, user.role);
  const count = thread.unreadCount;
  const isRefused = unsent.some(({ refusal }) => refusal);

  return (
    <Card onPress={() => openScreen(`/thread/${thread.id}`)}>
      <Row gap={12}>
        <Avatar name={name} photoUrl={photoUrl} />
        <Column gap={1} grow>
          <Row wrap rowGap={0}>
            <AppText variant="strong" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption">{format.ago(thread.activeAt)}</AppText>
          </Row>
          <AppText variant="caption" numberOfLines={2}>
            {about}
          </AppText>
          <Row style={styles.preview}>
            <AppText variant={count ? "value" : "body"} numberOfLines={1} style={styles.grow}>
              {previewOf(unsent.at(-1) ?? thread.lastMessage, user.id, t)}
            </AppText>
            {unsent.length > 0 ? (
              <Tag
                label={t(isRefused ? "delivery.refused" : "delivery.pending")}
                tone={isRefused ? "failed" : "waiting"}
              />
            ) : null}
            {thread.readOnly ? <Tag label={t("closed")} /> : null}
            {count > 0 ? (
              <View role="img" aria-label={t("unread", { count })}>
                <CountBadge count={count} style={styles.count} />
              </View>
            ) : null}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * textScale },
  preview: { marginTop: 3 },
  count: { minWidth: 22, minHeight: 22, backgroundColor: colors.accentText },
});
