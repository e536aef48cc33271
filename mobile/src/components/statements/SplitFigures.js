import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Figure, Row } from "../ui";

export default function SplitFigures({ split, currency }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  return (
    <Row spread wrap>
      {["gross", "commission", "net"].map((share) => (
        <Figure
          key={share}
          variant="amount"
          color={share === "net" ? "accentText" : undefined}
          label={t(share)}
          value={format.money(split[share], currency)}
        />
      ))}
    </Row>
  );
}
