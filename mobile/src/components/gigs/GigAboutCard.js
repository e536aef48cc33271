import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { isTextLarge } from "../../lib/largeText";
import { AppText, Card, Column, SectionLabel } from "../ui";

const FITS_THE_HEADER = 20;

export default function GigAboutCard({ gig }) {
  const { t } = useTranslation("gigs");
  const format = useFormat();
  const sections = [
    [t("form.description"), gig.description],
    [t("form.requirements"), gig.requirements],
    [t("form.deadline"), format.moment(gig.bidDeadline, gig.timeZone)],
  ];
  return (
    <Card>
      {gig.title.length > FITS_THE_HEADER || isTextLarge ? (
        <AppText variant="strong">{gig.title}</AppText>
      ) : null}
      {sections
        .filter(([, text]) => text)
        .map(([label, text]) => (
          <Column key={label} gap={4}>
            <SectionLabel label={label} />
            <AppText selectable>{text}</AppText>
          </Column>
        ))}
    </Card>
  );
}
