import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { AppText, Card, Column, Divider, Figure, Row, Tag } from "../ui";
import SignatureRows from "./SignatureRows";

export default function ContractText({ booking }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  const { contract, currency } = booking;
  return (
    <>
      <Card>
        <Row spread wrap>
          <Figure
            variant="hero"
            label={t("terms.fee")}
            value={format.money(contract.fee, currency)}
          />
          <Tag label={t("version", { version: contract.version })} />
        </Row>
        <Divider />
        <SignatureRows booking={booking} />
      </Card>
      <Card gap={18}>
        {contract.sections.map(({ heading, paragraphs }) => (
          <Column key={heading} gap={6}>
            <AppText variant="label" role="heading" aria-level={2}>
              {heading}
            </AppText>
            {paragraphs.map((paragraph, index) => (
              <AppText key={index} selectable color="title">
                {paragraph}
              </AppText>
            ))}
          </Column>
        ))}
      </Card>
    </>
  );
}
