import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import BookingWarnings from "../bookings/BookingWarnings";
import TurnBanner from "../bookings/TurnBanner";
import { AppText, Card, Column, Divider, Figure, Row, Tag } from "../ui";
import ChangesCard from "./ChangesCard";
import SignatureRows from "./SignatureRows";

export default function ContractDetails({ booking }) {
  const { t } = useTranslation("contracts");
  const format = useFormat();
  const { contract, changesSinceSigned: since, currency } = booking;
  return (
    <>
      <TurnBanner booking={booking} />
      <BookingWarnings booking={booking} />
      {since ? (
        <ChangesCard
          label={t("changes.sinceSigned", { version: since.version })}
          changes={since.changes}
          currency={currency}
        />
      ) : null}
      <Card>
        <Row spread>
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
