import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { FigureRow } from "../ui";

export default function SplitFigures({ split, currency }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  const figures = ["gross", "commission", "net"].map((share) => ({
    label: t(share),
    value: format.money(split[share], currency),
    color: share === "net" ? "accentText" : undefined,
  }));
  return <FigureRow figures={figures} />;
}
