import MapPin from "lucide-react-native/icons/map-pin";
import Tag from "lucide-react-native/icons/tag";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { eventFacts } from "../../utils/eventFacts";
import { organizerRecordText } from "../../utils/organizerRecordText";
import { Avatar, Card, Column, Divider, Facts, Figure, LinkRow, Row, StatusPill } from "../ui";

export default function GigSummaryCard({ gig, distanceKm }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const { organizer, slots, bidCount } = gig;
  const place = [`${gig.venueName}, ${gig.city}`, distanceKm >= 1 && format.distance(distanceKm)];
  return (
    <Card>
      <Row spread wrap>
        <Figure
          label={t(slots > 1 ? "budgetPerSlot" : "budget")}
          value={format.moneyRange(gig.budgetMin, gig.budgetMax, gig.currency)}
        />
        <StatusPill
          kind="gig"
          status={gig.status}
          detail={gig.status === "open" && bidCount > 0 && t("bids", { count: bidCount })}
        />
      </Row>
      <Column gap={6}>
        <Facts items={eventFacts(format, gig)} />
        <Facts
          items={[
            { icon: MapPin, text: place.filter(Boolean).join(" · ") },
            { icon: Tag, text: format.categories([gig.category]) },
            slots > 1 && {
              icon: Users,
              text: t("slotsOpen", { open: slots - gig.slotsFilled, slots }),
            },
          ]}
        />
      </Column>
      {organizer ? (
        <>
          <Divider />
          <LinkRow
            left={<Avatar name={organizer.name} size={36} />}
            title={organizer.name}
            subtitle={organizerRecordText(organizer, t)}
          />
        </>
      ) : null}
    </Card>
  );
}
