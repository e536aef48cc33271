import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { CitySearch, LinkRow, Sheet } from "../ui";

export default function CityQuestionSheet({ row, onChoose, onClose }) {
  const { t } = useTranslation("rosterImport");
  const format = useFormat();

  function choose(city) {
    onChoose(row.line, city.id);
    onClose();
  }

  return (
    <Sheet title={t("city.title")} subtitle={row.stageName} onClose={onClose}>
      <CitySearch label={t("common:fields.city")} value={null} onChange={choose} />
      {row.cityChoices?.map((city) => (
        <LinkRow
          key={city.id}
          title={[city.name, city.region].filter(Boolean).join(", ")}
          subtitle={t("city.size", {
            country: city.countryName,
            population: format.number(city.population),
          })}
          onPress={() => choose(city)}
        />
      ))}
    </Sheet>
  );
}
