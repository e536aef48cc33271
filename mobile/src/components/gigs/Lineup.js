import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { Avatar, Card, LinkRow, ListCard, SectionLabel, StatusPill } from "../ui";
import ScreenBody from "../ui/ScreenBody";
import GigAboutCard from "./GigAboutCard";
import GigSummaryCard from "./GigSummaryCard";

export default function Lineup({ gig, header, onShowBids }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const openSlots = gig.actions.includes("edit") ? gig.slots - gig.slotsFilled : 0;
  return (
    <ScreenBody refreshable>
      {header}
      {gig.lineup.map(({ bookingId, status, fee, talent }) => (
        <ListCard
          key={bookingId}
          testID="slot"
          left={<Avatar name={talent.stageName} photoUrl={talent.photoUrl} />}
          title={talent.stageName}
          subtitle={`${format.categories(talent.categories)} · ${format.money(fee, gig.currency)}`}
          right={<StatusPill kind="booking" status={status} style={{ maxWidth: "40%" }} />}
          onPress={() => openScreen(`/booking/${bookingId}`)}
        />
      ))}
      {openSlots > 0 ? (
        <Card style={{ borderStyle: "dashed" }}>
          <LinkRow
            icon={UserRoundPlus}
            title={t("openSlots", { count: openSlots })}
            subtitle={t("waiting", { count: gig.pendingCount })}
            onPress={onShowBids}
          />
        </Card>
      ) : null}
      <SectionLabel label={t("asActsSeeIt")} style={{ marginTop: 8 }} />
      <GigSummaryCard gig={gig} />
      <GigAboutCard gig={gig} />
    </ScreenBody>
  );
}
