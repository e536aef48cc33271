import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Card, Column, SectionLabel } from "../ui";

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
      <AppText variant="strong" selectable>
        {gig.title}
      </AppText>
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
