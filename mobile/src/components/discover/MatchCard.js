import CalendarDays from "lucide-react-native/icons/calendar-days";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, sizes, space } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { useGigMark } from "../../hooks/useGigMark";
import { openScreen } from "../../lib/navigation";
import { IconButton, ListCard, Row, StatusPill, Tag } from "../ui";
import BookmarkButton from "./BookmarkButton";
import MatchTags from "./MatchTags";
import RosterTags, { isAvailable } from "./RosterTags";
import MatchDial from "./MatchDial";

/** Of a roster's acts in reach, a gig suits those that play its category, or failing that the best. */
function suitedStandings(gig, { matchOf }) {
  const playing = gig.acts.filter(({ talentId }) => {
    const match = matchOf(gig, talentId);
    return match?.inRadius && match.points.category > 0;
  });
  return playing.length > 0 ? playing : gig.acts.slice(0, 1);
}

export default function MatchCard({ gig, searcher }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const { mark, toggle } = useGigMark(gig.id, gig.mark);
  const standings = suitedStandings(gig, searcher);
  const match = searcher.matchOf(gig, gig.acts[0]?.talentId);
  const bidder = standings.find(isAvailable) ?? standings[0];
  const distance =
    match && (match.distanceKm < 1 ? t("nearby") : format.distance(match.distanceKm));
  const isHidden = mark === "hidden";

  return (
    <View testID="match-card">
      <ListCard
        title={gig.title}
        subtitle={`${gig.venueName} · ${gig.city}`}
        left={<MatchDial score={gig.score} />}
        corner={<BookmarkButton title={gig.title} mark={mark} toggle={toggle} />}
        facts={[
          { icon: CalendarDays, text: format.day(gig.startAt, gig.timeZone) },
          { icon: MapPin, text: distance },
        ]}
        amount={format.moneyRange(gig.budgetMin, gig.budgetMax, gig.currency)}
        onPress={() => openScreen(`/gig/${gig.id}${bidder ? `?talentId=${bidder.talentId}` : ""}`)}
      >
        <Row wrap gap={6} style={styles.tags}>
          {gig.status === "open" ? null : <StatusPill kind="gig" status={gig.status} />}
          {searcher.act && match ? (
            <MatchTags gig={gig} match={match} standing={standings[0]} />
          ) : (
            <RosterTags gig={gig} standings={standings} />
          )}
          {gig.slots > 1 && gig.status === "open" ? (
            <Tag label={t("tags.slots", { open: gig.slots - gig.slotsFilled, slots: gig.slots })} />
          ) : null}
        </Row>
      </ListCard>
      <IconButton
        icon={isHidden ? Eye : EyeOff}
        size={sizes.icon}
        color={colors.muted}
        label={t(isHidden ? "marks.unhide" : "marks.hide", { title: gig.title })}
        onPress={() => toggle("hidden")}
        style={styles.hide}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { paddingRight: space.xl },
  hide: { position: "absolute", right: space.xs + 1, bottom: space.xs + 2 },
});
