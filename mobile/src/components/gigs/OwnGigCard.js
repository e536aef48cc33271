import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { openScreen } from "../../lib/navigation";
import { eventFacts } from "../../utils/eventFacts";
import { ListCard, Meter, Row, StatusPill, Tag } from "../ui";

export default function OwnGigCard({ gig }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const { pendingCount, unseenCount, slots, slotsFilled } = gig;
  const filled = t("filledOf", { filled: slotsFilled, count: slots });
  return (
    <ListCard
      testID="own-gig"
      title={gig.title}
      subtitle={`${gig.venueName} · ${gig.city}`}
      right={<StatusPill kind="gig" status={gig.status} />}
      facts={eventFacts(format, gig)}
      amount={format.moneyRange(gig.budgetMin, gig.budgetMax, gig.currency)}
      onPress={() => openScreen(`/gig/${gig.id}`)}
    >
      <Row wrap gap={6}>
        {pendingCount > 0 || gig.status === "open" ? (
          <Tag
            tone={pendingCount > 0 ? "waiting" : "over"}
            label={t("bids", { count: pendingCount })}
          />
        ) : null}
        {unseenCount > 0 ? <Tag tone="info" label={t("unseen", { count: unseenCount })} /> : null}
        <Tag tone={slotsFilled > 0 ? "done" : "over"} label={filled} />
      </Row>
      {slots > 1 ? <Meter label={filled} value={slotsFilled} max={slots} /> : null}
    </ListCard>
  );
}
