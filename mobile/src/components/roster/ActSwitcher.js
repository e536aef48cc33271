import { useTranslation } from "react-i18next";
import { useActingFor } from "../../hooks/useActingFor";
import { Column, LinkRow } from "../ui";

export default function ActSwitcher({ onChosen }) {
  const { t } = useTranslation();
  const { acts, choose } = useActingFor();
  return (
    <Column gap={0} style={{ paddingHorizontal: 22 }}>
      {[{ id: null, stageName: t("allTalent") }, ...acts].map(({ id, stageName }) => (
        <LinkRow
          key={id}
          title={stageName}
          onPress={() => {
            choose(id);
            onChosen();
          }}
        />
      ))}
    </Column>
  );
}
