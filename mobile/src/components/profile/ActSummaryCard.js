import BadgeCheck from "lucide-react-native/icons/badge-check";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { feeRangeText } from "../../utils/feeRangeText";
import {
  AppText,
  Avatar,
  Card,
  Column,
  Divider,
  Facts,
  Figure,
  LinkRow,
  Row,
  StatusPill,
} from "../ui";

/** `act` is a profile, or the little that a list row knows of one. */
export default function ActSummaryCard({ act, photoUrl }) {
  const { t } = useTranslation("profile");
  const format = useFormat();
  const { performedCount, cancelledCount, travelRadiusKm } = act;
  const trackRecord = [
    t("performed", { count: performedCount }),
    performedCount + cancelledCount > 0 && t("cancelled", { count: cancelledCount }),
  ];
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={act.stageName} photoUrl={photoUrl} size={56} />
        <Column gap={2} grow>
          <AppText variant="title" role="heading" aria-level={2}>
            {act.stageName}
          </AppText>
          <Row wrap>
            <AppText variant="caption">{format.categories(act.categories)}</AppText>
            {act.canManage ? (
              <StatusPill kind="profile" status={act.published ? "published" : "unpublished"} />
            ) : null}
          </Row>
        </Column>
      </Row>
      <Facts
        items={[
          { icon: MapPin, text: act.city },
          {
            icon: Route,
            text: travelRadiusKm && t("travels", { distance: format.distance(travelRadiusKm) }),
          },
          { icon: BadgeCheck, text: trackRecord.filter(Boolean).join(" · ") },
        ]}
      />
      {act.currency ? (
        <>
          <Divider />
          <Row spread wrap align="flex-start">
            <Figure
              variant="amount"
              color="accentText"
              label={t("fee")}
              value={feeRangeText(act, format, t)}
            />
            {act.setLengthMin ? (
              <Figure
                variant="amount"
                label={t("setLength")}
                value={t("minutes", { count: act.setLengthMin })}
              />
            ) : null}
          </Row>
        </>
      ) : null}
      {act.agencyName ? (
        <>
          <Divider />
          <LinkRow
            icon={BriefcaseBusiness}
            tone="violet"
            title={act.agencyName}
            subtitle={t("represented")}
          />
        </>
      ) : null}
    </Card>
  );
}
