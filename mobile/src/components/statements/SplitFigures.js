import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Figure, Row } from "../ui";

const ALIGNMENTS = { gross: "flex-start", commission: "center", net: "flex-end" };

export default function SplitFigures({ split, currency }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  return (
    <Row spread wrap>
      {Object.entries(ALIGNMENTS).map(([share, align]) => (
        <Figure
          key={share}
          variant="amount"
          align={align}
          label={t(share)}
          value={format.money(split[share], currency)}
        />
      ))}
    </Row>
  );
}
