import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { colors, sizes } from "../../constants/tokens";
import { useFormat } from "../../hooks/useFormat";
import { Avatar, Divider, ListCard } from "../ui";
import SplitFigures from "./SplitFigures";

export default function ActTotalCard({ totals, currency, onPress }) {
  const { t } = useTranslation("statements");
  const format = useFormat();
  const { stageName, photoUrl, count, inEscrow } = totals;
  const held = inEscrow > 0 && t("heldAmount", { amount: format.money(inEscrow, currency) });
  return (
    <ListCard
      testID="statement-act"
      title={stageName}
      subtitle={[t("settled", { count }), held].filter(Boolean).join(" · ")}
      left={<Avatar name={stageName} photoUrl={photoUrl} />}
      right={<ChevronRight size={sizes.icon} color={colors.muted} />}
      onPress={onPress}
    >
      <Divider />
      <SplitFigures split={totals} currency={currency} />
    </ListCard>
  );
}
