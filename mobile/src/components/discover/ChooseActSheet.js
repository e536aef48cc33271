import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, LinkRow, Sheet } from "../ui";

export default function ChooseActSheet({ acts, onChoose, onClose }) {
  const { t } = useTranslation("discover");
  const format = useFormat();
  return (
    <Sheet title={t("preferences.whose")} onClose={onClose}>
      {acts.map((act) => (
        <LinkRow
          key={act.id}
          left={<Avatar name={act.stageName} photoUrl={act.photoUrl} />}
          title={act.stageName}
          subtitle={t("around", {
            act: format.categories(act.categories),
            radius: format.distance(act.travelRadiusKm),
            place: act.city,
          })}
          onPress={() => onChoose(act)}
        />
      ))}
    </Sheet>
  );
}
