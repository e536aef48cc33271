import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { discardMessage, retryMessage } from "../../lib/outbox";
import { AppText, Row, Tag, TextButton } from "../ui";
import Bubble from "./Bubble";

const dayOf = (instant) => new Date(instant).toDateString();

export default function MessageRow({ message, previous }) {
  const { t } = useTranslation("chat");
  const format = useFormat();
  const { isOwn, sentAt, senderName, refusal } = message;
  const startsDay = !previous || dayOf(previous.sentAt) !== dayOf(sentAt);
  const startsRun =
    startsDay || previous.isOwn !== isOwn || (!isOwn && previous.senderName !== senderName);
  const day = dayOf(sentAt) === dayOf(Date.now()) ? t("today") : format.day(sentAt);

  return (
    <View
      testID="message"
      style={[styles.row, isOwn && styles.own, startsRun && styles.firstOfRun]}
    >
      {startsDay ? <Tag label={day} style={styles.day} /> : null}
      {startsRun && !isOwn ? (
        <AppText variant="caption" numberOfLines={1} style={styles.sender}>
          {senderName}
        </AppText>
      ) : null}
      <Bubble message={message} />
      {refusal ? (
        <>
          <AppText variant="fact" color="danger" style={styles.refusal}>
            {refusal}
          </AppText>
          <Row gap={space.lg}>
            <TextButton label={t("common:retry")} onPress={() => retryMessage(message)} />
            <TextButton
              label={t("common:remove")}
              color="danger"
              onPress={() => discardMessage(message)}
            />
          </Row>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: 2, paddingTop: 3 },
  own: { alignItems: "flex-end" },
  firstOfRun: { paddingTop: space.md },
  day: { alignSelf: "center", marginBottom: space.md },
  sender: { paddingLeft: space.xs },
  refusal: { maxWidth: "74%", textAlign: "right" },
});
