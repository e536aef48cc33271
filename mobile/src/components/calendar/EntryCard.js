import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { isTextLarge } from "../../lib/largeText";
import { openScreen } from "../../lib/navigation";
import { Column, ListCard, StatusPill, Tag } from "../ui";
import EntryMark from "./EntryMark";

const PATHS = {
  booking: ({ subjectId }) => `/booking/${subjectId}`,
  offer: ({ subjectId }) => `/offer/${subjectId}`,
  bid: ({ subjectId }) => `/gig/${subjectId}`,
  block: ({ talentId }) => `/act/${talentId}/availability`,
};

export default function EntryCard({ entry, color }) {
  const { t } = useTranslation("calendar");
  const format = useFormat();
  const namesAct = useUser().role !== "talent";
  const { kind, source, stageName, firstDay, lastDay } = entry;
  const isBlock = kind === "blocked";
  const days = [...new Set([firstDay, lastDay])].map(format.date).join(" – ");
  const when = isBlock ? days : format.hours(entry.startAt, entry.endAt, entry.timeZone);

  return (
    <ListCard
      testID="calendar-entry"
      left={<EntryMark kind={kind} color={color} size={14} />}
      title={entry.title ?? t("notAvailable")}
      subtitle={namesAct && stageName}
      facts={[
        { icon: Clock, text: when },
        { icon: MapPin, text: entry.city },
      ]}
      right={
        <Column gap={4} style={styles.tags}>
          {kind === "confirmed" ? (
            <StatusPill kind="booking" status={entry.status} />
          ) : (
            <Tag tone={isBlock ? "over" : "waiting"} label={t(`sources.${source}`)} />
          )}
          {entry.clash ? <Tag tone="failed" label={t("clash")} /> : null}
        </Column>
      }
      onPress={() => openScreen(PATHS[source](entry))}
    />
  );
}

const styles = StyleSheet.create({
  tags: { alignItems: isTextLarge ? "flex-start" : "flex-end" },
});
